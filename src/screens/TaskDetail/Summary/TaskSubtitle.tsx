import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text/Text';
import type { Task } from '../../../domain/records';
import { useRecord } from '../../../hooks/useRecord';
import { useParticipants } from '../useParticipants';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import { styles } from './TaskSummary.styles';

/** Names the goal, or for a member the creator, and then the members. */
export function TaskSubtitle({ task }: { task: Task }) {
  const { t } = useTranslation('conversation');
  const goal = useRecord('goal', task.goalId);
  const isPermitted = useTaskPermissions(task);
  const { participants, formatNames } = useParticipants(task);
  const creator = participants.find(({ role }) => role === 'creator');
  const delegate = participants.find(({ role }) => role === 'delegate');
  const readers = participants.filter(({ role }) => role === 'reader');

  const goalText = goal ? t('people.goal', { title: goal.title }) : t('people.noGoal');
  const phrases = [
    creator ? t('people.creator', { name: creator.name }) : goalText,
    isPermitted('suggestCompletion') && t('people.ownDelegation'),
    !isPermitted('reportProgress') && t('people.viewOnly'),
    delegate && t('people.delegate', { name: delegate.name }),
    readers.length > 0 &&
      t('people.readers', { names: formatNames(readers), count: readers.length }),
  ];
  return (
    <Text
      variant="bodySmall"
      color="textMuted"
      numberOfLines={3}
      maxFontSizeMultiplier={1.4}
      style={styles.flexible}
    >
      {phrases.filter(Boolean).join(' · ')}
    </Text>
  );
}
