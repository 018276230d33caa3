import type { ServerConnection, Socket } from '../services/server';
import { getBackoffDelay } from './backoff';

/**
 * Keeps a socket to `/events` open, reconnecting with backoff. Calls `onActivity` whenever the
 * server may have news: on an event, after connecting, and when an open socket closes.
 */
export function connectEventSocket(
  server: ServerConnection,
  token: string,
  onActivity: () => void,
): Socket {
  const url = `${server.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function openSocket() {
    let wasOpen = false;
    socket = server.openSocket(url, ['tendril', `bearer.${token}`], {
      onOpen() {
        wasOpen = true;
        failureCount = 0;
        onActivity();
      },
      onMessage: onActivity,
      onClose() {
        if (isClosed) {
          return;
        }
        failureCount += 1;
        reconnectTimer = setTimeout(openSocket, getBackoffDelay(failureCount));
        if (wasOpen) {
          onActivity();
        }
      },
    });
  }

  openSocket();
  return {
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.close();
    },
  };
}
