import type { PushGateway, PushListener, PushMessage } from '../src/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  /** Resolves when the app has handled `message`. Nothing is delivered before `register`. */
  emitMessage(message: PushMessage): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<PushListener>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emitMessage(message) {
      if (isRegistered) {
        await Promise.all([...listeners].map((listener) => listener(message)));
      }
    },
  };
}
