import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../domain/permissions/taskPermissions';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUserId } from '../../redux/selectors/session';
import { IconButton } from '../IconButton/IconButton';
import { Sheet } from '../Sheet/Sheet';
import { LeaveForm } from './LeaveForm';
import { MemberList } from './MemberList';
import { NudgeForm } from './NudgeForm';

type SheetName = 'nudge' | 'members' | 'leave';

/** A conversation's header buttons: Notify teammates, and Share or, for a member, the people. */
export function SharingButtons({ task }: { task: Task }) {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const canNudge =
    task.members.length > 0 && isTaskOpen(task) && hasPermission(task, userId, 'nudge');

  return (
    <>
      {canNudge && (
        <IconButton
          icon="bell-ring"
          label={t('nudge.title')}
          onPress={() => setOpenSheet('nudge')}
        />
      )}
      {hasPermission(task, userId, 'manageMembers') ? (
        <IconButton
          icon="user-plus"
          label={t('common:actions.share')}
          onPress={() => navigation.navigate('ShareReview', { taskId: task.id })}
        />
      ) : (
        <IconButton
          icon="users"
          label={t('members.title')}
          onPress={() => setOpenSheet('members')}
        />
      )}
      <Sheet isOpen={openSheet === 'nudge'} onClose={closeSheet} title={t('nudge.title')}>
        <NudgeForm task={task} onClose={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'members'} onClose={closeSheet} title={t('members.title')}>
        <MemberList task={task} onLeave={() => setOpenSheet('leave')} />
      </Sheet>
      <Sheet isOpen={openSheet === 'leave'} onClose={closeSheet} title={t('leave.title')}>
        <LeaveForm task={task} onClose={closeSheet} onLeft={navigation.goBack} />
      </Sheet>
    </>
  );
}
