import BackgroundFetch from 'react-native-background-fetch';
import * as v from 'valibot';
import { vServerEvent } from '../../api/generated/valibot.gen';
import type { PushGateway, PushListener, PushMessage } from '../pushGateway';
import type { ServerConnection } from '../server';

const SocketMessageSchema = v.pipe(v.string(), v.parseJson(), vServerEvent);

const FETCH_CONFIG = {
  // In minutes. Neither system allows less, and both may wait much longer.
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/**
 * Creates the gateway, and the connection that the app must use in place of `connection`: the
 * gateway reads the socket that the sync loop opens through it.
 */
export function createPushServices(connection: ServerConnection): {
  pushGateway: PushGateway;
  server: ServerConnection;
} {
  const listeners = new Set<PushListener>();
  const deliverMessage = (message: PushMessage) =>
    Promise.allSettled([...listeners].map((listener) => listener(message)));

  async function handleFetch(taskId: string) {
    await deliverMessage({ type: 'sync.required' });
    BackgroundFetch.finish(taskId);
  }

  return {
    pushGateway: {
      async register() {
        // iOS rejects when the user has turned Background App Refresh off. The socket still works.
        await BackgroundFetch.configure(FETCH_CONFIG, handleFetch, BackgroundFetch.finish).catch(
          () => undefined,
        );
      },
      onMessage(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    server: {
      ...connection,
      openSocket: (url, protocols, handlers) =>
        connection.openSocket(url, protocols, {
          ...handlers,
          onMessage(data) {
            handlers.onMessage(data);
            const event = v.safeParse(SocketMessageSchema, data);
            if (event.success) {
              void deliverMessage({ type: event.output.type });
            }
          },
        }),
    },
  };
}

/** Android calls `runSync` on a fetch event after the app was closed. Call this at module scope. */
export function registerHeadlessSync(runSync: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    try {
      if (!timeout) {
        await runSync();
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  });
}
