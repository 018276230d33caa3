import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { GoalPickerSheet } from '../../components/GoalPicker/GoalPickerSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { SnoozeSheet } from '../../components/SnoozeSheet/SnoozeSheet';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { summarizeCapture } from '../../domain/inbox/summarizeCapture';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProposedGoalId } from '../../redux/selectors/inbox';
import { selectRecord } from '../../redux/selectors/records';
import { useStyles } from '../../theme';
import { EditItemSheet } from './EditItemSheet';
import { createStyles } from './InboxScreen.styles';
import type { InboxActions, OpenSheet } from './useInboxActions';

interface InboxSheetsProps {
  openSheet: OpenSheet;
  actions: InboxActions;
}

export function InboxSheets({ openSheet: { name, itemIds }, actions }: InboxSheetsProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const { applyDecision, closeSheet, runRowAction } = actions;
  const items = useAppSelector(
    (state) => itemIds.flatMap((id) => selectRecord(state, 'inboxItem', id) ?? []),
    shallowEqual,
  );
  const item = items.length === 1 ? items[0] : undefined;
  const proposedGoalId = useAppSelector((state) => item && selectProposedGoalId(state, item));

  return (
    <>
      <GoalPickerSheet
        isOpen={name === 'goal'}
        onClose={closeSheet}
        title={
          item
            ? summarizeCapture(getItemCapture(item)).title
            : t('selection.count', { count: items.length })
        }
        headerAccessory={
          item && (
            <IconButton
              icon="pencil"
              variant="plain"
              label={t('actionLabels.edit')}
              onPress={() => runRowAction(item.id, 'edit')}
            />
          )
        }
        proposedGoalId={proposedGoalId}
        onSelect={(choice) => applyDecision(itemIds, { outcome: 'task', ...choice })}
      >
        {item && (
          <View style={styles.sheetButtons}>
            <Button
              size="medium"
              variant="secondary"
              icon="sprout"
              label={t('makeGoal')}
              onPress={() => {
                closeSheet();
                void applyDecision(itemIds, { outcome: 'goal' });
              }}
              style={styles.sheetButton}
            />
            <Button
              size="medium"
              variant="secondary"
              icon="sliders-horizontal"
              label={t('common:actions.more')}
              onPress={() => {
                closeSheet();
                actions.clearSelection();
                runRowAction(item.id, 'open');
              }}
              style={styles.sheetButton}
            />
          </View>
        )}
      </GoalPickerSheet>
      <SnoozeSheet
        isOpen={name === 'later'}
        onClose={closeSheet}
        items={items}
        onSelect={(ids, snoozedUntil) => applyDecision(ids, { outcome: 'snoozed', snoozedUntil })}
      />
      {item && name === 'edit' && <EditItemSheet item={item} onClose={closeSheet} />}
    </>
  );
}
