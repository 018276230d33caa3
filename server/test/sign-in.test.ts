import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import type { Session } from '../src/auth/auth.schemas.js';
import { SessionsService } from '../src/auth/sessions.service.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/clock.js';
import { sessions, signInCodes } from '../src/database/schema/index.js';
import { requireSuccess } from './support/api-client.js';
import { REJECTED_ADDRESS } from './support/mail-server.js';
import { createEmail, useTestServer } from './support/test-server.js';
import { TestUser } from './support/test-user.js';

const server = useTestServer();

async function requestCode(email = createEmail(), locale?: string) {
  await requireSuccess(server.client.post('/auth/codes', { email, locale }));
  return { email, code: server.mailServer.getLatestCode(email) };
}

const signIn = (body: object) => server.client.post<Session>('/auth/sessions', body);

const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

describe('signing in', () => {
  test('a mailed code creates an unnamed account and a working session', async () => {
    const { email, code } = await requestCode();

    const session = await requireSuccess(signIn({ email, code, locale: 'he' }));

    const { body } = await new TestUser(server.client.baseUrl, session).get('/me');
    expect(body).toMatchObject({ email, displayName: null, locale: 'he' });
  });

  test('a later sign-in finds the same account and keeps its language', async () => {
    const user = await server.createUser();

    const { body } = await signIn({ ...(await requestCode(user.email)), locale: 'ja' });

    expect(body.user).toMatchObject({ id: user.id, displayName: 'Maya', locale: 'en' });
  });

  test.each([
    ' Maya.One@Example.COM ',
    'maya.one @ example.com\n',
    'ｍａｙａ．ｏｎｅ＠ｅｘａｍｐｌｅ。ｃｏｍ',
    '\u202amaya.one@example.com\u202c',
    'Maya One <maya.one@example.com>',
    'mailto:maya.one@example.com',
  ])('the address %j is maya.one@example.com', async (email) => {
    await requireSuccess(server.client.post('/auth/codes', { email }));

    const { body } = await signIn({
      email,
      code: server.mailServer.getLatestCode('maya.one@example.com'),
    });

    expect(body.user.email).toBe('maya.one@example.com');
  });

  test.each([
    '',
    'maya',
    'maya@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('the address %j is refused', async (email) => {
    expect((await server.client.post('/auth/codes', { email })).code).toBe('invalid_request');
  });

  test.each<[string, (code: string) => string]>([
    ['surrounded by whitespace', (code) => ` ${code}\r\n`],
    ['in two groups', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
    [
      'in full-width digits',
      (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit))),
    ],
    ['with bidi marks', (code) => `\u200f${code}\u200e`],
    ['pasted with its mail', (code) => `Enter this code:\n\n${code}\n\nIt works for 10 minutes.`],
  ])('a code %s works', async (_name, formatCode) => {
    const { email, code } = await requestCode();

    expect((await signIn({ email, code: formatCode(code) })).status).toBe(201);
  });

  test.each([
    ['en', 'Your Tendril sign-in code'],
    ['he', 'קוד הכניסה שלך ל־Tendril'],
    ['es', 'Tu código para iniciar sesión en Tendril'],
    ['ja', 'Tendrilのサインインコード'],
  ])('the mail for the locale %s is in that language', async (locale, expectedSubject) => {
    const { email } = await requestCode(createEmail(), locale);

    expect((await server.getMails(email)).map(({ subject }) => subject)).toEqual([expectedSubject]);
  });

  test('an address that the mail server rejects gets 422', async () => {
    expect((await server.client.post('/auth/codes', { email: REJECTED_ADDRESS })).code).toBe(
      'email_rejected',
    );
  });

  test('neither the code nor the token is stored', async () => {
    const { token = '' } = await server.createUser();
    const { code } = await requestCode();

    const storedCodes = (await server.db.select().from(signInCodes)).map(
      ({ codeHash }) => codeHash,
    );
    expect(storedCodes.join()).not.toContain(code);
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });
});

describe('a code', () => {
  test('signs in once, also when sent twice at the same time', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([signIn(credentials), signIn(credentials)]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 422]));
  });

  test.each([
    [9, 201],
    [10, 422],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const credentials = await requestCode();
    server.clock.offsetMs = minuteCount * MINUTE_MS;

    expect((await signIn(credentials)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 201],
    [5, 422],
  ])('after %i parallel wrong attempts gets %i', async (length, expectedStatus) => {
    const { email, code } = await requestCode();
    await Promise.all(Array.from({ length }, () => signIn({ email, code: getWrongCode(code) })));

    expect((await signIn({ email, code })).status).toBe(expectedStatus);
  });

  test('that is wrong gets the same answer with or without an account', async () => {
    const known = await requestCode((await server.createUser()).email);

    const withAccount = await signIn({ ...known, code: getWrongCode(known.code) });
    const withoutAccount = await signIn({ email: createEmail(), code: '123456' });

    expect(withAccount.code).toBe('code_invalid');
    expect(withoutAccount.body).toEqual(withAccount.body);
  });

  test('is limited per address across applications, until the hour is over', async () => {
    const options = { environment: { SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '1' } };
    const [first, second] = [await server.startApp(options), await server.startApp(options)];
    const body = { email: createEmail() };
    await requireSuccess(first.client.post('/auth/codes', body));

    const response = await second.client.post('/auth/codes', body);
    expect(response.code).toBe('rate_limited');
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);

    server.clock.offsetMs = HOUR_MS;
    expect((await second.client.post('/auth/codes', body)).status).toBe(204);
  });
});

describe('a session', () => {
  test('that signs out loses its token and its socket, and other devices keep theirs', async () => {
    const user = await server.createUser();
    const otherDevice = await server.createDevice(user);
    const closed = once((await user.openSocket()).socket, 'close');

    await user.delete('/auth/sessions/current');

    expect((await closed)[0]).toBe(4401);
    expect((await user.get('/me')).code).toBe('unauthorized');
    expect((await otherDevice.get('/me')).status).toBe(200);
  });

  test('is found by its own token among concurrent lookups', async () => {
    const users = [await server.createUser(), await server.createUser()];
    const tokens = ['unknown', ...users.map(({ token = '' }) => token)];

    const actors = await Promise.all(
      tokens.map((token) => server.app.get(SessionsService).findSession(token)),
    );

    expect(actors.map((actor) => actor?.userId)).toEqual([undefined, users[0]?.id, users[1]?.id]);
  });

  test('expires after 90 days without a request', async () => {
    const user = await server.createUser();
    server.clock.offsetMs = 90 * DAY_MS;

    expect((await user.get('/me')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const user = await server.createUser();
    server.clock.offsetMs = 89 * DAY_MS;
    await user.get('/me');
    server.clock.offsetMs = 178 * DAY_MS;

    expect((await user.get('/me')).status).toBe(200);
  });
});
