import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import { getTaskRole } from '../domain/permissions/taskPermissions';
import type { Task } from '../domain/records';
import { selectUserId } from '../redux/selectors/session';
import type { AppThunk } from '../redux/store';
import { decideSuggestion, suggestCompletion, updateTask } from '../redux/thunks/tasks';
import { useAppStore } from './useAppStore';

type TaskActionHandler = (task: Task) => Promise<void>;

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

type StatusThunk = AppThunk<Promise<boolean>>;

/** Returns the changes of a task's status. Each shows a toast with Undo. */
export function useTaskActions(): TaskActions {
  const { t } = useTranslation(['conversation', 'common']);
  const store = useAppStore();

  return useMemo(() => {
    async function runWithUndo(message: string, change: StatusThunk, undo: StatusThunk) {
      if (await store.dispatch(change)) {
        const onPress = () => void store.dispatch(undo);
        showToast({ message, action: { label: t('common:actions.undo'), onPress } });
      }
    }

    function setStatus(task: Task, status: 'open' | 'done' | 'archived', message: string) {
      // Only the delegate can suggest, so the creator's Undo of a settled suggestion reopens.
      const previousStatus = task.status === 'suggested' ? 'open' : task.status;
      const isAcceptance = task.status === 'suggested' && status === 'done';
      return runWithUndo(
        message,
        isAcceptance ? decideSuggestion(task.id, 'accepted') : updateTask(task.id, { status }),
        updateTask(task.id, { status: previousStatus }),
      );
    }

    const actions: TaskActions = {
      completeTask: (task) => setStatus(task, 'done', t('toasts.completed', { title: task.title })),
      reopenTask: (task) => setStatus(task, 'open', t('toasts.reopened', { title: task.title })),
      archiveTask: (task) =>
        setStatus(task, 'archived', t('toasts.archived', { title: task.title })),
      restoreTask: (task) => setStatus(task, 'open', t('toasts.restored', { title: task.title })),
      suggestCompletion: ({ id, creatorName }) =>
        runWithUndo(
          t('toasts.suggested', { name: creatorName }),
          suggestCompletion(id),
          decideSuggestion(id, 'withdrawn'),
        ),
      withdrawSuggestion: ({ id }) =>
        runWithUndo(
          t('toasts.withdrawn'),
          decideSuggestion(id, 'withdrawn'),
          suggestCompletion(id),
        ),
      async toggleCompletion(task) {
        const role = getTaskRole(task, selectUserId(store.getState()));
        if (role === 'creator') {
          await (task.status === 'done' ? actions.reopenTask : actions.completeTask)(task);
        } else if (role === 'delegate') {
          const isSuggested = task.status === 'suggested';
          await (isSuggested ? actions.withdrawSuggestion : actions.suggestCompletion)(task);
        }
      },
    };
    return actions;
  }, [store, t]);
}
