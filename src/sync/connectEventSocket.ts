import type { ServerConnection, Socket } from '../services/server';
import { getBackoffDelay } from './backoff';

/**
 * JavaScript sees neither the server's pings nor a connection that a router dropped, so a socket
 * without a message for this long is replaced.
 */
const IDLE_TIMEOUT_MS = 120_000;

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
  let closeSocket: () => void;
  let reopenTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReopen(delayMs: number) {
    clearTimeout(reopenTimer);
    reopenTimer = setTimeout(() => {
      closeSocket();
      openSocket();
    }, delayMs);
  }

  function openSocket() {
    let state: 'connecting' | 'open' | 'closed' = 'connecting';
    const socket = server.openSocket(url, ['tendril', `bearer.${token}`], {
      onOpen() {
        if (state === 'connecting') {
          state = 'open';
          failureCount = 0;
          scheduleReopen(IDLE_TIMEOUT_MS);
          onActivity();
        }
      },
      onMessage() {
        if (state === 'open') {
          scheduleReopen(IDLE_TIMEOUT_MS);
        }
        onActivity();
      },
      onClose() {
        if (state !== 'closed') {
          failureCount += 1;
          scheduleReopen(getBackoffDelay(failureCount));
        }
        if (state === 'open') {
          onActivity();
        }
      },
    });
    closeSocket = () => {
      state = 'closed';
      socket.close();
    };
  }

  openSocket();
  return {
    close() {
      clearTimeout(reopenTimer);
      closeSocket();
    },
  };
}
