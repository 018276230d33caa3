import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeOfDay } from '../../domain/dates/timeOfDay';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useFormatters } from '../../i18n';
import { morningReminderPreference } from '../../redux/localValues/reminderPreferences';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { PermissionSheet } from '../Permission/PermissionSheet';
import { usePermissionPrompt } from '../Permission/usePermissionPrompt';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { TimePicker } from '../TimePicker/TimePicker';

/** The Settings row that moves the morning reminder or turns it off. Put it in a `ListGroup`. */
export function MorningReminderRow() {
  const { t } = useTranslation('reminders');
  const { formatTimeOfDay } = useFormatters();
  const [{ isEnabled, time }, setPreference] = useLocalValue(morningReminderPreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, askPermission, sheetProps } = usePermissionPrompt('notifications');
  const isBlocked = isEnabled && status !== null && status !== 'granted';

  function savePreference(preference: { isEnabled: boolean; time: TimeOfDay }) {
    setIsSheetOpen(false);
    setPreference(preference);
    if (preference.isEnabled) {
      askPermission();
    }
  }

  return (
    <>
      <ListRow
        icon="sunrise"
        title={t('morning.title')}
        subtitle={isBlocked ? t('morning.needsPermission') : undefined}
        value={isEnabled ? formatTimeOfDay(time) : t('morning.off')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('morning.title')}>
        <TimeForm
          initialTime={time}
          onSave={(newTime) => savePreference({ isEnabled: true, time: newTime })}
        />
        {isEnabled && (
          <Button
            variant="secondary"
            icon="bell-off"
            label={t('morning.turnOff')}
            onPress={() => savePreference({ isEnabled: false, time })}
          />
        )}
      </Sheet>
      <PermissionSheet {...sheetProps} />
    </>
  );
}

interface TimeFormProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
}

function TimeForm({ initialTime, onSave }: TimeFormProps) {
  const { t } = useTranslation('reminders');
  const { formatTimeOfDay } = useFormatters();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <Text color="textMuted">{t('morning.description')}</Text>
      <TimePicker value={time} onChange={setTime} />
      <Button
        label={t('morning.save', { time: formatTimeOfDay(time) })}
        onPress={() => onSave(time)}
      />
    </>
  );
}
