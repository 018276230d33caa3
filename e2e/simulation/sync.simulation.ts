import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import type { Change } from '../../src/domain/records';
import { getNoticeTexts } from '../../src/sync/notice';
import { listRows } from '../../src/sync/recordTable';
import { dropDatabase, terminateDatabaseConnections } from '../harness/database.mts';
import { runScenario, type ScenarioResult } from './runScenario';
import { SimulatedServer } from './SimulatedServer';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 12);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const CONCURRENCY = 6;
/** A long run restarts the server less often, so that it is not spent on start-up. */
const UPTIME_MS = SEED_COUNT > 100 ? 20_000 : 3000;

const server = new SimulatedServer();
let isRunning = true;
let serverFaults: Promise<void>;

/** Alternately cuts the server off from PostgreSQL and kills it, while the scenarios run. */
async function injectServerFaults() {
  while (isRunning) {
    await delay(UPTIME_MS / 2);
    await terminateDatabaseConnections();
    await delay(UPTIME_MS / 2);
    await server.kill();
    await server.start();
  }
}

function assertDevicesEqualServer({ devices, serverChangesByEmail }: ScenarioResult) {
  const indexById = (records: { id: string }[]) => new Map(records.map((row) => [row.id, row]));
  for (const device of devices) {
    const { records, outbox } = device.store.getState();
    const deviceRecords = Object.values(records).flatMap((table) =>
      listRows<{ id: string }>(table),
    );
    const serverRecords = serverChangesByEmail.get(device.email)!.map(({ record }) => record!);
    assert.deepEqual(outbox.items, []);
    assert.deepEqual(indexById(deviceRecords), indexById(serverRecords));
  }
}

/** A task's title is left out: it is a copy of its inbox item's text, or a replaceable rename. */
function getOriginalText({ type, record }: Change): string | undefined {
  switch (type) {
    case 'inboxItem':
      return record?.text;
    case 'goal':
      return record?.title;
    case 'comment':
      return record?.body;
  }
}

function assertNoTextLost({ devices, typedTexts, serverChangesByEmail }: ScenarioResult) {
  const serverChanges = [...serverChangesByEmail.values()].flat();
  const noticeTexts = devices.flatMap(({ store }) =>
    store.getState().outbox.notices.flatMap(getNoticeTexts),
  );
  const acknowledgedBodies = devices.flatMap((device) => device.acknowledgedBodies).join();
  assert.ok(typedTexts.length > 0, 'The scenario typed no text');

  for (const { text, isReplaceable } of typedTexts) {
    const copies = serverChanges.filter((change) => getOriginalText(change) === text);
    const copyCount = new Set(copies.map(({ id }) => id)).size;
    const isAcknowledged = acknowledgedBodies.includes(text);
    if (isReplaceable) {
      assert.ok(isAcknowledged || noticeTexts.includes(text), `The rename to ${text} was lost`);
    } else if (isAcknowledged) {
      assert.equal(copyCount, 1, `The acknowledged text ${text} has ${copyCount} copies`);
    } else {
      assert.ok(noticeTexts.includes(text), `The text ${text} is in no record and no notice`);
    }
  }
}

describe('three devices and two users under faults', { concurrency: CONCURRENCY }, () => {
  before(async () => {
    await dropDatabase();
    await server.start();
    serverFaults = injectServerFaults();
  });

  after(async () => {
    isRunning = false;
    await serverFaults;
    await server.kill();
    await dropDatabase();
  });

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
    test(`seed ${seed} converges and loses no text`, async () => {
      const result = await runScenario(seed);
      result.devices.forEach((device) => device.kill());
      assertDevicesEqualServer(result);
      assertNoTextLost(result);
    });
  }
});
