import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useSheets } from '../../hooks/useSheets';
import { useTaskPermissions } from '../../hooks/useTaskPermissions';
import { IconButton } from '../IconButton/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { LeaveForm } from './LeaveForm';
import { MemberList } from './MemberList';
import { NudgeForm } from './NudgeForm';

/** A conversation's header buttons: Notify teammates, and Share or, for a member, the people. */
export function SharingButtons({ task }: { task: Task }) {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useNavigation();
  const isPermitted = useTaskPermissions(task);
  const { openSheet, closeSheet, getSheetProps } = useSheets<'nudge' | 'members' | 'leave'>();
  const canNudge = task.members.length > 0 && isTaskOpen(task) && isPermitted('nudge');

  return (
    <>
      {canNudge && (
        <IconButton icon="bell-ring" label={t('nudge.title')} onPress={() => openSheet('nudge')} />
      )}
      {isPermitted('manageMembers') ? (
        <IconButton
          icon="user-plus"
          label={t('common:actions.share')}
          onPress={() => navigation.navigate('ShareReview', { taskId: task.id })}
        />
      ) : (
        <IconButton icon="users" label={t('members.title')} onPress={() => openSheet('members')} />
      )}
      <Sheet {...getSheetProps('nudge')} title={t('nudge.title')}>
        <NudgeForm task={task} onClose={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('members')} title={t('members.title')}>
        <MemberList task={task} onLeave={() => openSheet('leave')} />
      </Sheet>
      <Sheet {...getSheetProps('leave')} title={t('leave.title')}>
        <LeaveForm task={task} onClose={closeSheet} onLeft={navigation.goBack} />
      </Sheet>
    </>
  );
}
