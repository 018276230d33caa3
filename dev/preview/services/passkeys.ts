import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { PasskeyError, type PasskeyService } from '../../../src/services/passkeys';

/** Browsers report a cancellation and a missing credential alike, as `NotAllowedError`. */
function handleRejection({ name }: Error): null {
  if (name === 'NotAllowedError') {
    return null;
  }
  throw new PasskeyError(name === 'InvalidStateError' ? 'alreadyRegistered' : 'failed');
}

/** Real passkeys of the browser, for the domain `localhost`. */
export function createPreviewPasskeys(): PasskeyService {
  return {
    isSupported: browserSupportsWebAuthn,
    createCredential: (optionsJSON) => startRegistration({ optionsJSON }).catch(handleRejection),
    getAssertion: (optionsJSON) => startAuthentication({ optionsJSON }).catch(handleRejection),
  };
}
