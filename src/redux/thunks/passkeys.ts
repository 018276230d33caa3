import { createApi } from '../../api/createApi';
import type { Passkey } from '../../domain/records';
import type { AppThunk } from '../store';
import { openSession } from './session';
import { callApi } from './sync';

/** Resolves with null if the user cancels. Rejects with a `RequestError` or a `PasskeyError`. */
export function registerPasskey(): AppThunk<Promise<Passkey | null>> {
  return async (dispatch, _getState, { services }) => {
    const options = await dispatch(callApi('createPasskeyCreationOptions', {}));
    const attestation = await services.passkeys.createCredential(options);
    return attestation && dispatch(callApi('createPasskey', { body: attestation }));
  };
}

/** Resolves with false if the user cancels. With `email`, only that account's passkey is accepted. */
export function signInWithPasskey(email?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const api = createApi(services.server);
    const options = await api.call('createPasskeyRequestOptions', {});
    const assertion = await services.passkeys.getAssertion(options);
    if (assertion) {
      await dispatch(
        openSession(await api.call('createPasskeySession', { body: { assertion, email } })),
      );
    }
    return assertion !== null;
  };
}
