import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import type { Goal } from '../domain/records';
import { setGoalArchived } from '../redux/thunks/goals';
import { useAppDispatch } from './useAppStore';

/** Returns archive and restore. Each shows a toast with Undo, and resolves with true if stored. */
export function useGoalActions() {
  const { t } = useTranslation(['garden', 'common']);
  const dispatch = useAppDispatch();

  async function setArchived({ id, title }: Goal, archived: boolean) {
    const isStored = await dispatch(setGoalArchived(id, archived));
    if (isStored) {
      const onPress = () => void dispatch(setGoalArchived(id, !archived));
      showToast({
        message: t(archived ? 'toasts.archived' : 'toasts.restored', { title }),
        action: { label: t('common:actions.undo'), onPress },
      });
    }
    return isStored;
  }

  return {
    archiveGoal: (goal: Goal) => setArchived(goal, true),
    restoreGoal: (goal: Goal) => setArchived(goal, false),
  };
}
