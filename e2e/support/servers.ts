import { FlaskBackend, REPOSITORY_ROOT } from '@test/backend/flask-backend';
import { E2E_API_PORT, E2E_WEB_PORT } from '@test/backend/ports';

export const WEB_URL = `http://localhost:${E2E_WEB_PORT}`;

export const backend = new FlaskBackend(E2E_API_PORT);

interface ServerCommand {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
  /** Responds with 200 once the server is ready. */
  url: string;
}

export const SERVER_COMMANDS: ServerCommand[] = [
  {
    name: 'backend',
    command: backend.command,
    cwd: REPOSITORY_ROOT,
    env: { CORS_ORIGINS: WEB_URL },
    url: backend.healthUrl,
  },
  {
    name: 'metro',
    // A production-mode bundle loads and renders faster, and is still rebuilt after an edit.
    command: `exec node_modules/.bin/expo start dev --dev-client --no-dev --localhost --port ${E2E_WEB_PORT}`,
    cwd: REPOSITORY_ROOT,
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_URL: '' },
    url: `${WEB_URL}/status`,
  },
];
