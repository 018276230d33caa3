import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet/ActionSheet';
import { DateTimePickerSheet } from '../../../components/DateTimePickerSheet/DateTimePickerSheet';
import type { Task } from '../../../domain/records';
import { isTaskOpen } from '../../../domain/tasks/taskStatus';
import { useCurrentTimestamp } from '../../../hooks/useCurrentTimestamp';
import { useFollowUpActions } from '../../../hooks/useFollowUpActions';
import { useRecord } from '../../../hooks/useRecord';
import { useSheets } from '../../../hooks/useSheets';

/** A follow-up's menu, which opens on mounting, and its time picker. */
export function FollowUpSheets({ task, followUpId }: { task: Task; followUpId: string }) {
  const { t } = useTranslation(['conversation', 'common']);
  const followUp = useRecord('followUp', followUpId);
  const { completeFollowUp, rescheduleFollowUp, deleteFollowUp } = useFollowUpActions();
  const { openSheet, getSheetProps } = useSheets<'menu' | 'time'>('menu');
  const timestamp = useCurrentTimestamp();
  if (!followUp) {
    return null;
  }

  const actions: (SheetAction | false)[] = [
    !followUp.done && {
      icon: 'check',
      label: t('followUp.complete'),
      onPress: () => completeFollowUp(task, followUp),
    },
    isTaskOpen(task) && {
      icon: 'alarm-clock',
      label: t('followUp.reschedule'),
      onPress: () => openSheet('time'),
    },
    {
      icon: 'trash-2',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => deleteFollowUp(task, followUp),
    },
  ];
  const isUpcoming = Date.parse(followUp.remindAt) > timestamp;
  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={t('followUp.title')}
        actions={actions.filter((action) => action !== false)}
      />
      <DateTimePickerSheet
        {...getSheetProps('time')}
        title={t('followUp.pickerTitle')}
        value={isUpcoming ? followUp.remindAt : null}
        onSelect={(remindAt) => rescheduleFollowUp(task, followUp, remindAt)}
      />
    </>
  );
}
