import { Passkey } from 'react-native-passkey';
import { createPasskeyService } from './passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { getPlatformKey: jest.fn() } }));

const OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rpId: 'api.example.com',
  userVerification: 'required',
  timeout: 300_000,
} as const;

test('returns the assertion for the server’s options', async () => {
  const assertion = {
    id: 'aWQ',
    response: { clientDataJSON: 'YQ', authenticatorData: 'Yg', signature: 'Yw' },
  };
  jest.mocked(Passkey.getPlatformKey).mockResolvedValue(assertion);

  await expect(createPasskeyService().getAssertion(OPTIONS)).resolves.toEqual(assertion);
  expect(Passkey.getPlatformKey).toHaveBeenCalledWith(OPTIONS);
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(Passkey.getPlatformKey).mockRejectedValue({ error: 'UserCancelled' });

  await expect(createPasskeyService().getAssertion(OPTIONS)).resolves.toBeNull();
});

test.each([
  ['NoCredentials', 'noCredential'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
  ['BadConfiguration', 'failed'],
])('maps the error %s to the reason %s', async (error, reason) => {
  jest.mocked(Passkey.getPlatformKey).mockRejectedValue({ error });

  await expect(createPasskeyService().getAssertion(OPTIONS)).rejects.toMatchObject({ reason });
});
