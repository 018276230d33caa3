import { useState } from 'react';
import { getDefaultVisibility } from '../../../domain/conversation/participants';
import { TEXT_LIMITS } from '../../../domain/limits';
import type { Comment, Task } from '../../../domain/records';
import { isValidText } from '../../../domain/text/isValidText';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { commentDrafts } from '../../../redux/localValues/commentDrafts';
import { buildComment, buildCreateCommentMutation } from '../../../redux/mutations/comments';
import { submitDraft } from '../../../redux/thunks/outbox';

/** Holds the task's stored draft, and posts it as a comment. */
export function useCommentDraft(task: Task) {
  const store = useAppStore();
  const storedDraft = commentDrafts.getEntry(task.id);
  const [{ text, actionable, visibility: storedVisibility }, saveDraft] =
    useLocalValue(storedDraft);
  // Sending clears the draft, and the next comment must keep the previous one's visibility.
  const [sentVisibility, setSentVisibility] = useState<Comment['visibility']>();
  const visibility = storedVisibility ?? sentVisibility ?? getDefaultVisibility(task);
  const draft = { text, actionable, visibility };

  /** Resolves with the comment's id, or with null if nothing was posted. */
  async function postDraft(): Promise<string | null> {
    // The store has the last keystroke, and is already empty on a second tap, before any render.
    const state = store.getState();
    const latestText = storedDraft.selectValue(state).text;
    if (!isValidText(latestText, TEXT_LIMITS.commentBody)) {
      return null;
    }
    const body = latestText.trim();
    const comment = buildComment(state, { taskId: task.id, body, visibility, actionable });
    setSentVisibility(visibility);
    const mutations = [buildCreateCommentMutation(task, comment)];
    return (await store.dispatch(submitDraft(storedDraft, mutations))) ? comment.id : null;
  }

  return {
    draft,
    /** Also stores `visibility`, so that sharing the task later leaves a private draft private. */
    changeDraft: (changes: Partial<typeof draft>) => saveDraft({ ...draft, ...changes }),
    postDraft,
  };
}
