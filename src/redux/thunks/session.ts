import { createApi } from '../../api/createApi';
import type { Language } from '../../domain/languages';
import type { User } from '../../domain/records';
import { replicaChanged, userDataRemoved } from '../actions';
import { localValuesChanged } from '../slices/localValuesSlice';
import { loadFailed, signedIn, signedOut } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { callApi, startSync, stopSync } from './sync';

/** Loads the stored data, and resumes the session whose credentials are in the keychain. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage }) => {
    try {
      const [credentials, storedData] = await Promise.all([
        services.keychain.getCredentials(),
        storage.load(),
      ]);
      dispatch(localValuesChanged(storedData.localValues));
      if (!credentials) {
        dispatch(signedOut());
        return;
      }
      const { userId, token } = credentials;
      if (storedData.owner && storedData.owner.userId !== userId) {
        await dispatch(removeUserData());
      } else {
        dispatch(replicaChanged(storedData.replica));
      }
      if (storedData.owner?.userId !== userId) {
        await storage.writeOwner(userId);
      }
      dispatch(signedIn(userId));
      dispatch(startSync(token));
    } catch {
      dispatch(loadFailed());
    }
  };
}

/** Rejects with a `RequestError`. */
export function requestSignInCode(email: string, locale: Language): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await createApi(services.server).call('createSignInCode', { body: { email, locale } });
  };
}

/** Rejects with a `RequestError`, or with the keychain's or the storage's error. */
export function signInWithCode(
  email: string,
  code: string,
  locale: Language,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const body = { email, code, locale };
    await dispatch(openSession(await createApi(services.server).call('createSession', { body })));
  };
}

/** Adopts a new session. The same user's stored data and outbox are kept; another's are removed. */
export function openSession({
  token,
  user,
}: {
  token: string;
  user: User;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage, replica }) => {
    dispatch(stopSync());
    const storedData = await storage.load();
    if (storedData.owner?.userId === user.id) {
      dispatch(replicaChanged(storedData.replica));
    } else {
      await dispatch(removeUserData());
      await storage.writeOwner(user.id);
    }
    await replica.commit(() => ({ records: [{ type: 'user', id: user.id, record: user }] }));
    await services.keychain.setCredentials({ userId: user.id, token });
    dispatch(signedIn(user.id));
    dispatch(startSync(token));
  };
}

/** Ends the session and removes the user's data, unsent changes included, from the device. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Signing out must work offline. The server then keeps the session until it expires.
    dispatch(callApi('deleteSession', {})).catch(() => undefined);
    dispatch(stopSync());
    await services.keychain.removeCredentials();
    dispatch(signedOut());
    await dispatch(removeUserData());
    await services.fileSharing.removeSharedFiles();
  };
}

function removeUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.removeUserData();
    dispatch(userDataRemoved());
  };
}
