import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow/ListRow';
import type { ReportSource } from '../../domain/records';
import { useRecord } from '../../hooks/useRecord';

interface SourceRowProps {
  source: ReportSource;
  onOpen: (source: ReportSource) => void;
}

/** Shows the report's copy of a source, and opens the original while it exists. */
export function SourceRow({ source, onOpen }: SourceRowProps) {
  const { t } = useTranslation('reports');
  const { comment, taskTitle } = source;
  const isAvailable = useRecord(comment ? 'comment' : 'task', source.id) !== undefined;
  const details = [
    ...(comment ? [comment.authorName, taskTitle] : []),
    !isAvailable && t('report.sourceUnavailable'),
  ];
  return (
    <ListRow
      icon={comment ? 'message-circle' : 'list-checks'}
      tone={comment ? 'info' : 'tint'}
      title={comment?.excerpt ?? taskTitle}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
      onPress={isAvailable ? () => onOpen(source) : undefined}
    />
  );
}
