import { createApi } from '../../src/api/createApi';
import type { Change } from '../../src/domain/records';
import { selectSyncBlocker } from '../../src/redux/selectors/sync';
import { enqueueMutations } from '../../src/redux/thunks/outbox';
import { syncNow } from '../../src/redux/thunks/sync';
import { createServerConnection } from '../../src/services/createServerConnection';
import { createEmailAddress, signIn } from '../harness/accounts';
import { API_URL } from '../harness/environment.mts';
import { Random } from './Random';
import { retryUntilSuccess } from './retryUntilSuccess';
import { SimulatedDevice } from './SimulatedDevice';
import { USER_ACTIONS } from './userActions';

const STEP_COUNT = 120;

export interface TypedText {
  text: string;
  isReplaceable: boolean;
}

export interface ScenarioResult {
  devices: SimulatedDevice[];
  /** The texts that reached a device's storage, which is when the app clears their draft. */
  typedTexts: TypedText[];
  serverChangesByEmail: Map<string, Change[]>;
}

/** Runs random actions and faults on three devices of two users, then lets them all sync. */
export async function runScenario(seed: number): Promise<ScenarioResult> {
  const random = new Random(`${seed}`);
  const emails = [createEmailAddress(), createEmailAddress()] as const;
  const devices = [emails[0], emails[0], emails[1]].map(
    (email, index) => new SimulatedDevice(email, new Random(`${seed}/device${index}`)),
  );
  for (const device of devices) {
    await device.signIn();
    await device.launch();
  }

  const typedTexts: TypedText[] = [];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickElement(devices)!;
    if (!device.isAlive) {
      await device.launch();
    }
    if (random.isChosen(45)) {
      await Promise.race([injectEvent(device, random), device.killed]);
    } else {
      const teammateEmail = device.email === emails[0] ? emails[1] : emails[0];
      typedTexts.push(...(await performAction(device, random, `[${stepIndex}]`, teammateEmail)));
    }
  }

  // The first round empties every outbox, and the second pulls what the others sent.
  for (const device of [...devices, ...devices]) {
    await retryUntilSuccess(() => settleDevice(device));
  }
  // A restart shows that the result is in storage, not only in memory.
  for (const device of devices) {
    device.setOnline(false);
    await device.launch();
  }
  const serverChangesByEmail = new Map<string, Change[]>();
  for (const email of emails) {
    serverChangesByEmail.set(email, await retryUntilSuccess(() => fetchAllChanges(email)));
  }
  return { devices, typedTexts, serverChangesByEmail };
}

async function performAction(
  device: SimulatedDevice,
  random: Random,
  text: string,
  teammateEmail: string,
): Promise<TypedText[]> {
  const { buildMutations, isReplaceable = false } = random.pickElement(USER_ACTIONS)!;
  const mutations = buildMutations({ state: device.store.getState(), random, text, teammateEmail });
  const isStored = await Promise.race([
    device.store.dispatch(enqueueMutations(mutations)),
    device.killed.then(() => [...device.services.storage.entries.values()].join().includes(text)),
  ]);
  const isTyped = mutations.some(({ typedText }) => typedText === text);
  return isStored && isTyped ? [{ text, isReplaceable }] : [];
}

async function injectEvent(device: SimulatedDevice, random: Random): Promise<void> {
  const percentile = random.getInteger(100);
  if (percentile < 55) {
    await renewExpiredSession(device);
    await device.store.dispatch(syncNow());
  } else if (percentile < 70) {
    device.setOnline(random.isChosen(60));
  } else if (percentile < 85) {
    device.scheduleKill(random.getInteger(12));
  } else if (percentile < 95) {
    device.services.storage.isFull = random.isChosen(30);
  } else if (percentile < 97) {
    damageRecord(device, random);
  } else {
    const credentials = await device.services.keychain.getCredentials();
    const api = createApi(createServerConnection(API_URL), credentials?.token);
    // The session may have ended already, or the server may be restarting.
    await api.call('deleteSession', {}).catch(() => undefined);
  }
}

/** Truncates one stored record while the app is not running. */
function damageRecord(device: SimulatedDevice, random: Random): void {
  device.kill();
  const { entries } = device.services.storage;
  const key = random.pickElement([...entries.keys()].filter((name) => name.startsWith('record/')));
  if (key) {
    entries.set(key, '{"id":');
  }
}

async function renewExpiredSession(device: SimulatedDevice): Promise<void> {
  if (selectSyncBlocker(device.store.getState()) === 'unauthorized') {
    await device.signIn();
    await device.launch();
  }
}

async function settleDevice(device: SimulatedDevice): Promise<void> {
  device.isNetworkReliable = true;
  device.services.storage.isFull = false;
  device.services.network.setOnline(true);
  await device.launch();
  await device.store.dispatch(syncNow());
  const blocker = selectSyncBlocker(device.store.getState());
  if (blocker) {
    await renewExpiredSession(device);
    throw new Error(`The device cannot sync: blocker=${blocker}`);
  }
}

async function fetchAllChanges(email: string): Promise<Change[]> {
  const { api } = await signIn(email);
  const { changes, hasMore } = await api.call('getChanges', {});
  if (hasMore) {
    throw new Error(`A scenario of ${STEP_COUNT} steps must fit in one page of changes`);
  }
  return changes.filter(({ record }) => record !== null);
}
