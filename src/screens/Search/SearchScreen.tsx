import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { SearchHeader } from '../../components/SearchHeader/SearchHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import type { Comment, Task } from '../../domain/records';
import type { SearchResults } from '../../domain/search/searchIndex';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectSearchResults } from '../../redux/selectors/search';
import { CommentHit } from './CommentHit';
import { styles } from './SearchScreen.styles';

/** A string is the header of that group of results. */
type ListItem = keyof SearchResults | Task | Comment;

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation('next');
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [query, setQuery] = useState('');
  const results = useAppSelector((state) => selectSearchResults(state, query));
  const items = useMemo(() => buildListItems(results), [results]);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') {
      const title = t(`search.${item}`, { total: results[item].length });
      return <SectionHeader title={title} style={styles.sectionHeader} />;
    }
    return 'body' in item ? (
      <CommentHit comment={item} query={query} />
    ) : (
      <TaskRow taskId={item.id} style={styles.row} />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <SearchHeader
        label={t('search.label')}
        query={query}
        onQueryChange={changeQuery}
        onBack={navigation.goBack}
      />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={getItemType}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={
          query.trim() === '' ? (
            <EmptyState icon="search" message={t('search.prompt')} />
          ) : (
            <SyncedEmptyState
              icon="search"
              title={t('search.noResults')}
              message={t('search.noResultsMessage')}
              action={{ label: t('search.startOver'), onPress: () => changeQuery('') }}
            />
          )
        }
      />
    </Screen>
  );
}

function buildListItems(results: SearchResults): ListItem[] {
  return (['tasks', 'comments'] as const).reduce<ListItem[]>(
    (items, group) => (results[group].length > 0 ? items.concat(group, results[group]) : items),
    [],
  );
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') {
    return 'header';
  }
  return 'body' in item ? 'comment' : 'task';
}
