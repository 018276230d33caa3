import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Plant } from '../../components/Plant/Plant';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectRecords } from '../../redux/selectors/records';
import { selectHasPulled, selectIsFirstSync } from '../../redux/selectors/sync';
import { sheetOpened } from '../../redux/slices/shellSlice';
import type { RootState } from '../../redux/store';
import { useStyles } from '../../theme';
import { createStyles } from './Garden.styles';

const ACTION_ICONS = { firstRun: 'plus', unclarified: 'inbox', noGoals: 'plus' } as const;

function selectEmptyReason(state: RootState): keyof typeof ACTION_ICONS {
  const inboxItems = selectRecords(state, 'inboxItem');
  if (inboxItems.some(({ clarificationId, snoozed }) => clarificationId === null && !snoozed)) {
    return 'unclarified';
  }
  const hasNoRecords = inboxItems.length === 0 && selectRecords(state, 'goal').length === 0;
  return hasNoRecords && selectHasPulled(state) ? 'firstRun' : 'noGoals';
}

/** The Garden without goals. It leads to the user's next step: capture, then clarify. */
export function GardenEmptyState({ onNewGoal }: { onNewGoal: () => void }) {
  const { t } = useTranslation('garden');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowWindow();
  const isFirstSync = useAppSelector(selectIsFirstSync);
  const reason = useAppSelector(selectEmptyReason);

  function openNextStep() {
    if (reason === 'unclarified') {
      navigation.navigate('Tabs', { screen: 'Inbox' });
    } else {
      dispatch(sheetOpened('capture'));
    }
  }

  return (
    <View style={styles.empty}>
      <SyncedEmptyState
        artwork={
          <Plant
            species="sunflower"
            stage={2}
            size={150}
            isAnimated={isFocused}
            style={styles.emptyPlant}
          />
        }
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
        action={{
          label: t(`empty.${reason}.action`),
          icon: ACTION_ICONS[reason],
          size: 'large',
          onPress: openNextStep,
        }}
        style={[styles.emptyState, isNarrow && styles.narrowEmptyState]}
      />
      {!isFirstSync && (
        <Button label={t('form.newTitle')} icon="sprout" variant="text" onPress={onNewGoal} />
      )}
    </View>
  );
}
