import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTaskRole } from '../../domain/permissions/taskPermissions';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectUserId } from '../../redux/selectors/session';
import { Checkbox } from '../Checkbox/Checkbox';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { CONTROL_HIT_SLOP, styles } from './TaskRow.styles';

const READ_ONLY_ICONS = {
  open: 'eye',
  suggested: 'eye',
  done: 'circle-check',
  archived: 'archive',
} as const;

/** The start of a row: a checkbox, Restore, or an icon if the user cannot change the status. */
export function TaskStatusControl({ task }: { task: Task }) {
  const { t } = useTranslation('taskRow');
  const { toggleCompletion, restoreTask } = useTaskActions();
  const role = getTaskRole(task, useAppSelector(selectUserId));
  const { title, status } = task;

  if (role === 'creator' && status === 'archived') {
    return (
      <Touchable
        aria-label={t('restore', { title })}
        hitSlop={CONTROL_HIT_SLOP}
        onPress={() => void restoreTask(task)}
        style={styles.controlIcon}
      >
        <Icon name="archive-restore" size={22} color="primary" />
      </Touchable>
    );
  }
  if (role === 'creator' || (role === 'delegate' && isTaskOpen(task))) {
    return (
      <Checkbox
        label={t(role === 'creator' ? 'complete' : 'suggest', { title })}
        isChecked={status === (role === 'creator' ? 'done' : 'suggested')}
        onChange={() => void toggleCompletion(task)}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={t('viewOnly')} style={styles.controlIcon}>
      <Icon name={READ_ONLY_ICONS[status]} size={22} color="textMuted" />
    </View>
  );
}
