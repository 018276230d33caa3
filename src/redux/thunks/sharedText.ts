import { joinSharedParts, splitSharedText } from '../../domain/captureDraft/sharedText';
import type { SharedTextEntry } from '../../services/sharedText';
import type { Mutation } from '../../sync/mutation';
import { buildEnqueueChange } from '../../sync/outboxChanges';
import { buildInboxItems } from '../mutations/captures';
import { buildCreateInboxItemMutation } from '../mutations/inboxItems';
import { selectRecord } from '../selectors/records';
import { writeFailed } from '../slices/syncSlice';
import type { AppThunk } from '../store';
import { recognizeText } from './capture';
import { commitChange } from './outbox';

/**
 * Moves what the system share sheet queued into the Inbox. An entry is acknowledged only once it
 * is stored, so after any failure the next call finds it again.
 */
export function importSharedText(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { sharedText } }) => {
    try {
      for (const entry of await sharedText.getEntries()) {
        if (!(await dispatch(storeEntry(entry)))) {
          return;
        }
        await sharedText.acknowledgeEntry(entry.id);
      }
    } catch {
      dispatch(writeFailed());
    }
  };
}

/** Commits are serialised, so the id check holds for concurrent imports too. */
function storeEntry(entry: SharedTextEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) =>
    getState().session.status === 'signedIn' &&
    dispatch(
      commitChange((replica) =>
        selectRecord(getState(), 'inboxItem', entry.id)
          ? {}
          : buildEnqueueChange(replica, dispatch(buildEntryMutations(entry))),
      ),
    );
}

/** The last item takes the entry's id: it is stored last, so it proves that all of them are. */
function buildEntryMutations(entry: SharedTextEntry): AppThunk<Mutation[]> {
  return (dispatch) => {
    const capturedAt = new Date(entry.sharedAt);
    const captures = splitSharedText(joinSharedParts(entry)).map((text) =>
      dispatch(recognizeText(text, { capturedAt })),
    );
    return buildInboxItems(captures, capturedAt).map((item, index) =>
      buildCreateInboxItemMutation(
        index === captures.length - 1 ? { ...item, id: entry.id } : item,
      ),
    );
  };
}
