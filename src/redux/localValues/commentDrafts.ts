import * as v from 'valibot';
import { defineLocalCollection } from './localValue';
import type { AppThunk } from '../store';

/** The composer's state, by task id. `visibility` is null until the user types or chooses. */
export const commentDrafts = defineLocalCollection({
  name: 'commentDraft',
  schema: v.object({
    text: v.string(),
    visibility: v.nullable(v.picklist(['private', 'shared'])),
    actionable: v.boolean(),
  }),
  defaultValue: { text: '', visibility: null, actionable: false },
});

/**
 * Appends `text` to the draft of the task with `taskId`. The draft becomes private, because `text`
 * may come from a private comment.
 */
export function appendToCommentDraft(taskId: string, text: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const entry = commentDrafts.getEntry(taskId);
    const draft = entry.selectValue(getState());
    const joinedText = [draft.text, text].filter(Boolean).join('\n\n');
    return dispatch(entry.saveValue({ ...draft, text: joinedText, visibility: 'private' }));
  };
}
