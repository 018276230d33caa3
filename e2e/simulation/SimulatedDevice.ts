import { AxiosError, type AxiosAdapter } from 'axios';
import { createAppStore, type AppStore } from '../../src/redux/store';
import { restoreSession } from '../../src/redux/thunks/session';
import { setConnectivity, stopSync } from '../../src/redux/thunks/sync';
import { createServerConnection } from '../../src/services/createServerConnection';
import type { StorageService } from '../../src/services/storage';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { signIn } from '../harness/accounts';
import { API_URL } from '../harness/environment.mts';
import type { Random } from './Random';
import { retryUntilSuccess } from './retryUntilSuccess';

const LOSS_PERCENTAGE = 12;

/** The app's real store and sync loop, on storage and a network that fail at random. */
export class SimulatedDevice {
  readonly services = createFakeServices();
  /** The bodies of the requests that the server acknowledged, even if the response was lost. */
  readonly acknowledgedBodies: string[] = [];
  store!: AppStore;
  isNetworkReliable = false;
  isAlive = false;
  /** Resolves when the running app is killed. Whatever it was waiting for never completes. */
  killed!: Promise<void>;
  kill!: () => void;
  private stepsUntilKill = Infinity;

  constructor(
    readonly email: string,
    private readonly random: Random,
  ) {}

  /** Puts a new session in the keychain. It takes effect at the next launch. */
  async signIn(): Promise<void> {
    const { userId, token } = await retryUntilSuccess(() => signIn(this.email));
    await this.services.keychain.setCredentials({ userId, token });
  }

  async launch(): Promise<void> {
    this.kill?.();
    let isAlive = true;
    // A step is the moment before or after one storage write or one request.
    const passStep = () => {
      if (isAlive && this.stepsUntilKill-- === 0) {
        this.kill();
      }
      return isAlive ? Promise.resolve() : new Promise<never>(() => {});
    };
    const store = createAppStore({
      ...this.services,
      storage: this.wrapStorage(passStep),
      server: {
        baseUrl: API_URL,
        httpAdapter: this.wrapHttpAdapter(passStep),
        openSocket: () => ({ close() {} }),
      },
    });
    this.killed = new Promise((resolve) => {
      this.kill = () => {
        isAlive = this.isAlive = false;
        store.dispatch(stopSync());
        resolve();
      };
    });
    this.store = store;
    this.isAlive = true;
    this.stepsUntilKill = Infinity;
    store.dispatch(setConnectivity(this.services.network.isOnline));
    await store.dispatch(restoreSession());
  }

  scheduleKill(stepCount: number): void {
    this.stepsUntilKill = stepCount;
  }

  setOnline(isOnline: boolean): void {
    this.services.network.setOnline(isOnline);
    this.store.dispatch(setConnectivity(isOnline));
  }

  private wrapStorage(passStep: () => Promise<void>): StorageService {
    const { storage } = this.services;
    return {
      getAll: () => storage.getAll(),
      setMany: (entries) =>
        passStep()
          .then(() => storage.setMany(entries))
          .then(passStep),
      removeMany: (keys) =>
        passStep()
          .then(() => storage.removeMany(keys))
          .then(passStep),
    };
  }

  private wrapHttpAdapter(passStep: () => Promise<void>): AxiosAdapter {
    const { httpAdapter } = createServerConnection(API_URL);
    const loseAtRandom = () => {
      const isLost = !this.isNetworkReliable && this.random.isChosen(LOSS_PERCENTAGE);
      if (isLost || !this.services.network.isOnline) {
        throw new AxiosError('Simulated network error', AxiosError.ERR_NETWORK);
      }
    };
    return async (config) => {
      await passStep();
      loseAtRandom();
      const response = await httpAdapter(config);
      this.acknowledgedBodies.push(config.data ?? '');
      await passStep();
      loseAtRandom();
      return response;
    };
  }
}
