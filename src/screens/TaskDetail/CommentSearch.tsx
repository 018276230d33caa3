import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SearchHeader } from '../../components/SearchHeader/SearchHeader';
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
  const { t } = useTranslation('conversation');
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
      <SearchHeader
        label={t('search.label')}
        query={query}
        onQueryChange={setQuery}
        onBack={onClose}
      />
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
