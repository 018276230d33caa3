import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import type { SourceGroup } from '../../domain/reports/sourceSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSourceGroups } from '../../redux/selectors/reports';
import { selectSearchResults } from '../../redux/selectors/search';
import { CommentResult } from './CommentResult';
import { GroupHeader } from './GroupHeader';
import { styles } from './NewReport.styles';
import { TaskOption } from './TaskOption';
import type { SourceSelection } from './useSourceSelection';

type ListItem =
  { type: 'group'; id: string; group: SourceGroup } | { type: 'task' | 'comment'; id: string };

/** Lists the open tasks by goal or, for a `query`, the matching tasks and comments in any state. */
export function SourceList({ query, selection }: { query: string; selection: SourceSelection }) {
  const { t } = useTranslation('reports');
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const groups = useAppSelector(selectSourceGroups);
  const results = useAppSelector((state) => selectSearchResults(state, query));
  const isSearching = query.trim() !== '';

  const items = useMemo((): ListItem[] => {
    if (isSearching) {
      return [
        ...results.tasks.map(({ id }): ListItem => ({ type: 'task', id })),
        ...results.comments.map(({ id }): ListItem => ({ type: 'comment', id })),
      ];
    }
    return groups.flatMap((group): ListItem[] => [
      { type: 'group', id: group.id, group },
      ...group.taskIds.map((id): ListItem => ({ type: 'task', id })),
    ]);
  }, [groups, isSearching, results]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'group':
        return <GroupHeader group={item.group} selection={selection} />;
      case 'task':
        return <TaskOption taskId={item.id} selection={selection} />;
      case 'comment':
        return <CommentResult commentId={item.id} query={query} selection={selection} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <SyncedEmptyState
          icon={isSearching ? 'search' : undefined}
          message={t(isSearching ? 'picker.noResults' : 'picker.noTasks')}
          style={styles.emptyState}
        />
      }
    />
  );
}
