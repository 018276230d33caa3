import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { GoalPlant } from '../../components/GoalPlant/GoalPlant';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';
import { UserText } from '../../components/UserText/UserText';
import type { Goal } from '../../domain/records';
import { useGoalLabels } from '../../hooks/useGoalLabels';
import { useGoalSummary } from '../../hooks/useGoalSummary';
import { useStyles } from '../../theme';
import { createStyles } from './Garden.styles';

interface GoalCardProps {
  goal: Goal;
  isAnimated: boolean;
}

export const GoalCard = memo(function GoalCard({ goal, isAnimated }: GoalCardProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const summary = useGoalSummary(goal);
  const { progressLabel, wiltLabel } = useGoalLabels(summary);
  const isWilted = wiltLabel !== null;
  return (
    <Card
      aria-label={[goal.title, progressLabel, wiltLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.card}
    >
      <View style={[styles.plantArea, isWilted && styles.wiltedPlantArea]}>
        <GoalPlant goal={goal} size={126} isAnimated={isAnimated} />
      </View>
      <View style={styles.cardDetails}>
        <UserText variant="row" weight="semiBold" numberOfLines={3} style={styles.cardTitle}>
          {goal.title}
        </UserText>
        <ProgressBar key={goal.id} progress={summary.progress} />
        <Text
          variant="caption"
          weight={isWilted ? 'medium' : undefined}
          color={isWilted ? 'warning' : 'textMuted'}
        >
          {wiltLabel ?? progressLabel}
        </Text>
      </View>
    </Card>
  );
});
