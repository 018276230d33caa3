import { parseCapture } from '../../domain/capture/parseCapture';
import type { CaptureOptions } from '../../domain/capture/types';
import { appendText, joinDraft, type CaptureDraft } from '../../domain/captureDraft/captureDraft';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { getCaptureDraft, inboxDraft } from '../captureDrafts';
import { buildComment, buildCreateCommentMutation } from '../mutations/comments';
import { buildCreateInboxItemMutation, buildInboxItem } from '../mutations/inboxItems';
import { buildCreateTaskMutation, buildTask } from '../mutations/tasks';
import { selectCaptureNames } from '../selectors/capture';
import type { AppThunk } from '../store';
import { submitDraft } from './outbox';

/** Returns what the parser needs for a text captured at `instant`. */
export function getCaptureOptions(goalId: string | null, instant: Date): AppThunk<CaptureOptions> {
  return (_dispatch, getState, { services }) => ({
    ...selectCaptureNames(getState(), goalId),
    referenceDate: toCalendarDate(instant),
    regionCode: services.localization.getRegionCode(),
  });
}

/** Stores one inbox item for each of `drafts` and clears the Inbox's draft. */
export function captureToInbox(drafts: CaptureDraft[]): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    const now = new Date();
    const options = dispatch(getCaptureOptions(null, now));
    const mutations = drafts.map((draft, index) => {
      const text = joinDraft(draft);
      const { tokens } = parseCapture(text, { ...options, dismissedRanges: draft.dismissedRanges });
      // Distinct instants keep a pasted list in its order.
      const capturedAt = new Date(now.getTime() + index).toISOString();
      return buildCreateInboxItemMutation(buildInboxItem({ text, tokens, capturedAt }));
    });
    return dispatch(submitDraft(inboxDraft, mutations));
  };
}

/** Stores one task of the goal for each of `drafts` and clears that goal's draft. */
export function captureToGoal(goalId: string, drafts: CaptureDraft[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const options = dispatch(getCaptureOptions(goalId, new Date()));
    const mutations = drafts.flatMap((draft) => {
      const { title, details, dueAt, urgency, contextIds } = parseCapture(joinDraft(draft), {
        ...options,
        dismissedRanges: draft.dismissedRanges,
      });
      const task = buildTask(getState(), {
        title,
        goalId,
        dueAt,
        urgency: urgency ?? 'normal',
        contextIds,
      });
      const comment = buildComment(getState(), {
        taskId: task.id,
        body: details,
        visibility: 'private',
      });
      return [
        buildCreateTaskMutation(task),
        ...(details ? [buildCreateCommentMutation(task, comment)] : []),
      ];
    });
    return dispatch(submitDraft(getCaptureDraft(goalId), mutations));
  };
}

/** Adds `text` to the Inbox's draft without saving an item. */
export function prefillCapture(text: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(inboxDraft.saveValue(appendText(inboxDraft.selectValue(getState()), text)));
}
