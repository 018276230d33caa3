import axios from 'axios';
import type { ServerConnection } from './server';

/** Connects to the server at `baseUrl` over the runtime's HTTP client and WebSocket. */
export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    openSocket(url, protocols, handlers) {
      const socket = new WebSocket(url, protocols);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = () => handlers.onClose();
      return socket;
    },
  };
}
