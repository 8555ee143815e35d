# Development settings, sourced by the npm scripts. A variable that is already set takes precedence.

export DEV_BASE_PORT="${DEV_BASE_PORT:-8081}"
# dev/api-url.ts expects the API at Metro's port plus 1.
export API_PORT="$((DEV_BASE_PORT + 1))"
# Every interface, so that a phone on the LAN can connect.
export API_HOST="${API_HOST:-0.0.0.0}"
lan_address="$(node dev/scripts/print-lan-address.js)"

export DATABASE_URL="${DATABASE_URL:-postgresql:///foxleaf_dev}"
export REDIS_URL="${REDIS_URL:-redis://localhost:6379/0}"
export REDIS_KEY_PREFIX="${REDIS_KEY_PREFIX:-foxleaf-dev}"
export JWT_SECRET_KEY="${JWT_SECRET_KEY:-development-only-key-never-use-in-production}"
export MAIL_SERVER="${MAIL_SERVER:-127.0.0.1}"
export MAIL_SINK_PORT="$((DEV_BASE_PORT + 2))"
export MAIL_PORT="${MAIL_PORT:-$MAIL_SINK_PORT}"
export MAIL_DEFAULT_SENDER="${MAIL_DEFAULT_SENDER:-Foxleaf <hello@example.com>}"
export PUBLIC_BASE_URL="${PUBLIC_BASE_URL:-http://$lan_address:$API_PORT}"
export MEDIA_DIRECTORY="${MEDIA_DIRECTORY:-$PWD/dev/.media}"
export CORS_ORIGINS="${CORS_ORIGINS:-http://localhost:$DEV_BASE_PORT,http://127.0.0.1:$DEV_BASE_PORT,http://$lan_address:$DEV_BASE_PORT}"

# Expo CLI skips its account and version checks, so that it starts without internet.
export EXPO_OFFLINE="${EXPO_OFFLINE:-1}"
