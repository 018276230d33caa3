export interface Ports {
  api: number;
  mailSmtp: number;
  mailWeb: number;
  metro: number;
  preview: number;
}

/** Reads a TCP port from the environment variable `name`. */
export function readPort(name: string, defaultPort: number): number {
  const value = process.env[name];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be a port number from 1 to 65535, got "${value}".`);
  }
  return port;
}

export function readPorts(): Ports {
  return {
    api: readPort('PORT', 3000),
    mailSmtp: readPort('MAIL_SMTP_PORT', 1025),
    mailWeb: readPort('MAIL_WEB_PORT', 1080),
    metro: readPort('METRO_PORT', 8081),
    preview: readPort('PREVIEW_PORT', 5173),
  };
}
