/** Vite forwards these paths, so that the page needs neither CORS nor the other servers' ports. */
export const PROXY_PATHS = { apiUrl: '/api', mailUrl: '/mail' };
