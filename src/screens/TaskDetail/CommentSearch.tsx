import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { SearchField } from '../../components/SearchField/SearchField';
import { Text } from '../../components/Text/Text';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { selectTimelineMatches } from '../../redux/selectors/timeline';
import { styles } from './TaskDetailScreen.styles';
import { TimelineList } from './Timeline/TimelineList';

interface CommentSearchProps {
  task: Task;
  /** Called after `onClose`. */
  onSelect: (commentId: string) => void;
  onClose: () => void;
}

export function CommentSearch({ task, onSelect, onClose }: CommentSearchProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const [query, setQuery] = useState('');
  const items = useAppSelector((state) => selectTimelineMatches(state, task.id, query));
  const matchCount = items.filter(({ type }) => type === 'comment').length;
  useBackButton(useIsFocused() ? onClose : undefined);

  const selectComment = useCallback(
    ({ id }: { id: string }) => {
      onClose();
      onSelect(id);
    },
    [onClose, onSelect],
  );

  return (
    <>
      <View style={styles.searchBar}>
        <IconButton icon="chevron-left" label={t('common:actions.back')} onPress={onClose} />
        <SearchField
          autoFocus
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
          style={styles.searchField}
        />
      </View>
      {matchCount > 0 ? (
        <>
          <Text aria-live="polite" variant="label" color="textMuted" style={styles.matchCount}>
            {t('search.matchCount', { count: matchCount })}
          </Text>
          <TimelineList
            // Remounting starts the results of each query at the newest one.
            key={query}
            items={items}
            commentActionLabel={t('search.showComment')}
            onPressItem={selectComment}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.centered} keyboardShouldPersistTaps="handled">
          <EmptyState icon="search" message={t('search.empty')} />
        </ScrollView>
      )}
    </>
  );
}
