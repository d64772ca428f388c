/** Differ from those of `npm run dev`, so that the tests can run beside it. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
