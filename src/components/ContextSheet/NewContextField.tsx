import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../domain/limits';
import { useLocalValue } from '../../hooks/useLocalValue';
import { contextNameDraft } from '../../redux/localValues/captureDrafts';
import { IconButton } from '../IconButton/IconButton';
import { TextField } from '../TextField/TextField';

/** The name of a context to create. An unsaved name is still there when the sheet reopens. */
export function NewContextField({ onSubmit }: { onSubmit: (name: string) => void }) {
  const { t } = useTranslation('capture');
  const [{ text }, setDraft] = useLocalValue(contextNameDraft);
  return (
    <TextField
      icon="plus"
      label={t('contextSheet.newContext')}
      isLabelHidden
      placeholder={t('contextSheet.newContext')}
      limit={TEXT_LIMITS.contextName}
      returnKeyType="done"
      submitBehavior="submit"
      value={text}
      onChangeText={(newText) => setDraft({ text: newText })}
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
      endAccessory={
        text.trim() !== '' && (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('contextSheet.add')}
            onPress={() => onSubmit(text)}
          />
        )
      }
    />
  );
}
