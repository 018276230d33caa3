import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { HeroCard } from '../../../components/HeroCard/HeroCard';
import { getDelegateName } from '../../../domain/conversation/participants';
import type { Task } from '../../../domain/records';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import { styles } from './TaskSummary.styles';

/** Offers the step that the task's status asks of the user's role, if there is one. */
export function StatusPanel({ task, onReject }: { task: Task; onReject: () => void }) {
  const { t } = useTranslation(['conversation', 'common']);
  const actions = useTaskActions();
  const isPermitted = useTaskPermissions(task);

  if (task.status === 'open' && isPermitted('suggestCompletion')) {
    return (
      <Button
        size="medium"
        icon="circle-check"
        label={t('suggestion.suggest')}
        onPress={() => actions.suggestCompletion(task)}
      />
    );
  }
  if (task.status === 'suggested' && isPermitted('decideSuggestion')) {
    return (
      <HeroCard title={t('suggestion.title', { name: getDelegateName(task) })} style={styles.card}>
        <View style={styles.decisionButtons}>
          <Button
            size="medium"
            variant="surface"
            label={t('suggestion.reject')}
            onPress={onReject}
            style={styles.flexible}
          />
          <Button
            size="medium"
            label={t('suggestion.accept')}
            onPress={() => actions.completeTask(task)}
            style={styles.flexible}
          />
        </View>
      </HeroCard>
    );
  }
  if (task.status === 'suggested') {
    const withdrawal = {
      label: t('suggestion.withdraw'),
      onPress: () => actions.withdrawSuggestion(task),
    };
    return (
      <Banner
        tone="info"
        icon="hourglass"
        message={t('suggestion.waiting', { name: task.creatorName })}
        action={isPermitted('suggestCompletion') ? withdrawal : undefined}
      />
    );
  }
  if (task.status === 'archived' && isPermitted('editDetails')) {
    return (
      <Banner
        tone="neutral"
        icon="archive"
        message={t('status.archivedMessage')}
        action={{ label: t('common:actions.restore'), onPress: () => actions.restoreTask(task) }}
      />
    );
  }
  return null;
}
