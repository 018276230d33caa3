import type { CallOptions, Operation, OperationInput, OperationResult } from '../../api/createApi';
import { RequestError } from '../../api/RequestError';
import { SyncSession } from '../../sync/SyncSession';
import { connectivityChanged, syncFailureChanged } from '../slices/syncSlice';
import type { AppThunk } from '../store';

export function startSync(token: string): AppThunk {
  return (dispatch, _getState, context) => {
    dispatch(stopSync());
    dispatch(syncFailureChanged(null));
    context.syncSession = new SyncSession(
      context.services.server,
      token,
      context.replica,
      (failure) => dispatch(syncFailureChanged(failure)),
    );
    dispatch(reconnect());
  };
}

export function stopSync(): AppThunk {
  return (_dispatch, _getState, context) => {
    context.syncSession?.stop();
    context.syncSession = null;
  };
}

/** Opens a new socket and syncs. Does nothing while offline. */
export function reconnect(): AppThunk {
  return (_dispatch, getState, { syncSession }) => {
    if (getState().sync.isOnline) {
      syncSession?.connect();
    }
  };
}

export function setConnectivity(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isOnline !== getState().sync.isOnline) {
      dispatch(connectivityChanged(isOnline));
      dispatch(reconnect());
    }
  };
}

/** Runs a sync cycle, and resolves when it has ended, whether or not it succeeded. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { syncSession }) => syncSession?.requestSync();
}

/**
 * Calls the server directly, for jobs that cannot wait in the outbox: purchases, reports, export.
 * Rejects with a `RequestError`, also if the user signed out while the request was in flight.
 */
export function callApi<Name extends Operation>(
  operation: Name,
  input: OperationInput<Name>,
  options?: CallOptions,
): AppThunk<Promise<OperationResult<Name>>> {
  return async (_dispatch, getState, { syncSession }) => {
    if (!syncSession) {
      throw new RequestError('unauthorized');
    }
    const { userId } = getState().session;
    const result = await syncSession.api.call(operation, input, options);
    if (getState().session.userId !== userId) {
      // The caller would store `result` among the next user's data.
      throw new RequestError('unauthorized');
    }
    return result;
  };
}
