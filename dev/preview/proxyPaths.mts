/** Vite forwards these paths, so that the page needs neither CORS nor the other servers' ports. */
export const API_PROXY_PATH = '/api';
export const MAIL_PROXY_PATH = '/mail';
