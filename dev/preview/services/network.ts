import type { NetworkService } from '../../../src/services/network';
import { createEmitter } from '../../createEmitter';

const OFFLINE_KEY = 'tendril.offline';

export interface PreviewNetwork extends NetworkService {
  isOnline(): boolean;
  /** Simulates airplane mode. The setting survives a reload of the tab. */
  setOnline(isOnline: boolean): void;
}

export function createPreviewNetwork(): PreviewNetwork {
  const changes = createEmitter<boolean>();
  const isOnline = () => navigator.onLine && sessionStorage.getItem(OFFLINE_KEY) !== 'true';
  const emitChange = () => changes.emit(isOnline());

  window.addEventListener('online', emitChange);
  window.addEventListener('offline', emitChange);

  return {
    isOnline,
    setOnline(value) {
      sessionStorage.setItem(OFFLINE_KEY, String(!value));
      emitChange();
    },
    onConnectivityChange(listener) {
      listener(isOnline());
      return changes.subscribe(listener);
    },
  };
}
