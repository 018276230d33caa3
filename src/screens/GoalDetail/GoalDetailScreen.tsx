import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet/ActionSheet';
import { ArchiveGoalSheet } from '../../components/ArchiveGoalSheet/ArchiveGoalSheet';
import { Button } from '../../components/Button/Button';
import { AddTaskField } from '../../components/Capture/AddTaskField';
import { GoalFormSheet } from '../../components/GoalFormSheet/GoalFormSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import { SyncBanner } from '../../components/Sync/SyncBanner';
import { SyncedEmptyState } from '../../components/Sync/SyncedEmptyState';
import type { Goal } from '../../domain/records';
import { useGoalActions } from '../../hooks/useGoalActions';
import { useRecord } from '../../hooks/useRecord';
import { useSheets } from '../../hooks/useSheets';
import type { RootScreenProps } from '../../navigation/routes';
import { styles } from './GoalDetail.styles';
import { GoalTaskList } from './GoalTaskList';

export function GoalDetailScreen({ route, navigation }: RootScreenProps<'GoalDetail'>) {
  const goal = useRecord('goal', route.params.goalId);
  const goBack = () => navigation.goBack();
  return goal ? (
    <GoalDetail key={goal.id} goal={goal} onBack={goBack} />
  ) : (
    <MissingGoal onBack={goBack} />
  );
}

function GoalDetail({ goal, onBack }: { goal: Goal; onBack: () => void }) {
  const { t } = useTranslation(['garden', 'common']);
  const { archiveGoal, restoreGoal } = useGoalActions();
  const { openSheet, getSheetProps } = useSheets<'menu' | 'edit' | 'archive'>();
  const menuActions: SheetAction[] = [
    { label: t('form.editTitle'), icon: 'pencil', onPress: () => openSheet('edit') },
    { label: t('archive.action'), icon: 'archive', onPress: () => openSheet('archive') },
  ];

  async function archiveFinishedGoal() {
    if (await archiveGoal(goal)) {
      onBack();
    }
  }

  return (
    <Screen avoidsKeyboard>
      <NavigationHeader
        onBack={onBack}
        actions={
          !goal.archived && (
            <IconButton
              icon="ellipsis"
              label={t('common:actions.more')}
              onPress={() => openSheet('menu')}
            />
          )
        }
      />
      <SyncBanner />
      <GoalTaskList goal={goal} onArchiveFinished={() => void archiveFinishedGoal()} />
      <ScreenFooter>
        {goal.archived ? (
          <Button
            label={t('detail.restore')}
            icon="archive-restore"
            onPress={() => void restoreGoal(goal)}
          />
        ) : (
          <AddTaskField goalId={goal.id} />
        )}
      </ScreenFooter>
      <ActionSheet {...getSheetProps('menu')} title={goal.title} actions={menuActions} />
      <GoalFormSheet {...getSheetProps('edit')} goal={goal} />
      <ArchiveGoalSheet {...getSheetProps('archive')} goal={goal} onArchived={onBack} />
    </Screen>
  );
}

function MissingGoal({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation('garden');
  return (
    <Screen>
      <NavigationHeader onBack={onBack} />
      <SyncBanner />
      <ScrollView contentContainerStyle={styles.missing}>
        <SyncedEmptyState
          icon="sprout"
          message={t('detail.missing')}
          action={{ label: t('backToGarden'), onPress: onBack }}
        />
      </ScrollView>
    </Screen>
  );
}
