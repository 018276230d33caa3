import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet/ActionSheet';
import type { SheetStateProps } from '../../../components/Sheet/Sheet';
import type { Task } from '../../../domain/records';
import { isTaskOpen } from '../../../domain/tasks/taskStatus';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import type { TaskSheetName } from './TaskSheets';

interface TaskMenuProps extends SheetStateProps {
  task: Task;
  onOpenSheet: (name: TaskSheetName) => void;
}

/** Lists what the user's role may do with the task in its current status. */
export function TaskMenu({ task, onOpenSheet, ...sheetProps }: TaskMenuProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const { archiveTask, restoreTask } = useTaskActions();
  const isPermitted = useTaskPermissions(task);
  const canEdit = isPermitted('editDetails');
  const isOpen = isTaskOpen(task);
  const isArchived = task.status === 'archived';

  const actions: (SheetAction | false)[] = [
    isOpen && {
      icon: 'alarm-clock',
      label: t('menu.addFollowUp'),
      description: t('menu.followUpDescription'),
      onPress: () => onOpenSheet('followUp'),
    },
    isOpen &&
      isPermitted('reportProgress') && {
        icon: 'calendar-clock',
        label: t('fields.nextUpdate'),
        onPress: () => onOpenSheet('nextUpdate'),
      },
    { icon: 'at-sign', label: t('fields.contexts'), onPress: () => onOpenSheet('contexts') },
    canEdit && {
      icon: 'pencil',
      label: t('common:actions.rename'),
      onPress: () => onOpenSheet('rename'),
    },
    canEdit && { icon: 'sprout', label: t('menu.move'), onPress: () => onOpenSheet('goal') },
    canEdit && {
      icon: isArchived ? 'archive-restore' : 'archive',
      label: t(isArchived ? 'common:actions.restore' : 'common:actions.archive'),
      onPress: () => (isArchived ? restoreTask(task) : archiveTask(task)),
    },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title={task.title}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
