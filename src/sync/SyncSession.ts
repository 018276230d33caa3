import { createApi, type Api } from '../api/createApi';
import type { ServerConnection, Socket } from '../services/server';
import { connectEventSocket } from './connectEventSocket';
import type { Replica } from './replica';
import { SyncLoop, type SyncFailure } from './SyncLoop';

/** The API client, the sync loop and the event socket of one session token. */
export class SyncSession {
  readonly api: Api;
  private readonly loop: SyncLoop;
  private socket: Socket | null = null;
  private isStopped = false;

  constructor(
    private readonly server: ServerConnection,
    private readonly token: string,
    replica: Replica,
    onCycleEnd: (failure: SyncFailure | null) => void,
  ) {
    this.api = createApi(server, token);
    this.loop = new SyncLoop(this.api, replica, (failure) => {
      if (failure === 'unauthorized' || failure === 'accountDeleted') {
        this.stop();
      }
      onCycleEnd(failure);
    });
  }

  /** Syncs and opens a new socket: the old one may have died unnoticed while the app slept. */
  connect(): void {
    if (this.isStopped) {
      return;
    }
    this.socket?.close();
    this.socket = connectEventSocket(this.server, this.token, () => void this.requestSync());
    void this.requestSync();
  }

  /** Resolves when the loop is idle again, whether or not the cycle succeeded. */
  requestSync(): Promise<void> {
    return this.loop.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    this.socket?.close();
    this.loop.stop();
  }
}
