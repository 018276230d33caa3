import type { NetworkService } from '../../src/services/network';
import { Emitter } from './Emitter';

export class FakeNetwork implements NetworkService {
  isOnline = true;
  private readonly changes = new Emitter<boolean>();

  onConnectivityChange(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
