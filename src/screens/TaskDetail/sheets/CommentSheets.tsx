import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { TEXT_LIMITS } from '../../../domain/limits';
import { canEditComment } from '../../../domain/permissions/taskPermissions';
import type { Task } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useCopyText } from '../../../hooks/useCopyText';
import { useRecord } from '../../../hooks/useRecord';
import {
  buildDeleteCommentMutation,
  buildUpdateCommentMutation,
  type CommentChanges,
} from '../../../redux/mutations/comments';
import { selectUserId } from '../../../redux/selectors/session';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import { useSheets } from '../../../hooks/useSheets';
import { AudienceNote } from './AudienceNote';
import { TaskTextSheet } from './TaskTextSheet';

/** A comment's menu, which opens on mounting, and the sheets that it leads to. */
export function CommentSheets({ task, commentId }: { task: Task; commentId: string }) {
  const { t } = useTranslation(['conversation', 'common']);
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const userId = useAppSelector(selectUserId);
  const comment = useRecord('comment', commentId);
  const { openSheet, getSheetProps } = useSheets<'menu' | 'edit' | 'delete'>('menu');
  if (!comment) {
    return null;
  }

  const updateComment = (changes: CommentChanges) =>
    dispatch(enqueueMutations([buildUpdateCommentMutation(task, comment, changes)]));
  const authorActions: SheetAction[] = [
    { icon: 'pencil', label: t('common:actions.edit'), onPress: () => openSheet('edit') },
    {
      icon: 'square-check',
      label: t(comment.actionable ? 'comment.removeCheckbox' : 'comment.addCheckbox'),
      onPress: () => updateComment({ actionable: !comment.actionable }),
    },
    {
      icon: 'trash-2',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => openSheet('delete'),
    },
  ];
  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={t('comment.options')}
        actions={[
          { icon: 'copy', label: t('common:actions.copy'), onPress: () => copyText(comment.body) },
          ...(canEditComment(comment, userId) ? authorActions : []),
        ]}
      />
      <TaskTextSheet
        {...getSheetProps('edit')}
        taskId={task.id}
        title={t('comment.editTitle')}
        label={t('comment.bodyLabel')}
        initialText={comment.body}
        limit={TEXT_LIMITS.commentBody}
        isMultiline
        submitLabel={t('common:actions.save')}
        onSubmit={async (body) => body === comment.body || updateComment({ body })}
      >
        <AudienceNote task={task} visibility={comment.visibility} />
      </TaskTextSheet>
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('comment.deleteTitle')}
        message={t(`comment.deleteMessages.${comment.visibility}`)}
        confirmLabel={t('comment.deleteConfirm')}
        isDestructive
        onConfirm={() => dispatch(enqueueMutations([buildDeleteCommentMutation(task, comment)]))}
      />
    </>
  );
}
