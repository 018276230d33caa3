import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTaskRole } from '../domain/permissions/taskPermissions';
import type { Task } from '../domain/records';
import { selectRecord } from '../redux/selectors/records';
import { selectUserId } from '../redux/selectors/session';
import { reopenTaskWithGoal, undoReopenTaskWithGoal } from '../redux/thunks/goals';
import { decideSuggestion, suggestCompletion, updateTask } from '../redux/thunks/tasks';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { useUndoableWrite } from './useUndoableWrite';

/** Resolves with false if it wrote nothing. */
type TaskActionHandler = (task: Task) => Promise<boolean>;

export interface TaskActions {
  /** Accepts the pending suggestion, if there is one. */
  completeTask: TaskActionHandler;
  reopenTask: TaskActionHandler;
  archiveTask: TaskActionHandler;
  restoreTask: TaskActionHandler;
  suggestCompletion: TaskActionHandler;
  withdrawSuggestion: TaskActionHandler;
  /** A task's checkbox: completes or reopens for the creator, suggests or withdraws for the delegate. */
  toggleCompletion: TaskActionHandler;
}

/** Returns the changes of a task's status. Each shows a toast with Undo. */
export function useTaskActions(): TaskActions {
  const { t } = useTranslation(['conversation', 'garden']);
  const store = useAppStore();
  const { haptics } = useServices();
  const writeWithUndo = useUndoableWrite();

  return useMemo(() => {
    function setStatus(task: Task, status: 'open' | 'done' | 'archived', message: string) {
      // Only the delegate can suggest, so the creator's Undo of a settled suggestion reopens.
      const previousStatus = task.status === 'suggested' ? 'open' : task.status;
      const isAcceptance = task.status === 'suggested' && status === 'done';
      return writeWithUndo(
        message,
        isAcceptance ? decideSuggestion(task.id, 'accepted') : updateTask(task.id, { status }),
        updateTask(task.id, { status: previousStatus }),
      );
    }

    /** An archived goal has no open tasks, so opening one also restores the goal. */
    function openTask(task: Task, message: string) {
      const goal = selectRecord(store.getState(), 'goal', task.goalId);
      return goal?.archived
        ? writeWithUndo(
            t('garden:toasts.restored', { title: goal.title }),
            reopenTaskWithGoal(task, goal.id),
            undoReopenTaskWithGoal(task, goal.id),
          )
        : setStatus(task, 'open', message);
    }

    const actions: TaskActions = {
      completeTask: (task) => setStatus(task, 'done', t('toasts.completed', { title: task.title })),
      reopenTask: (task) => openTask(task, t('toasts.reopened', { title: task.title })),
      archiveTask: (task) =>
        setStatus(task, 'archived', t('toasts.archived', { title: task.title })),
      restoreTask: (task) => openTask(task, t('toasts.restored', { title: task.title })),
      suggestCompletion: ({ id, creatorName }) =>
        writeWithUndo(
          t('toasts.suggested', { name: creatorName }),
          suggestCompletion(id),
          decideSuggestion(id, 'withdrawn'),
        ),
      withdrawSuggestion: ({ id }) =>
        writeWithUndo(
          t('toasts.withdrawn'),
          decideSuggestion(id, 'withdrawn'),
          suggestCompletion(id),
        ),
      toggleCompletion(task) {
        haptics.playEffect('impact');
        if (getTaskRole(task, selectUserId(store.getState())) === 'creator') {
          return task.status === 'done' ? actions.reopenTask(task) : actions.completeTask(task);
        }
        const isSuggested = task.status === 'suggested';
        return isSuggested ? actions.withdrawSuggestion(task) : actions.suggestCompletion(task);
      },
    };
    return actions;
  }, [haptics, store, t, writeWithUndo]);
}
