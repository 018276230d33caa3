import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { GoalHero, type GoalHeroProps } from '../../components/GoalHero/GoalHero';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import type { TaskGroups } from '../../domain/tasks/groupTasks';
import { styles } from './GoalDetail.styles';

interface GoalListHeaderProps extends GoalHeroProps {
  groups: TaskGroups;
  onArchiveFinished: () => void;
}

export function GoalListHeader({ isAnimated, ...props }: GoalListHeaderProps) {
  return (
    <View style={styles.header}>
      <GoalHero goal={props.goal} isAnimated={isAnimated} />
      <ListIntroduction {...props} />
    </View>
  );
}

function ListIntroduction({
  goal,
  groups,
  onArchiveFinished,
}: Omit<GoalListHeaderProps, 'isAnimated'>) {
  const { t } = useTranslation('garden');
  if (goal.archived) {
    return <Banner tone="neutral" icon="archive" message={t('detail.isArchived')} />;
  }
  if (groups.open.length > 0) {
    return <SectionHeader title={t('detail.tasks')} style={styles.tasksHeading} />;
  }
  if (groups.done.length === 0) {
    return (
      <SyncedEmptyState
        icon="list-checks"
        title={t('detail.emptyTitle')}
        message={t('detail.empty')}
      />
    );
  }
  return (
    <Card style={styles.finishedCard}>
      <ListRow
        icon="party-popper"
        title={t('review.prompts.finished.title')}
        subtitle={t('review.prompts.finished.message')}
      />
      <Button
        label={t('archive.action')}
        icon="archive"
        variant="tint"
        size="medium"
        onPress={onArchiveFinished}
      />
    </Card>
  );
}
