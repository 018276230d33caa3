import { createApi } from '../../api/createApi';
import type { Language } from '../../domain/languages';
import type { User } from '../../domain/records';
import type { Credentials } from '../../services/keychain';
import { replicaChanged, userDataRemoved } from '../actions';
import { localValuesChanged } from '../slices/localValuesSlice';
import { loadFailed, signedIn, signedOut } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { callApi, reconnect, startSync, stopSync } from './sync';

/** Loads the stored data, and resumes the session whose credentials are in the keychain. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      const [credentials, storedData] = await Promise.all([
        dispatch(readCredentials()),
        storage.load(),
      ]);
      dispatch(localValuesChanged(storedData.localValues));
      if (!credentials) {
        if (!storedData.owner) {
          // Completes a sign-out that was interrupted.
          await dispatch(removeUserData());
        }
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

/** Call it on foregrounding. A launch in the background may have found the keychain locked. */
export function resumeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) =>
    getState().session.status === 'loadFailed' ? dispatch(restoreSession()) : dispatch(reconnect());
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
  return async (dispatch, getState, { services, replica }) => {
    dispatch(stopSync());
    if (getState().session.userId !== user.id) {
      await dispatch(switchOwner(user.id));
    }
    await replica.commit(() => ({ records: [{ type: 'user', id: user.id, record: user }] }));
    await services.keychain.setCredentials({ userId: user.id, token });
    dispatch(signedIn(user.id));
    dispatch(startSync(token));
  };
}

/**
 * Ends the session and removes the user's data, unsent changes included, from the device. If the
 * keychain fails, it rejects and the session continues.
 */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.keychain.removeCredentials();
    // Signing out must work offline. The server then keeps the session until it expires.
    dispatch(callApi('deleteSession', {})).catch(() => undefined);
    dispatch(stopSync());
    dispatch(signedOut());
    await dispatch(removeUserData());
  };
}

/**
 * A keychain that also fails on a retry in the foreground has lost its key. It then reads as empty,
 * so that the user can sign in to their stored data.
 */
function readCredentials(): AppThunk<Promise<Credentials | null>> {
  return (_dispatch, getState, { services }) => {
    const credentials = services.keychain.getCredentials();
    return getState().session.status === 'loadFailed' ? credentials.catch(() => null) : credentials;
  };
}

/** Loads the stored data if it belongs to `userId`, and otherwise removes it. */
function switchOwner(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const storedData = await storage.load();
    if (storedData.owner?.userId === userId) {
      dispatch(localValuesChanged(storedData.localValues));
      dispatch(replicaChanged(storedData.replica));
      return;
    }
    // The previous user's screens must not write while the storage changes its owner.
    dispatch(signedOut());
    await dispatch(removeUserData());
    await storage.writeOwner(userId);
  };
}

function removeUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, services }) => {
    // A cached export that cannot be removed must not fail a sign-out, a sign-in or a launch.
    services.fileSharing.removeSharedFiles().catch(() => undefined);
    await storage.removeUserData().finally(() => dispatch(userDataRemoved()));
  };
}
