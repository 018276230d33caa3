import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Plant } from '../../components/Plant/Plant';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Screen } from '../../components/Screen/Screen';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/routes';
import { selectGoalsToReview } from '../../redux/selectors/goals';
import { selectRecord } from '../../redux/selectors/records';
import { styles } from './GoalReview.styles';
import { ReviewStep } from './ReviewStep';

export function GoalReviewScreen({ navigation }: RootScreenProps<'GoalReview'>) {
  const { t } = useTranslation(['garden', 'common']);
  const store = useAppStore();
  const today = useToday();
  // The steps are fixed on opening, so a resolved goal stays until the user advances.
  const [goalIds] = useState(() =>
    selectGoalsToReview(store.getState(), today).map(({ id }) => id),
  );
  const [startIndex, setStartIndex] = useState(0);
  // Archiving a goal advances to the next one, and its Undo returns.
  const index = useAppSelector((state) =>
    goalIds.findIndex(
      (id, goalIndex) =>
        goalIndex >= startIndex && selectRecord(state, 'goal', id)?.archived === false,
    ),
  );
  const goal = useRecord('goal', goalIds[index]);
  const closeReview = () => navigation.goBack();
  const advanceStep = () => setStartIndex(index + 1);

  if (!goal) {
    return (
      <Screen>
        <NavigationHeader onClose={closeReview} />
        <ScrollView contentContainerStyle={styles.done}>
          <EmptyState
            artwork={
              <Plant species="tulip" stage={4} size={132} isAnimated style={styles.donePlant} />
            }
            title={t('review.doneTitle')}
            message={t('review.done')}
            action={{ label: t('backToGarden'), onPress: closeReview }}
          />
        </ScrollView>
      </Screen>
    );
  }

  const stepLabel = t('review.step', { step: index + 1, stepCount: goalIds.length });
  return (
    <Screen avoidsKeyboard>
      <NavigationHeader
        title={stepLabel}
        onClose={closeReview}
        actions={
          <Button label={t('review.skip')} variant="text" size="medium" onPress={advanceStep} />
        }
      />
      <ProgressBar progress={(index + 1) / goalIds.length} style={styles.progress} />
      <ReviewStep key={goal.id} goal={goal} onAdvance={advanceStep} />
    </Screen>
  );
}
