import { Passkey, type PasskeyError as LibraryError } from 'react-native-passkey';
import { PasskeyError, type PasskeyService } from '../passkeys';

/** react-native-passkey rejects with a plain object whose `error` is a code. */
function handleRejection({ error }: LibraryError): null {
  switch (error) {
    case 'UserCancelled':
      return null;
    case 'NoCredentials':
      throw new PasskeyError('noCredential');
    case 'CredentialAlreadyExists':
      throw new PasskeyError('alreadyRegistered');
    default:
      throw new PasskeyError('failed');
  }
}

export function createPasskeyService(): PasskeyService {
  return {
    isSupported: () => Passkey.isSupported(),
    createCredential: (options) => Passkey.createPlatformKey(options).catch(handleRejection),
    getAssertion: (options) => Passkey.getPlatformKey(options).catch(handleRejection),
  };
}
