import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { GoalPlant } from '../../components/GoalPlant/GoalPlant';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { Goal } from '../../domain/records';
import { useGoalActions } from '../../hooks/useGoalActions';
import { useGoalSummary } from '../../hooks/useGoalSummary';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useFormatters } from '../../i18n';
import { styles } from './ArchivedGoals.styles';

export const ArchivedGoalRow = memo(function ArchivedGoalRow({ goal }: { goal: Goal }) {
  const { t } = useTranslation(['garden', 'common']);
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const summary = useGoalSummary(goal);
  const { restoreGoal } = useGoalActions();
  const restoreLabel = t('archived.restoreNamed', { title: goal.title });
  return (
    <Card style={styles.row}>
      <ListRow
        title={goal.title}
        subtitle={t('archived.summary', {
          count: summary.doneCount,
          date: formatShortDate(toCalendarDate(goal.lastActivityAt)),
        })}
        startAccessory={!isNarrow && <GoalPlant goal={goal} size={64} style={styles.plant} />}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        control={
          isLargeText ? (
            <IconButton
              icon="archive-restore"
              variant="tint"
              label={restoreLabel}
              onPress={() => void restoreGoal(goal)}
            />
          ) : (
            <Button
              label={t('common:actions.restore')}
              accessibilityLabel={restoreLabel}
              variant="tint"
              size="small"
              onPress={() => void restoreGoal(goal)}
            />
          )
        }
      />
    </Card>
  );
});
