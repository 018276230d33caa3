import { createEmitter } from '../../dev/createEmitter';
import type { NetworkService } from '../../src/services/network';

export class FakeNetwork implements NetworkService {
  isOnline = true;
  private readonly changes = createEmitter<boolean>();

  onConnectivityChange(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
