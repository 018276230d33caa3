import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { SearchField } from '../../components/SearchField/SearchField';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { findNoteTargets } from '../../domain/clarify/findNoteTargets';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { selectRecords } from '../../redux/selectors/records';
import { useStyles } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';

interface NoteTargetListProps {
  onSelect: (task: Task) => void;
}

/** Chooses the task that the item becomes a private comment on. */
export function NoteTargetList({ onSelect }: NoteTargetListProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const allTasks = useAppSelector((state) => selectRecords(state, 'task'));
  const tasks = useMemo(() => findNoteTargets(allTasks, query), [allTasks, query]);
  return (
    <>
      {allTasks.length > 0 && (
        <>
          <SectionHeader title={t('clarify.noteLabel')} />
          <SearchField label={t('clarify.searchTasks')} value={query} onChangeText={setQuery} />
        </>
      )}
      {tasks.length > 0 ? (
        <Card style={styles.taskList}>
          {tasks.map((task) => (
            <NoteTargetRow key={task.id} task={task} onSelect={onSelect} />
          ))}
        </Card>
      ) : (
        <Text color="textMuted" align="center" style={styles.noTasks}>
          {t(query.trim() ? 'clarify.noMatchingTasks' : 'clarify.noTasks')}
        </Text>
      )}
    </>
  );
}

function NoteTargetRow({ task, onSelect }: NoteTargetListProps & { task: Task }) {
  const goal = useRecord('goal', task.goalId);
  return (
    <ListRow
      icon="sticky-note"
      title={task.title}
      subtitle={goal?.title}
      hasChevron={false}
      onPress={() => onSelect(task)}
    />
  );
}
