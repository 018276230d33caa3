import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listOtherParticipants } from '../../domain/conversation/participants';
import type { Task } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { buildNudgeMutation } from '../../redux/mutations/notifications';
import { selectUserId } from '../../redux/selectors/session';
import { selectHasPendingNudge } from '../../redux/selectors/sharing';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { Button } from '../Button/Button';
import { CheckboxIndicator } from '../Checkbox/CheckboxIndicator';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';
import { PersonRow } from './PersonRow';

/** "Notify teammates": asks everyone on `task`, or the selected people, to look at it. */
export function NudgeForm({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation('sharing');
  const dispatch = useAppDispatch();
  const participants = listOtherParticipants(task, useAppSelector(selectUserId));
  const isPending = useAppSelector((state) => selectHasPendingNudge(state, task.id));
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const participantIds = participants.map(({ userId }) => userId);
  const recipientIds = participantIds.filter((id) => !excludedIds.includes(id));
  const isEveryone = recipientIds.length === participantIds.length;

  function toggleRecipient(userId: string) {
    setExcludedIds((ids) =>
      ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId],
    );
  }

  function sendNudge() {
    onClose();
    void dispatch(enqueueMutations([buildNudgeMutation(task, recipientIds)]));
  }

  return (
    <>
      <Text color="textMuted">{t(isPending ? 'pending.nudge' : 'nudge.message')}</Text>
      <View role="group">
        {participants.length > 1 && (
          <ListRow
            {...getCheckboxProps(isEveryone)}
            icon="users"
            title={t('nudge.everyone')}
            onPress={() => setExcludedIds(isEveryone ? participantIds : [])}
          />
        )}
        {participants.map(({ userId, name, role }) => (
          <PersonRow
            key={userId}
            {...getCheckboxProps(!excludedIds.includes(userId))}
            name={name}
            subtitle={t(`roles.${role}`)}
            onPress={() => toggleRecipient(userId)}
          />
        ))}
      </View>
      <Button
        icon="bell-ring"
        label={
          recipientIds.length > 0
            ? t('nudge.send', { count: recipientIds.length })
            : t('nudge.none')
        }
        isDisabled={recipientIds.length === 0 || isPending}
        onPress={sendNudge}
      />
    </>
  );
}

function getCheckboxProps(isChecked: boolean) {
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    hasChevron: false,
    endAccessory: <CheckboxIndicator isChecked={isChecked} shape="square" />,
  } as const;
}
