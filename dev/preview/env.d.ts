/// <reference lib="dom" />
/// <reference types="vite/client" />

/** The port of the mail catcher's web interface, defined by `vite.config.mts`. */
declare const MAIL_WEB_PORT: number;
