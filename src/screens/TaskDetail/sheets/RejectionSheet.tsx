import { useTranslation } from 'react-i18next';
import type { SheetStateProps } from '../../../components/Sheet/Sheet';
import { TEXT_LIMITS } from '../../../domain/limits';
import type { Task } from '../../../domain/records';
import { useAppStore } from '../../../hooks/useAppStore';
import { buildComment, buildCreateCommentMutation } from '../../../redux/mutations/comments';
import { buildDecideSuggestionMutation } from '../../../redux/mutations/suggestions';
import { selectPendingSuggestion } from '../../../redux/selectors/suggestions';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import { AudienceNote } from './AudienceNote';
import { TaskTextSheet } from './TaskTextSheet';

/** Rejects the pending suggestion, with an optional shared comment. */
export function RejectionSheet({ task, ...sheetProps }: { task: Task } & SheetStateProps) {
  const { t } = useTranslation('conversation');
  const store = useAppStore();

  async function rejectSuggestion(body: string) {
    const state = store.getState();
    const suggestion = selectPendingSuggestion(state, task.id);
    const comment = body
      ? buildComment(state, { taskId: task.id, body, visibility: 'shared' })
      : undefined;
    // The delegate may have withdrawn while the sheet was open. The comment is still posted.
    const mutation = suggestion
      ? buildDecideSuggestionMutation(task, suggestion, 'rejected', comment)
      : comment && buildCreateCommentMutation(task, comment);
    return !mutation || store.dispatch(enqueueMutations([mutation]));
  }

  return (
    <TaskTextSheet
      {...sheetProps}
      taskId={task.id}
      title={t('suggestion.rejectTitle')}
      label={t('suggestion.rejectLabel')}
      limit={TEXT_LIMITS.commentBody}
      isMultiline
      isOptional
      submitLabel={t('suggestion.rejectConfirm')}
      onSubmit={rejectSuggestion}
    >
      <AudienceNote task={task} visibility="shared" />
    </TaskTextSheet>
  );
}
