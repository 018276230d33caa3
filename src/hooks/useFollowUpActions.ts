import { useTranslation } from 'react-i18next';
import type { FollowUp, Task } from '../domain/records';
import {
  buildCreateFollowUpMutation,
  buildDeleteFollowUpMutation,
  buildUpdateFollowUpMutation,
} from '../redux/mutations/followUps';
import { enqueueMutations } from '../redux/thunks/outbox';
import { useAppDispatch } from './useAppStore';
import { useUndoableWrite } from './useUndoableWrite';

export function useFollowUpActions() {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const writeWithUndo = useUndoableWrite();

  return {
    addFollowUp: (task: Task, remindAt: string) => dispatch(createFollowUp(task, remindAt)),
    rescheduleFollowUp: (task: Task, followUp: FollowUp, remindAt: string) =>
      dispatch(updateFollowUp(task, followUp, { remindAt, done: false })),
    completeFollowUp: (task: Task, followUp: FollowUp) =>
      writeWithUndo(
        t('followUp.completed'),
        updateFollowUp(task, followUp, { done: true }),
        updateFollowUp(task, followUp, { done: false }),
      ),
    deleteFollowUp: (task: Task, followUp: FollowUp) =>
      writeWithUndo(
        t('followUp.deleted'),
        enqueueMutations([buildDeleteFollowUpMutation(task, followUp)]),
        followUp.done ? undefined : createFollowUp(task, followUp.remindAt),
      ),
  };
}

function createFollowUp(task: Task, remindAt: string) {
  return enqueueMutations([buildCreateFollowUpMutation(task, remindAt)]);
}

function updateFollowUp(...parameters: Parameters<typeof buildUpdateFollowUpMutation>) {
  return enqueueMutations([buildUpdateFollowUpMutation(...parameters)]);
}
