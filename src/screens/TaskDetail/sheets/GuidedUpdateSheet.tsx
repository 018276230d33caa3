import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { FormSheet } from '../../../components/FormSheet/FormSheet';
import { ListRow } from '../../../components/ListRow/ListRow';
import type { SheetStateProps } from '../../../components/Sheet/Sheet';
import { TextField } from '../../../components/TextField/TextField';
import { URGENCY_TONES } from '../../../components/UrgencyTag/urgencyTones';
import {
  getInitialScheduleChanges,
  omitUnchangedFields,
} from '../../../domain/conversation/guidedUpdate';
import { getDefaultVisibility } from '../../../domain/conversation/participants';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { TEXT_LIMITS } from '../../../domain/limits';
import type { Task } from '../../../domain/records';
import { countCodePoints } from '../../../domain/text/countCodePoints';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n/useFormatters';
import { buildComment } from '../../../redux/mutations/comments';
import { buildGuidedUpdateMutation } from '../../../redux/mutations/guidedUpdates';
import { enqueueMutations } from '../../../redux/thunks/outbox';
import { useSheets } from '../../../hooks/useSheets';
import { useTaskPermissions } from '../../../hooks/useTaskPermissions';
import { AudienceNote } from './AudienceNote';
import { SchedulePickers, type SchedulePickerName } from './SchedulePickers';
import { useTextRecovery } from './useTextRecovery';

/** Confirms a message, the due date, the next update and the urgency as one write. */
export function GuidedUpdateSheet({ task, isOpen, onClose }: { task: Task } & SheetStateProps) {
  const { t } = useTranslation('conversation');
  const { setUnsavedText, closeSheet } = useTextRecovery(task.id, onClose);
  return (
    <FormSheet isOpen={isOpen} onClose={closeSheet} title={t('update.title')}>
      {(onDirtyChange) => (
        <GuidedUpdateForm
          task={task}
          onDirtyChange={onDirtyChange}
          onMessageChange={setUnsavedText}
          onSaved={closeSheet}
        />
      )}
    </FormSheet>
  );
}

interface GuidedUpdateFormProps {
  task: Task;
  onDirtyChange: (isDirty: boolean) => void;
  onMessageChange: (message: string) => void;
  onSaved: () => void;
}

function GuidedUpdateForm({
  task,
  onDirtyChange,
  onMessageChange,
  onSaved,
}: GuidedUpdateFormProps) {
  const { t } = useTranslation(['conversation', 'common']);
  const store = useAppStore();
  const { formatDate } = useFormatters();
  const today = useToday();
  const canEditDueDate = useTaskPermissions(task)('editDetails');
  const { openSheet, getSheetProps } = useSheets<SchedulePickerName>();
  const submit = useSubmit(onSaved);
  const [message, setMessage] = useState('');
  // Only the user's choices are state, so a pull updates the other fields and never these.
  const [initialChanges] = useState(() => getInitialScheduleChanges(task, today));
  const [changes, setChanges] = useState(initialChanges);

  const isDirty = message !== '' || changes !== initialChanges;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const schedule = { ...task, ...changes };
  const fields = omitUnchangedFields(task, changes);
  const body = message.trim();
  const visibility = getDefaultVisibility(task);
  const isEmpty = body === '' && Object.keys(fields).length === 0;
  const formatOptionalDate = (date: CalendarDate | null) =>
    date ? formatDate(date) : t('common:datePicker.noDate');

  function saveUpdate() {
    const comment = body
      ? buildComment(store.getState(), { taskId: task.id, body, visibility })
      : undefined;
    return store.dispatch(enqueueMutations([buildGuidedUpdateMutation(task, fields, comment)]));
  }

  return (
    <>
      <TextField
        multiline
        label={t('update.messageLabel')}
        placeholder={t('update.messagePlaceholder')}
        value={message}
        limit={TEXT_LIMITS.commentBody}
        onChangeText={(text) => {
          setMessage(text);
          onMessageChange(text);
        }}
      />
      <AudienceNote task={task} visibility={visibility} />
      <View>
        <ListRow
          icon={canEditDueDate ? 'calendar' : 'lock'}
          tone={canEditDueDate ? 'tint' : 'neutral'}
          title={t('common:dates.dueDate')}
          subtitle={canEditDueDate ? undefined : t('update.setBy', { name: task.creatorName })}
          value={formatOptionalDate(schedule.dueAt)}
          onPress={canEditDueDate ? () => openSheet('dueDate') : undefined}
        />
        <ListRow
          icon="calendar-clock"
          title={t('fields.nextUpdate')}
          value={formatOptionalDate(schedule.nextUpdateAt)}
          onPress={() => openSheet('nextUpdate')}
        />
        <ListRow
          icon="flag"
          tone={URGENCY_TONES[schedule.urgency]}
          title={t('common:urgency.title')}
          value={t(`common:urgency.${schedule.urgency}`)}
          onPress={() => openSheet('urgency')}
        />
      </View>
      <Button
        label={t('update.confirm')}
        isDisabled={isEmpty || countCodePoints(message) > TEXT_LIMITS.commentBody}
        onPress={() => submit(saveUpdate)}
      />
      <SchedulePickers
        schedule={schedule}
        getSheetProps={getSheetProps}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
    </>
  );
}
