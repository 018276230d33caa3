import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listOtherParticipants } from '../../domain/conversation/participants';
import { getTaskRole } from '../../domain/permissions/taskPermissions';
import type { Task } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUser, selectUserId } from '../../redux/selectors/session';
import { Button } from '../Button/Button';
import { PersonRow } from './PersonRow';

/** Everyone who sees `task`, as shown to a member. */
export function MemberList({ task, onLeave }: { task: Task; onLeave: () => void }) {
  const { t } = useTranslation('sharing');
  const userId = useAppSelector(selectUserId);
  const user = useAppSelector(selectUser);
  return (
    <>
      <View>
        {listOtherParticipants(task, userId).map(({ userId: participantId, name, role }) => (
          <PersonRow key={participantId} name={name} value={t(`roles.${role}`)} />
        ))}
        <PersonRow
          name={t('members.you', { name: user?.displayName ?? '' })}
          value={t(`roles.${getTaskRole(task, userId)}`)}
        />
      </View>
      <Button variant="danger" icon="log-out" label={t('leave.action')} onPress={onLeave} />
    </>
  );
}
