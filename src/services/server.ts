import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, after a failed connection attempt too. */
  onClose(): void;
}

export interface Socket {
  close(): void;
}

/** The address of the Tendril server and the transports that reach it. */
export interface ServerConnection {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, protocols: string[], handlers: SocketHandlers): Socket;
}
