import { useEffect, useRef } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { appendToCommentDraft } from '../../../redux/localValues/commentDrafts';

/**
 * Moves a sheet's unsaved text to the task's comment draft if the sheet unmounts without
 * `closeSheet`: the task was unshared, the comment was deleted, or a link opened another screen.
 */
export function useTextRecovery(taskId: string, onClose: () => void) {
  const store = useAppStore();
  const unsavedTextRef = useRef('');

  useEffect(
    () => () => {
      const text = unsavedTextRef.current.trim();
      if (text !== '' && store.getState().session.status === 'signedIn') {
        void store.dispatch(appendToCommentDraft(taskId, text));
      }
    },
    [store, taskId],
  );

  function setUnsavedText(text: string) {
    unsavedTextRef.current = text;
  }

  function closeSheet() {
    setUnsavedText('');
    onClose();
  }

  return { setUnsavedText, closeSheet };
}
