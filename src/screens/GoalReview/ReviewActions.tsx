import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArchiveGoalSheet } from '../../components/ArchiveGoalSheet/ArchiveGoalSheet';
import { Button } from '../../components/Button/Button';
import { AddTaskField } from '../../components/Capture/AddTaskField';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import type { ReviewReason } from '../../domain/garden/reviewReason';
import type { Goal } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useGoalActions } from '../../hooks/useGoalActions';
import { buildGoalCheckInMutation } from '../../redux/mutations/goals';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { styles } from './GoalReview.styles';

interface ReviewActionsProps {
  goal: Goal;
  /** Null once the goal is resolved. */
  reason: ReviewReason | null;
  onAdvance: () => void;
}

export function ReviewActions({ goal, reason, onAdvance }: ReviewActionsProps) {
  const { t } = useTranslation(['garden', 'common']);
  const dispatch = useAppDispatch();
  const { archiveGoal } = useGoalActions();
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);
  const isFinished = reason === 'finished';

  async function createCheckIn() {
    const isStored = await dispatch(enqueueMutations([buildGoalCheckInMutation(goal)]));
    // An idle goal stays on screen, where its plant recovers.
    if (isStored && reason !== 'idle') {
      onAdvance();
    }
  }

  return (
    <ScreenFooter>
      <AddTaskField goalId={goal.id} />
      {reason === null ? (
        <Button label={t('common:actions.continue')} endIcon="arrow-right" onPress={onAdvance} />
      ) : (
        <View style={styles.buttons}>
          <Button
            label={t('common:actions.archive')}
            icon="archive"
            variant={isFinished ? 'primary' : 'secondary'}
            onPress={() => (isFinished ? void archiveGoal(goal) : setIsArchiveSheetOpen(true))}
            style={styles.button}
          />
          <Button
            label={t('review.stillOnIt')}
            icon="droplets"
            variant={reason === 'idle' ? 'primary' : 'tint'}
            onPress={() => void createCheckIn()}
            style={styles.button}
          />
        </View>
      )}
      <ArchiveGoalSheet
        isOpen={isArchiveSheetOpen}
        goal={goal}
        onClose={() => setIsArchiveSheetOpen(false)}
      />
    </ScreenFooter>
  );
}
