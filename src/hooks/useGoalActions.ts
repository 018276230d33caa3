import { useTranslation } from 'react-i18next';
import type { Goal } from '../domain/records';
import { setGoalArchived } from '../redux/thunks/goals';
import { useUndoableWrite } from './useUndoableWrite';

/** Returns archive and restore. Each shows a toast with Undo, and resolves with true if stored. */
export function useGoalActions() {
  const { t } = useTranslation('garden');
  const writeWithUndo = useUndoableWrite();

  const setArchived = ({ id, title }: Goal, archived: boolean) =>
    writeWithUndo(
      t(archived ? 'toasts.archived' : 'toasts.restored', { title }),
      setGoalArchived(id, archived),
      setGoalArchived(id, !archived),
    );

  return {
    archiveGoal: (goal: Goal) => setArchived(goal, true),
    restoreGoal: (goal: Goal) => setArchived(goal, false),
  };
}
