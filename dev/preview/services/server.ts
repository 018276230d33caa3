import { AxiosError } from 'axios';
import { createServerConnection } from '../../../src/services/createServerConnection';
import type { ServerConnection } from '../../../src/services/server';
import { PROXY_PATHS } from '../proxyPaths.mts';
import type { PreviewNetwork } from './network';

export interface PreviewServerConnection extends ServerConnection {
  getPendingRequestCount(): number;
}

/** The real server connection, except that it fails while `network` is offline. */
export function createPreviewServerConnection(network: PreviewNetwork): PreviewServerConnection {
  const connection = createServerConnection(location.origin + PROXY_PATHS.apiUrl);
  let pendingRequestCount = 0;

  return {
    baseUrl: connection.baseUrl,
    getPendingRequestCount: () => pendingRequestCount,

    async httpAdapter(config) {
      if (!network.isOnline()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      pendingRequestCount += 1;
      try {
        return await connection.httpAdapter(config);
      } finally {
        pendingRequestCount -= 1;
      }
    },

    openSocket(url, protocols, handlers) {
      if (!network.isOnline()) {
        setTimeout(handlers.onClose);
        return { close() {} };
      }
      const socket = connection.openSocket(url, protocols, {
        ...handlers,
        onClose() {
          unsubscribe();
          handlers.onClose();
        },
      });
      const unsubscribe = network.onConnectivityChange((isOnline) => {
        if (!isOnline) {
          socket.close();
        }
      });
      return socket;
    },
  };
}
