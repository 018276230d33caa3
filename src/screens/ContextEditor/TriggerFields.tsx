import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField/TextField';
import type { ContextForm, ContextFormErrors } from '../../domain/contexts/contextForm';
import { TEXT_LIMITS } from '../../domain/limits';
import { ContactPicker } from './ContactPicker';
import { PlacePicker } from './PlacePicker';

interface TriggerFieldsProps {
  form: ContextForm;
  errors: ContextFormErrors;
  onChange: (changes: Partial<ContextForm>) => void;
  onSubmit: (submittedText: Partial<ContextForm>) => void;
}

/** Edits what suggests a context of `form.type`: its place, keyword or contacts. */
export function TriggerFields({ form, errors, onChange, onSubmit }: TriggerFieldsProps) {
  const { t } = useTranslation('contexts');
  switch (form.type) {
    case 'place':
      return (
        <PlacePicker
          placeId={form.placeId}
          error={errors.placeId && t(`errors.${errors.placeId}`)}
          onChange={(place) => onChange({ placeId: place.id, name: form.name || place.label })}
        />
      );
    case 'calendar':
      return (
        <TextField
          icon="calendar-days"
          label={t('editor.keyword')}
          placeholder={t('editor.keywordExample')}
          value={form.calendarKeyword}
          limit={TEXT_LIMITS.calendarKeyword}
          error={errors.calendarKeyword && t(`errors.${errors.calendarKeyword}`)}
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={(calendarKeyword) => onChange({ calendarKeyword })}
          onSubmitEditing={({ nativeEvent }) => onSubmit({ calendarKeyword: nativeEvent.text })}
        />
      );
    case 'person':
      return (
        <ContactPicker
          contactIds={form.contactIds}
          onChange={(contactIds) => onChange({ contactIds })}
        />
      );
    case 'manual':
      return null;
  }
}
