import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FollowUpPrompt } from '../../components/FollowUpPrompt/FollowUpPrompt';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { SharingButtons } from '../../components/Sharing/SharingButtons';
import { SharingStatus } from '../../components/Sharing/SharingStatus';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import type { Task } from '../../domain/records';
import { CommentSearch } from './CommentSearch';
import { Composer } from './Composer/Composer';
import { TaskSheets, type TaskSheetName } from './sheets/TaskSheets';
import { TaskSummary } from './Summary/TaskSummary';
import { Timeline } from './Timeline/Timeline';
import type { TimelineListRef } from './Timeline/TimelineList';
import { useSheets } from './useSheets';

interface ConversationProps {
  task: Task;
  highlightedCommentId: string | undefined;
  onHighlightComment: (commentId: string) => void;
  onBack: () => void;
}

export function Conversation({
  task,
  highlightedCommentId,
  onHighlightComment,
  onBack,
}: ConversationProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const sheets = useSheets<TaskSheetName>();
  const listRef = useRef<TimelineListRef>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  // On a small phone the keyboard leaves room for the timeline or the summary, not for both.
  const isSummaryCollapsed = useKeyboardState(({ isVisible }) => isVisible) && isComposerFocused;

  function openSearch() {
    // The composer unmounts without a blur event.
    setIsComposerFocused(false);
    setIsSearching(true);
  }

  const [sentCount, setSentCount] = useState(0);
  // Runs after the list has the new comment. Measuring rows would interrupt an animated scroll.
  useEffect(() => {
    if (sentCount > 0) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [sentCount]);

  if (isSearching) {
    return (
      <CommentSearch
        task={task}
        onSelect={onHighlightComment}
        onClose={() => setIsSearching(false)}
      />
    );
  }
  return (
    <>
      <NavigationHeader
        title={isSummaryCollapsed ? task.title : undefined}
        onBack={onBack}
        actions={
          !isSummaryCollapsed && (
            <>
              <IconButton icon="search" label={t('search.label')} onPress={openSearch} />
              <SharingButtons task={task} />
              <IconButton
                icon="ellipsis"
                label={t('common:actions.more')}
                onPress={() => sheets.openSheet('menu')}
              />
            </>
          )
        }
      />
      <SyncBanner />
      {!isSummaryCollapsed && <SharingStatus task={task} />}
      {!isSummaryCollapsed && <TaskSummary task={task} onOpenSheet={sheets.openSheet} />}
      <Timeline task={task} highlightedCommentId={highlightedCommentId} listRef={listRef} />
      <FollowUpPrompt taskId={task.id} />
      <Composer
        task={task}
        onFocusChange={setIsComposerFocused}
        onSent={() => setSentCount((count) => count + 1)}
      />
      <TaskSheets task={task} sheets={sheets} />
    </>
  );
}
