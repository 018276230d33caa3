import { parseCapture } from '../../domain/capture/parseCapture';
import type { TextRange } from '../../domain/capture/types';
import { appendText, joinDraft, type CaptureDraft } from '../../domain/captureDraft/captureDraft';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { getCaptureDraft, inboxDraft } from '../localValues/captureDrafts';
import {
  buildCapturedTaskMutations,
  buildInboxItems,
  buildNamedGoalFiling,
  type CapturedText,
} from '../mutations/captures';
import type { Filing } from '../mutations/clarifications';
import { buildCreateInboxItemMutation } from '../mutations/inboxItems';
import { selectCaptureNames } from '../selectors/capture';
import type { AppThunk } from '../store';
import { submitDraft } from './outbox';

interface RecognitionOptions {
  /** Relative dates resolve against the device's date at this instant. */
  capturedAt: Date;
  /** The goal whose own field captured the text. */
  goalId?: string;
  dismissedRanges?: readonly TextRange[];
}

/** Returns `text` with the parts that are recognised in it. */
export function recognizeText(
  text: string,
  { capturedAt, goalId, dismissedRanges }: RecognitionOptions,
): AppThunk<CapturedText> {
  return (_dispatch, getState, { services }) => {
    const { tokens } = parseCapture(text, {
      ...selectCaptureNames(getState(), goalId ?? null),
      referenceDate: toCalendarDate(capturedAt),
      regionCode: services.localization.getRegionCode(),
      dismissedRanges,
    });
    return { text, tokens };
  };
}

function recognizeDrafts(drafts: CaptureDraft[], goalId?: string): AppThunk<CapturedText[]> {
  const capturedAt = new Date();
  return (dispatch) =>
    drafts.map((draft) =>
      dispatch(
        recognizeText(joinDraft(draft), {
          capturedAt,
          goalId,
          dismissedRanges: draft.dismissedRanges,
        }),
      ),
    );
}

/**
 * Stores one inbox item for each of `drafts`, files those that name a goal, and clears the Inbox's
 * draft. Resolves with the filing, which may be empty, or with null if storage failed.
 */
export function captureToInbox(drafts: CaptureDraft[]): AppThunk<Promise<Filing | null>> {
  return async (dispatch, getState) => {
    const items = buildInboxItems(dispatch(recognizeDrafts(drafts)), new Date());
    const filing = buildNamedGoalFiling(getState(), items);
    const mutations = [...items.map(buildCreateInboxItemMutation), ...filing.mutations];
    return (await dispatch(submitDraft(inboxDraft, mutations))) ? filing : null;
  };
}

/** Stores one task of the goal for each of `drafts`, and clears that goal's draft. */
export function captureToGoal(goalId: string, drafts: CaptureDraft[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const captures = dispatch(recognizeDrafts(drafts, goalId));
    const mutations = buildCapturedTaskMutations(getState(), goalId, captures);
    return dispatch(submitDraft(getCaptureDraft(goalId), mutations));
  };
}

/** Adds `text` to the Inbox's draft without saving an item. */
export function prefillCapture(text: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(inboxDraft.saveValue(appendText(inboxDraft.selectValue(getState()), text)));
}
