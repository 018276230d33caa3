import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listMemberNames } from '../../domain/garden/listMemberNames';
import type { Goal, Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGoalActions } from '../../hooks/useGoalActions';
import { useFormatters } from '../../i18n';
import { selectGoalTaskGroups } from '../../redux/selectors/goals';
import { useStyles } from '../../theme';
import { Banner } from '../Banner/Banner';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { Icon } from '../Icon/Icon';
import type { SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { UserText } from '../UserText/UserText';
import { createStyles } from './ArchiveGoalSheet.styles';

/** A sheet does not virtualize its content, so further tasks are only counted. */
const MAX_LISTED_TASK_COUNT = 6;

export interface ArchiveGoalSheetProps extends SheetStateProps {
  goal: Goal;
  onArchived?: () => void;
}

/** Lists the open tasks and the teammates that archiving `goal` affects, then archives it. */
export function ArchiveGoalSheet({ goal, onArchived, ...sheetProps }: ArchiveGoalSheetProps) {
  const { t } = useTranslation('garden');
  const { formatList } = useFormatters();
  const { archiveGoal } = useGoalActions();
  const tasks = useAppSelector((state) => selectGoalTaskGroups(state, goal.id).open);
  const names = sheetProps.isOpen ? listMemberNames(tasks) : [];

  async function confirmArchive() {
    if (await archiveGoal(goal)) {
      onArchived?.();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('archive.title', { title: goal.title })}
      message={
        tasks.length > 0
          ? t('archive.openTasks', { count: tasks.length })
          : t('archive.noOpenTasks')
      }
      confirmLabel={t('archive.action')}
      onConfirm={() => void confirmArchive()}
    >
      {tasks.length > 0 && <TaskTitles tasks={tasks} />}
      {names.length > 0 && (
        <Banner
          tone="info"
          icon="users"
          message={t('archive.teammates', { names: formatList(names) })}
        />
      )}
    </ConfirmSheet>
  );
}

function TaskTitles({ tasks }: { tasks: Task[] }) {
  const { t } = useTranslation('garden');
  const styles = useStyles(createStyles);
  const unlistedCount = tasks.length - MAX_LISTED_TASK_COUNT;
  return (
    <View style={styles.list}>
      {tasks.slice(0, MAX_LISTED_TASK_COUNT).map(({ id, title, members }) => (
        <View key={id} style={styles.task}>
          <Icon name={members.length > 0 ? 'users' : 'archive'} size={16} color="textMuted" />
          <UserText numberOfLines={1} style={styles.title}>
            {title}
          </UserText>
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text color="textMuted">{t('moreCount', { number: unlistedCount })}</Text>
      )}
    </View>
  );
}
