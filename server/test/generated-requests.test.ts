import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { SANDBOX_PURCHASE_PROVIDER } from '../dev/sandbox-purchase-verifier.js';
import { API_OPERATIONS, type ApiOperation } from './support/api-operations.js';
import { createTeam } from './support/fuzzing/create-team.js';
import { RequestFuzzer } from './support/fuzzing/request-fuzzer.js';
import { useTestServer } from './support/test-server.js';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 3);
const REQUESTS_PER_OPERATION = 12;
const TIMEOUT_PER_SEED_MS = 120_000;

const server = useTestServer({ providers: [SANDBOX_PURCHASE_PROVIDER] });
const results: { operationId: string; status: number; code?: string; replay: string }[] = [];

const hasInput = ({ path, bodySchema, queryParameters }: ApiOperation) =>
  path.includes('{id}') || bodySchema !== undefined || queryParameters.length > 0;

/** Calls the operations in random order. Those without input come last: they may end a session. */
async function runSeed(seed: number): Promise<void> {
  const fuzzer = new RequestFuzzer(seed);
  const repeated = API_OPERATIONS.filter(hasInput).flatMap((operation) =>
    Array<ApiOperation>(REQUESTS_PER_OPERATION).fill(operation),
  );
  const operations = [
    ...fuzzer.sampleValue(fc.shuffledSubarray(repeated, { minLength: repeated.length })),
    ...API_OPERATIONS.filter((operation) => !hasInput(operation)),
  ];
  let users = await createTeam(server);
  for (const operation of operations) {
    const { operationId, method } = operation;
    const actor = fuzzer.sampleValue(fc.constantFrom(...users));
    const isValid = fuzzer.sampleValue(fc.nat(2)) > 0;
    await actor.pullChanges();
    const { path, body } = fuzzer.buildRequest(operation, actor, users, isValid);

    const { status, code } = await actor.request(method, path, body);

    const replay = `seed ${seed}: ${method} ${path} ${body?.slice(0, 500)}`;
    results.push({ operationId, status, code, replay });
    if (!hasInput(operation) && (await actor.get('/me')).status === 401) {
      users = await createTeam(server);
    }
  }
}

beforeAll(async () => {
  for (let index = 0; index < SEED_COUNT; index++) await runSeed(FIRST_SEED + index);
}, SEED_COUNT * TIMEOUT_PER_SEED_MS);

test('no request generated from openapi.json gets a server error', () => {
  // The driver's own errors have no SQLSTATE, and are answered as database_unavailable.
  const failures = results.filter(
    ({ status, code }) => status === 500 || code === 'database_unavailable',
  );

  expect(failures).toEqual([]);
});

test('generated requests get past validation and access checks', () => {
  const acceptedIds = results.filter(({ status }) => status < 300).map((row) => row.operationId);

  expect([...new Set(acceptedIds)]).toEqual(
    expect.arrayContaining([
      'createClarification',
      'createGuidedUpdate',
      'deleteClarification',
      'leaveTask',
      'updateComment',
      'updateGoal',
      'updateTask',
    ]),
  );
});

test('generated requests reach the rules', () => {
  expect([...new Set(results.map(({ code }) => code))]).toEqual(
    expect.arrayContaining([
      'already_clarified',
      'forbidden',
      'id_in_use',
      'invalid_request',
      'not_found',
      'version_conflict',
    ]),
  );
});
