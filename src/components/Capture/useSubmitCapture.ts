import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  editTitle,
  getDraftStatus,
  splitList,
  type CaptureDraft,
} from '../../domain/captureDraft/captureDraft';
import { useAppStore } from '../../hooks/useAppStore';
import { useFiling } from '../../hooks/useFiling';
import { useServices } from '../../hooks/useServices';
import { getCaptureDraft } from '../../redux/localValues/captureDrafts';
import type { Filing } from '../../redux/mutations/clarifications';
import { captureToGoal, captureToInbox } from '../../redux/thunks/capture';
import { showToast } from '../Toast/showToast';

/**
 * Saves the draft of `goalId`, or the Inbox's. It reads the store, not the last render, so that a
 * repeated Return or a double tap finds the draft empty and saves nothing twice.
 */
export function useSubmitCapture(goalId: string | null, onAdded?: (itemCount: number) => void) {
  const { t } = useTranslation(['capture', 'common']);
  const { restoreItems, showFilingToast } = useFiling();
  const { haptics } = useServices();
  const store = useAppStore();
  const getDraft = () => getCaptureDraft(goalId).selectValue(store.getState());

  function showUndoToast(filing: Filing) {
    const goalIds = new Set(filing.clarifications.map((clarification) => clarification.goalId));
    if (goalIds.size === 1) {
      showFilingToast(filing);
    } else if (goalIds.size > 1) {
      showToast({
        message: t('addedTasks', { count: filing.items.length }),
        action: { label: t('common:actions.undo'), onPress: () => void restoreItems(filing) },
      });
    }
  }

  function confirmSave(itemCount: number, message: string | null) {
    haptics.playEffect('impact');
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    onAdded?.(itemCount);
  }

  async function saveDrafts(drafts: CaptureDraft[]) {
    if (goalId !== null) {
      if (await store.dispatch(captureToGoal(goalId, drafts))) {
        confirmSave(drafts.length, t('addedTasks', { count: drafts.length }));
      }
      return;
    }
    const filing = await store.dispatch(captureToInbox(drafts));
    if (filing) {
      // The toast announces the items that were filed.
      const count = drafts.length - filing.items.length;
      confirmSave(drafts.length, count > 0 ? t('addedToInbox', { count }) : null);
      showUndoToast(filing);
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
