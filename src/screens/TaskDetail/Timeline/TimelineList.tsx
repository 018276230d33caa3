import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { Text } from '../../../components/Text/Text';
import type { TimelineItem } from '../../../domain/conversation/timeline';
import { useFormatters } from '../../../i18n/useFormatters';
import { useStyles } from '../../../theme';
import { BottomAnchoredList } from './BottomAnchoredList';
import { CommentRow } from './CommentRow';
import { FollowUpRow } from './FollowUpRow';
import { createStyles } from './Timeline.styles';

export type TimelineListRef = FlashListRef<TimelineItem>;

export interface TimelineTarget {
  type: 'comment' | 'followUp';
  id: string;
}

interface TimelineListProps {
  ref?: Ref<TimelineListRef>;
  items: TimelineItem[];
  /** The list opens at this comment, or without it at the newest item. */
  highlightedCommentId?: string;
  /** Tells a screen reader what pressing a comment does. */
  commentActionLabel: string;
  /** Must be stable, or every row renders again. */
  onPressItem: (target: TimelineTarget) => void;
}

/** Leaves the end of the previous item visible above a highlighted comment. */
const HIGHLIGHT_SCROLL_OPTIONS = { viewOffset: -48 };

export function TimelineList({
  ref,
  items,
  highlightedCommentId,
  commentActionLabel,
  onPressItem,
}: TimelineListProps) {
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();
  const highlightedIndex = items.findIndex(({ id }) => id === highlightedCommentId);
  const hasHighlight = highlightedIndex !== -1;
  const pressComment = useCallback(
    (id: string) => onPressItem({ type: 'comment', id }),
    [onPressItem],
  );

  function renderItem({ item }: { item: TimelineItem }) {
    switch (item.type) {
      case 'day':
        return (
          <Text variant="caption" color="textMuted" align="center" style={styles.day}>
            {formatDate(item.id)}
          </Text>
        );
      case 'comment':
        return (
          <CommentRow
            commentId={item.id}
            isGroupStart={item.isGroupStart}
            isHighlighted={item.id === highlightedCommentId}
            actionLabel={commentActionLabel}
            onPress={pressComment}
          />
        );
      case 'followUp':
        return <FollowUpRow followUpId={item.id} onPress={() => onPressItem(item)} />;
    }
  }

  return (
    <BottomAnchoredList
      // Remounting applies `initialScrollIndex` again, also when a pull brings the comment later.
      key={hasHighlight ? highlightedCommentId : undefined}
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      initialScrollIndex={hasHighlight ? highlightedIndex : items.length - 1}
      initialScrollIndexParams={hasHighlight ? HIGHLIGHT_SCROLL_OPTIONS : undefined}
      isInitiallyAtEnd={!hasHighlight}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}
