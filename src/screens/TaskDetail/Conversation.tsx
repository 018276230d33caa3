import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FollowUpPrompt } from '../../components/FollowUpPrompt/FollowUpPrompt';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { SharingButtons } from '../../components/Sharing/SharingButtons';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSheets } from '../../hooks/useSheets';
import { selectTaskComments } from '../../redux/selectors/comments';
import { CommentSearch } from './CommentSearch';
import { Composer } from './Composer/Composer';
import { TaskSheets, type TaskSheetName } from './sheets/TaskSheets';
import { TaskSummary } from './Summary/TaskSummary';
import { Timeline } from './Timeline/Timeline';
import { useScrollToSentComment } from './useScrollToSentComment';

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
  const { listRef, scrollToSentComment } = useScrollToSentComment();
  const hasComments = useAppSelector((state) => selectTaskComments(state, task.id).length > 0);
  const [isSearching, setIsSearching] = useState(false);
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  // On a small phone the keyboard leaves room for the timeline or the summary, not for both.
  const isSummaryCollapsed = useKeyboardState(({ isVisible }) => isVisible) && isComposerFocused;

  function openSearch() {
    // The composer unmounts without a blur event.
    setIsComposerFocused(false);
    setIsSearching(true);
  }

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
              {hasComments && (
                <IconButton icon="search" label={t('search.label')} onPress={openSearch} />
              )}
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
      {!isSummaryCollapsed && <TaskSummary task={task} onOpenSheet={sheets.openSheet} />}
      <Timeline task={task} highlightedCommentId={highlightedCommentId} listRef={listRef} />
      <FollowUpPrompt taskId={task.id} />
      <Composer task={task} onFocusChange={setIsComposerFocused} onSent={scrollToSentComment} />
      <TaskSheets task={task} sheets={sheets} />
    </>
  );
}
