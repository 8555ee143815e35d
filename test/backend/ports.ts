const BASE_PORT = Number(process.env.E2E_BASE_PORT || 8180);

export const E2E_WEB_PORT = BASE_PORT;
// dev/api-url.ts expects the API at Metro's port plus 1.
export const E2E_API_PORT = BASE_PORT + 1;
export const CONTRACT_API_PORT = BASE_PORT + 2;
