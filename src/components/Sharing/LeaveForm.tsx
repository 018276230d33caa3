import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/records';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { buildLeaveTaskMutation } from '../../redux/mutations/members';
import { selectRecords } from '../../redux/selectors/records';
import { selectIsOnline } from '../../redux/selectors/sync';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { Switch } from '../Switch/Switch';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/showToast';

interface LeaveFormProps {
  task: Task;
  onClose: () => void;
  onLeft: () => void;
}

export function LeaveForm({ task, onClose, onLeft }: LeaveFormProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const store = useAppStore();
  const [blocksCreator, setBlocksCreator] = useState(false);
  const isCreatorBlocked = useAppSelector((state) =>
    selectRecords(state, 'block').some(({ userId }) => userId === task.creatorId),
  );
  const name = task.creatorName;

  async function leaveTask() {
    onClose();
    const mutation = buildLeaveTaskMutation(store.getState(), task, { blocksCreator });
    if (await store.dispatch(enqueueMutations([mutation]))) {
      onLeft();
      if (!selectIsOnline(store.getState())) {
        showToast({ message: t('leave.offline') });
      }
    }
  }

  return (
    <>
      <Text color="textMuted">{t('leave.message', { name })}</Text>
      {!isCreatorBlocked && (
        <ListRow
          icon="ban"
          tone="danger"
          title={t('leave.block', { name })}
          subtitle={t('leave.blockDescription')}
          control={
            <Switch
              label={t('leave.block', { name })}
              isOn={blocksCreator}
              onChange={setBlocksCreator}
            />
          }
        />
      )}
      <Button
        variant="danger"
        label={t(blocksCreator ? 'leave.confirmWithBlock' : 'leave.confirm')}
        onPress={leaveTask}
      />
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
    </>
  );
}
