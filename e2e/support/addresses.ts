/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev` instead of starting their own servers. */
export const usesDevServers = Boolean(process.env.E2E_USE_DEV_SERVERS);

export const API_PORT = usesDevServers ? 4000 : 4100;
export const MOCK_SERVER_PORT = usesDevServers ? 4001 : 4101;
export const PREVIEW_PORT = usesDevServers ? 8081 : 4102;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MOCK_SERVER_URL = `http://127.0.0.1:${MOCK_SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
