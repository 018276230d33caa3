import { Card } from '../../components/Card/Card';
import { buildExcerpt } from '../../domain/search/buildExcerpt';
import { useRecord } from '../../hooks/useRecord';
import { CommentOption } from './CommentOption';
import { styles } from './NewReport.styles';
import type { SourceSelection } from './useSourceSelection';

interface CommentResultProps {
  commentId: string;
  query: string;
  selection: SourceSelection;
}

/** A comment among search results. */
export function CommentResult({ commentId, query, selection }: CommentResultProps) {
  const comment = useRecord('comment', commentId);
  const task = useRecord('task', comment?.taskId);
  if (!comment) {
    return null;
  }
  const { before, match, after } = buildExcerpt(comment.body, query);
  return (
    <Card isSelected={selection.selectedIds.includes(commentId)} style={styles.card}>
      <CommentOption
        comment={comment}
        text={before + match + after}
        taskTitle={task?.title}
        selection={selection}
      />
    </Card>
  );
}
