import { fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildErrorResponse, type FakeResponse } from '../../../test/fakes/FakeServer';
import { TEST_USER } from '../../../test/records';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { setFontScale } from '../../../test/setFontScale';
import type { User } from '../../domain/records';
import { PasskeyError } from '../../services/passkeys';

async function requestCode(email: string, response: FakeResponse | null = { status: 204 }) {
  const app = await launchApp(createFakeServices());
  app.services.server.handleRoute('POST /auth/codes', () => response);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'E-mail me a code' }));
  await flushPromises();
  return app;
}

async function enterCode(code: string, response: FakeResponse) {
  const app = await requestCode('owner@example.com');
  app.services.server.handleRoute('POST /auth/sessions', () => response);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await flushPromises();
  return app;
}

function buildSessionResponse(user: User): FakeResponse {
  return { status: 201, data: { token: 'new-token', user } };
}

afterEach(() => jest.restoreAllMocks());

test('a malformed address gets an error and sends no request', async () => {
  const { services } = await requestCode('owner@example');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(services.server.requests).toEqual([]);
});

test.each([
  [null, 'Can’t reach Tendril. Check your connection and try again.'],
  [
    buildErrorResponse(503, 'mail_unavailable'),
    'We can’t send mail right now. Try again in a moment.',
  ],
  [
    buildErrorResponse(503, 'database_unavailable'),
    'Tendril’s server is having trouble. Try again in a moment.',
  ],
])(
  'a failed code request explains itself and keeps the address (%#)',
  async (response, expected) => {
    await requestCode('owner@example.com', response);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('owner@example.com');
  },
);

test('a full-width code is submitted as digits without a tap', async () => {
  const { services } = await enterCode('０４２ ９１７', buildSessionResponse(TEST_USER));

  expect(services.server.getRequests('POST /auth/sessions')).toMatchObject([
    { body: { email: 'owner@example.com', code: '042917' } },
  ]);
});

test.each([
  [1, 'owner@example.com'],
  [2, 'owner\u200B@example.com'],
])('at font scale %d the code step shows the address as %j', async (fontScale, expectedText) => {
  setFontScale(fontScale);
  await requestCode('owner@example.com');

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('a wrong code gets an error', async () => {
  await enterCode('000000', buildErrorResponse(422, 'code_invalid'));

  expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

test('signing in stores the token in the keychain and opens the Garden', async () => {
  const { services } = await enterCode('042917', buildSessionResponse(TEST_USER));

  expect(await services.keychain.getCredentials()).toEqual({
    userId: TEST_USER.id,
    token: 'new-token',
  });
  expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('a new user is asked for a name, which is saved without surrounding spaces', async () => {
  const { store } = await enterCode(
    '042917',
    buildSessionResponse({ ...TEST_USER, displayName: null }),
  );

  fireEvent(screen.getByLabelText('Your name'), 'submitEditing', {
    nativeEvent: { text: ' Ada ' },
  });
  await flushPromises();

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'updateUser', body: { displayName: 'Ada' } },
  ]);
});

test.each([
  ['a cancelled passkey shows no error', 'cancellation' as const, 0],
  ['a missing passkey suggests a code', new PasskeyError('noCredential'), 1],
])('%s', async (_name, outcome, expectedMessageCount) => {
  const { services } = await launchApp(createFakeServices());
  const data = { challenge: 'YQ', rpId: 'server.test', userVerification: 'required', timeout: 1 };
  services.server.handleRoute('POST /auth/passkey-options', () => ({ status: 201, data }));
  services.passkeys.outcome = outcome;

  fireEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));
  await flushPromises();

  expect(screen.queryAllByText(/passkey (for|didn’t)/)).toHaveLength(expectedMessageCount);
  expect(services.server.requests.map(({ route }) => route)).toEqual([
    'POST /auth/passkey-options',
  ]);
});
