import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  editTitle,
  getDraftStatus,
  splitList,
  type CaptureDraft,
} from '../../domain/captureDraft/captureDraft';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { getCaptureDraft } from '../../redux/captureDrafts';
import { captureToGoal, captureToInbox } from '../../redux/thunks/capture';

/**
 * Saves the draft of `goalId`, or the Inbox's. It reads the store, not the last render, so that a
 * repeated Return or a double tap finds the draft empty and saves nothing twice.
 */
export function useSubmitCapture(goalId: string | null, onAdded?: (itemCount: number) => void) {
  const { t } = useTranslation('capture');
  const { haptics } = useServices();
  const store = useAppStore();
  const getDraft = () => getCaptureDraft(goalId).selectValue(store.getState());

  async function saveDrafts(drafts: CaptureDraft[]) {
    const count = drafts.length;
    if (await store.dispatch(goalId ? captureToGoal(goalId, drafts) : captureToInbox(drafts))) {
      haptics.playEffect('impact');
      AccessibilityInfo.announceForAccessibility(
        t(goalId ? 'addedTasks' : 'addedToInbox', { count }),
      );
      onAdded?.(count);
    }
  }

  return {
    /** `title` is the text of the submit event. Returns whether the draft was accepted. */
    submitItem(title?: string): boolean {
      const storedDraft = getDraft();
      if (getDraftStatus(storedDraft) === 'blank') {
        return false;
      }
      const draft = editTitle(storedDraft, title ?? storedDraft.text);
      if (getDraftStatus(draft) !== 'ready') {
        haptics.playEffect('warning');
        return false;
      }
      void saveDrafts([draft]);
      return true;
    },
    submitList(): void {
      const draft = getDraft();
      if (getDraftStatus(draft) === 'list') {
        void saveDrafts(splitList(draft));
      }
    },
  };
}
