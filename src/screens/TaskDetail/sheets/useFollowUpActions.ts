import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast/showToast';
import type { FollowUp, Task } from '../../../domain/records';
import { useAppDispatch } from '../../../hooks/useAppStore';
import {
  buildCreateFollowUpMutation,
  buildDeleteFollowUpMutation,
  buildUpdateFollowUpMutation,
} from '../../../redux/mutations/followUps';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import type { Mutation } from '../../../sync/mutation';

export function useFollowUpActions(task: Task) {
  const { t } = useTranslation(['conversation', 'common']);
  const dispatch = useAppDispatch();
  const enqueue = (mutation: Mutation) => dispatch(enqueueMutations([mutation]));

  async function enqueueWithUndo(message: string, mutation: Mutation, inverse?: Mutation) {
    if (await enqueue(mutation)) {
      const label = t('common:actions.undo');
      showToast({ message, action: inverse && { label, onPress: () => void enqueue(inverse) } });
    }
  }

  return {
    addFollowUp: (remindAt: string) => enqueue(buildCreateFollowUpMutation(task, remindAt)),
    rescheduleFollowUp: (followUp: FollowUp, remindAt: string) =>
      enqueue(buildUpdateFollowUpMutation(task, followUp, { remindAt, done: false })),
    completeFollowUp: (followUp: FollowUp) =>
      enqueueWithUndo(
        t('followUp.completed'),
        buildUpdateFollowUpMutation(task, followUp, { done: true }),
        buildUpdateFollowUpMutation(task, followUp, { done: false }),
      ),
    deleteFollowUp: (followUp: FollowUp) =>
      enqueueWithUndo(
        t('followUp.deleted'),
        buildDeleteFollowUpMutation(task, followUp),
        followUp.done ? undefined : buildCreateFollowUpMutation(task, followUp.remindAt),
      ),
  };
}
