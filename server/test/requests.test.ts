import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createOpenApiDocument } from '../dev/openapi.js';
import { describeError } from '../src/common/describe-error.js';
import { parseConfig } from '../src/config/config.js';
import { API_OPERATIONS } from './support/api-operations.js';
import { createTask } from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer({ environment: { CORS_ORIGINS: 'https://app.example.com' } });
let user: TestUser;

beforeAll(async () => {
  user = await server.createUser();
});

const OPERATIONS = API_OPERATIONS.map((operation) => ({
  ...operation,
  path: operation.path.replace('{id}', randomUUID()),
}));

test('openapi.json is up to date', async () => {
  expect(JSON.parse(readFileSync('openapi.json', 'utf8'))).toEqual(
    JSON.parse(JSON.stringify(await createOpenApiDocument())),
  );
});

test.each(OPERATIONS.filter(({ isPublic }) => !isPublic))(
  '$operationId needs a session',
  async ({ method, path }) => {
    expect((await server.client.request(method, path)).code).toBe('unauthorized');
  },
);

describe.each(OPERATIONS.filter(({ requiresBody }) => requiresBody))(
  '$operationId',
  ({ method, path }) => {
    test.each(['', '{"id":', 'null', '"text"', '{"__proto__":{}}'])(
      'refuses the body %j',
      async (body) => {
        const response = await user.request(method, path, body);

        expect(response.body).toMatchObject({ statusCode: 400, code: 'invalid_request' });
      },
    );
  },
);

