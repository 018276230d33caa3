import { toCalendarDate } from '../../domain/dates/calendarDate';
import { USER_VALUE_PREFIX } from '../../sync/storageFormat';
import { selectPendingItems } from '../selectors/sync';
import type { AppThunk, RootState } from '../store';
import { signOut } from './session';
import { callApi } from './sync';

const ACCOUNT_REQUEST_OPTIONS = { timeoutMs: 120_000 };

/** Returns the user's data that the server does not have: reports, drafts and unsent changes. */
function selectDeviceData(state: RootState) {
  const localValues = Object.entries(state.localValues).flatMap(([key, value]) =>
    key.startsWith(USER_VALUE_PREFIX)
      ? [[key.slice(USER_VALUE_PREFIX.length), value] as const]
      : [],
  );
  return {
    localValues: Object.fromEntries(localValues),
    unsentChanges: selectPendingItems(state).map(({ mutation }) => mutation.request),
  };
}

/** Offers all of the user's data as a JSON file. Rejects with a `RequestError`. */
export function exportAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // Read before the request, so that a change that is sent meanwhile is in at least one part.
    const device = selectDeviceData(getState());
    const serverData = await dispatch(callApi('getAccountExport', {}, ACCOUNT_REQUEST_OPTIONS));
    await services.fileSharing.shareFile({
      name: `tendril-${toCalendarDate(new Date())}.json`,
      json: JSON.stringify({ ...serverData, device }, null, 2),
    });
  };
}

/** Rejects with a `RequestError`, and then leaves the device signed in. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi('deleteAccount', {}, ACCOUNT_REQUEST_OPTIONS));
    await dispatch(signOut());
  };
}
