import { useCallback, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SyncedEmptyState } from '../../../components/Sync/SyncedEmptyState';
import type { Task } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectTimeline } from '../../../redux/selectors/timeline';
import { CommentSheets } from '../sheets/CommentSheets';
import { FollowUpSheets } from '../sheets/FollowUpSheets';
import { styles } from '../TaskDetailScreen.styles';
import { TimelineList, type TimelineListRef, type TimelineTarget } from './TimelineList';

interface TimelineProps {
  task: Task;
  highlightedCommentId: string | undefined;
  listRef: Ref<TimelineListRef>;
}

/** A task's comments and follow-ups, each of which opens its menu. */
export function Timeline({ task, highlightedCommentId, listRef }: TimelineProps) {
  const { t } = useTranslation('conversation');
  const items = useAppSelector((state) => selectTimeline(state, task.id));
  // Every press remounts the sheets through `pressCount`, which opens the menu again.
  const [selection, setSelection] = useState<{ item: TimelineTarget; pressCount: number }>();
  const selectItem = useCallback(
    (item: TimelineTarget) =>
      setSelection((previous) => ({ item, pressCount: (previous?.pressCount ?? 0) + 1 })),
    [],
  );

  return (
    <>
      {items.length > 0 ? (
        <TimelineList
          ref={listRef}
          items={items}
          highlightedCommentId={highlightedCommentId}
          commentActionLabel={t('comment.options')}
          onPressItem={selectItem}
        />
      ) : (
        <ScrollView
          style={styles.emptyTimeline}
          contentContainerStyle={styles.centered}
          keyboardDismissMode="on-drag"
        >
          <SyncedEmptyState
            icon="messages-square"
            message={t(task.members.length > 0 ? 'empty.shared' : 'empty.private')}
          />
        </ScrollView>
      )}
      {selection?.item.type === 'comment' && (
        <CommentSheets key={selection.pressCount} task={task} commentId={selection.item.id} />
      )}
      {selection?.item.type === 'followUp' && (
        <FollowUpSheets key={selection.pressCount} task={task} followUpId={selection.item.id} />
      )}
    </>
  );
}
