import type { NetworkService } from '../../../src/services/network';
import { createEmitter } from '../../createEmitter';
import { createSessionValue } from './createSessionValue';

export interface PreviewNetwork extends NetworkService {
  isOnline(): boolean;
  /** Simulates airplane mode. The setting survives a reload of the tab. */
  setOnline(isOnline: boolean): void;
}

export function createPreviewNetwork(): PreviewNetwork {
  const changes = createEmitter<boolean>();
  const isOffline = createSessionValue('tendril.offline', false);
  const isOnline = () => navigator.onLine && !isOffline.getValue();
  const emitChange = () => changes.emit(isOnline());

  isOffline.onChange(emitChange);
  window.addEventListener('online', emitChange);
  window.addEventListener('offline', emitChange);

  return {
    isOnline,
    setOnline: (value) => isOffline.setValue(!value),
    onConnectivityChange(listener) {
      listener(isOnline());
      return changes.subscribe(listener);
    },
  };
}
