import { isBlank } from '../../domain/capture/textRanges';
import {
  readItemFields,
  writeItemFields,
  type WriteOptions,
} from '../../domain/clarify/itemFields';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { formatAbsoluteDate } from '../../i18n/formatAbsoluteDate';
import { i18n } from '../../i18n/i18n';
import { buildEnqueueChange } from '../../sync/outboxChanges';
import { itemFieldDrafts } from '../localValues/itemDrafts';
import { buildUpdateInboxItemMutation } from '../mutations/inboxItems';
import { selectContexts } from '../selectors/contexts';
import { selectActiveGoals } from '../selectors/goals';
import { selectRecord } from '../selectors/records';
import type { AppThunk, RootState } from '../store';
import { commitChange } from './outbox';

/** Returns the text and tokens of `item` with its draft applied. A blank title keeps the old one. */
export function selectDraftedText(
  state: RootState,
  item: InboxItem,
): Pick<InboxItem, 'text' | 'tokens'> {
  const draft = itemFieldDrafts.getEntry(item.id).selectValue(state);
  if (!draft) {
    return item;
  }
  const options: WriteOptions = {
    goals: selectActiveGoals(state),
    contexts: selectContexts(state),
    formatDate: formatAbsoluteDate,
    formatUrgency: (urgency) => i18n.t(`urgency.${urgency}`),
  };
  const storedFields = readItemFields(item);
  const title = isBlank(draft.title) ? storedFields.title : draft.title;
  const drafted = writeItemFields(item, { ...draft, title }, options);
  return drafted.text === writeItemFields(item, storedFields, options).text ? item : drafted;
}

/**
 * Writes the item's draft to the item, and keeps the draft only if it is too long or storage
 * failed. If another device clarified the item, the refusal's notice keeps the text.
 */
export function saveItemDraft(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = itemFieldDrafts.getEntry(itemId);
    if (draft.selectValue(getState()) === null) {
      return;
    }
    let isTooLong = false;
    const isStored = await dispatch(
      commitChange((replica) => {
        const item = selectRecord(getState(), 'inboxItem', itemId);
        const drafted = item && selectDraftedText(getState(), item);
        if (!item || !drafted || drafted === item) {
          return {};
        }
        isTooLong = countCodePoints(drafted.text) > TEXT_LIMITS.inboxItemText;
        const mutations = isTooLong ? [] : [buildUpdateInboxItemMutation(item, drafted)];
        return buildEnqueueChange(replica, mutations);
      }),
    );
    if (isStored && !isTooLong) {
      await dispatch(draft.saveValue(null));
    }
  };
}