describe('a bad request', () => {
  test('that announces a body over 1 MiB gets 413 before it sends the body', async () => {
    const request = createRequest(`${user.baseUrl}/inbox-items`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': 1024 * 1024 + 1 },
    });
    onTestFinished(() => void request.destroy());
    request.flushHeaders();

    const [response] = await once(request, 'response');

    expect(await json(response)).toMatchObject({ statusCode: 413, code: 'payload_too_large' });
  });

  test('with deeply nested JSON gets 400', async () => {
    const body = `{"text":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

    expect((await user.post('/inbox-items', body)).code).toBe('invalid_request');
  });

  test('with 400,000 invalid list items is refused at the first', async () => {
    const { body } = await user.post('/notifications/reads', { ids: Array(400_000).fill(0) });

    expect(body.message).toBe('ids.0: Invalid type: Expected string but received 0');
  });

  test.each([
    ['/nowhere', 'not_found'],
    ['/tasks/42', 'invalid_request'],
    ['/tasks/%E0%A4%A', 'invalid_request'],
    [`/tasks/${'a'.repeat(200)}`, 'invalid_request'],
    ['/sync?cursor=a&cursor=b', 'invalid_request'],
    ['/sync?cursor=%00', 'cursor_expired'],
  ])('for %s gets %s', async (path, expectedCode) => {
    expect((await user.get(path)).code).toBe(expectedCode);
  });

  test('with oversized headers gets 400', async () => {
    const headers = { Cookie: 'a'.repeat(20_000) };

    expect((await user.patch('/me', {}, headers)).code).toBe('invalid_request');
  });

  test('with an overlong Idempotency-Key gets 400', async () => {
    const headers = { 'Idempotency-Key': 'k'.repeat(201) };

    expect((await user.patch('/me', {}, headers)).code).toBe('invalid_request');
  });

  test.each([
    { title: '' },
    { title: ' \n\u3000' },
    { title: 'a\u0000b' },
    { title: 'a\ud83d' },
    { title: 42 },
    { dueAt: '2027-02-31' },
    { dueAt: '0000-01-01' },
    { dueAt: '2027-06-10T00:00:00Z' },
    { urgency: 'urgent' },
    { sortIndex: 'a00' },
    { sortIndex: 'z1' },
    { contextIds: [null] },
  ])('to create a task with %j gets 400 naming the field', async (fields) => {
    const { body } = await user.post('/tasks', {
      id: randomUUID(),
      title: 'Book venue',
      ...fields,
    });

    expect(body).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(Object.keys(fields).join()),
    });
  });

  test.each([
    '2027-02-30T09:00:00Z',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
    '2027-03-10',
    'now',
  ])('with the instant %s gets 400', async (capturedAt) => {
    expect(
      (await user.post('/inbox-items', { id: randomUUID(), text: 'A', capturedAt })).status,
    ).toBe(400);
  });

  test.each([
    [0, 400],
    [1.5, 400],
    [1e300, 409],
  ])('with the version %d gets %i', async (version, expectedStatus) => {
    const task = await createTask(user);

    expect((await user.patch(`/tasks/${task.id}`, { version })).status).toBe(expectedStatus);
  });
});

test.each([
  ['/inbox-items', 'text', 2000],
  ['/tasks', 'title', 200],
  ['/goals', 'title', 120],
  ['/goals', 'note', 5000],
  ['/contexts', 'name', 60],
])('POST %s limits %s to %i code points', async (path, field, limit) => {
  const sendText = (length: number) =>
    user.post(path, { id: randomUUID(), title: 'A', [field]: '🌱'.repeat(length) });

  expect((await sendText(limit)).body[field]).toBe('🌱'.repeat(limit));
  expect((await sendText(limit + 1)).status).toBe(400);
});

test('an uppercase id names the same record', async () => {
  const task = await createTask(user, { id: 'ABCDEF00-0000-4000-8000-000000000000' });

  expect(task.id).toBe('abcdef00-0000-4000-8000-000000000000');
});

test.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', null],
])('the origin %s is allowed as %s', async (origin, expectedHeader) => {
  const { headers } = await server.client.request('GET', '/health', undefined, { Origin: origin });

  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});

describe('the request rate limit', () => {
  test('answers 429 with Retry-After, for that user alone', async () => {
    const { client } = await server.startApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    const first = await server.createDevice(user, client.baseUrl);
    const second = await server.createDevice(await server.createUser(), client.baseUrl);
    await first.get('/me');

    const response = await first.get('/me');

    expect(response.code).toBe('rate_limited');
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
    expect((await second.get('/me')).status).toBe(200);
  });

  test.each([
    ['', 429],
    ['127.0.0.1', 200],
  ])(
    'with TRUSTED_PROXIES=%j answers a second forwarded address with %i',
    async (TRUSTED_PROXIES, expectedStatus) => {
      const { client } = await server.startApp({
        environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES },
      });
      const requestFrom = (address: string) =>
        client.request('GET', '/health', undefined, { 'X-Forwarded-For': address });
      await requestFrom('192.0.2.1');

      expect((await requestFrom('192.0.2.2')).status).toBe(expectedStatus);
    },
  );
});

describe('logs', () => {
  test('hold the route and none of the text, address, code or token', async () => {
    const entries: unknown[] = [];
    const log = (entry: unknown) => entries.push(entry);
    const { client } = await server.startApp({ logger: { log, warn: log, error: log } });
    const device = await server.createDevice(user, client.baseUrl);
    entries.length = 0;

    await client.post('/auth/codes', { email: user.email });
    await device.post('/inbox-items?text=secret', { id: randomUUID(), text: 'secret' });

    await expect
      .poll(() => entries)
      .toEqual([
        { method: 'POST', route: '/auth/codes', statusCode: 204, durationMs: expect.any(Number) },
        { method: 'POST', route: '/inbox-items', statusCode: 201, durationMs: expect.any(Number) },
      ]);
  });

  test("describe a failed query by its code, without the query's text", async () => {
    const error = await server.db
      .execute("select 'secret\n    at secret'::uuid")
      .catch(describeError);

    expect(error).toMatchObject({ cause: { code: '22P02' } });
    expect(inspect(error, { depth: null })).not.toContain('secret');
  });
});

test('invalid configuration names each wrong setting and not its credentials', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@host', PORT: '70000' })).toThrow(
    /DATABASE_URL: must be a postgres:\/\/ URL; SMTP_URL: is required; PORT: /,
  );
});
