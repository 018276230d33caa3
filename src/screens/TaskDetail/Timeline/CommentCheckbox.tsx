import { Checkbox } from '../../../components/Checkbox/Checkbox';
import { canCheckComment } from '../../../domain/permissions/taskPermissions';
import type { Comment } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useFirstLineOffset } from '../../../hooks/useFirstLineOffset';
import { useRecord } from '../../../hooks/useRecord';
import { buildUpdateCommentMutation } from '../../../redux/mutations/comments';
import { selectUserId } from '../../../redux/selectors/session';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import type { ColorName } from '../../../theme';
import { CHECKBOX_SIZE } from './Timeline.styles';

export function CommentCheckbox({ comment, color }: { comment: Comment; color: ColorName }) {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const marginTop = useFirstLineOffset('body');
  const task = useRecord('task', comment.taskId);
  if (!task) {
    return null;
  }
  return (
    <Checkbox
      label={comment.body}
      shape="square"
      size={CHECKBOX_SIZE}
      borderColor={color}
      isChecked={comment.checked}
      isDisabled={!canCheckComment(task, comment, userId)}
      onChange={(checked) =>
        dispatch(enqueueMutations([buildUpdateCommentMutation(task, comment, { checked })]))
      }
      style={{ marginTop }}
    />
  );
}
