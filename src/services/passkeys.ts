import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '../domain/records';

export class PasskeyError extends Error {
  constructor(readonly reason: 'noCredential' | 'alreadyRegistered' | 'failed') {
    super(`The passkey request failed with the reason "${reason}".`);
  }
}

/** Each request resolves with null if the user cancels, and rejects with a `PasskeyError`. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
