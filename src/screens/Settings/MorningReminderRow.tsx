import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { TimePicker } from '../../components/TimePicker/TimePicker';
import type { TimeOfDay } from '../../domain/dates/timeOfDay';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useFormatters } from '../../i18n';
import { morningReminderPreference } from '../../redux/localValues/reminderPreferences';

const PRESET_HOURS = [6, 7, 8, 9];

export function MorningReminderRow() {
  const { t } = useTranslation('reminders');
  const { formatTimeOfDay } = useFormatters();
  const [{ isEnabled, time }, setPreference] = useLocalValue(morningReminderPreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, askPermission, sheetProps } = usePermissionPrompt('notifications');
  const lacksPermission = isEnabled && status !== null && status !== 'granted';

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
        subtitle={lacksPermission ? t('morning.needsPermission') : undefined}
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
      <TimePicker value={time} presetHours={PRESET_HOURS} onChange={setTime} />
      <Button
        label={t('morning.save', { time: formatTimeOfDay(time) })}
        onPress={() => onSave(time)}
      />
    </>
  );
}
