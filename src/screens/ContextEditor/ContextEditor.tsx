import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { DiscardSheet } from '../../components/DiscardSheet/DiscardSheet';
import { useDiscardGuard } from '../../components/DiscardSheet/useDiscardGuard';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { PermissionBanner } from '../../components/Permission/PermissionBanner';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import type { ContextForm } from '../../domain/contexts/contextForm';
import { getRequiredPermissions } from '../../domain/contexts/suggestContexts';
import { TEXT_LIMITS } from '../../domain/limits';
import type { Context } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteContext, saveContext } from '../../redux/thunks/contexts';
import { ContactPicker } from './ContactPicker';
import { styles } from './ContextEditor.styles';
import { PlacePicker } from './PlacePicker';
import { TypePicker } from './TypePicker';
import { useContextForm } from './useContextForm';

interface ContextEditorProps {
  /** The context to edit. Without it, the editor creates one. */
  initialContext: Context | undefined;
  newPlaceId: string | undefined;
  onDeleteStart: () => void;
}

export function ContextEditor({ initialContext, newPlaceId, onDeleteStart }: ContextEditorProps) {
  const { t } = useTranslation(['contexts', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { form, errors, hasChanges, updateForm, checkForm } = useContextForm(
    initialContext,
    newPlaceId,
  );
  const { closeWithoutAsking, sheetProps } = useDiscardGuard(hasChanges);
  const [isSaving, setIsSaving] = useState(false);

  /** Leaves the editor once `write` is stored. */
  async function finishEditing(write: () => Promise<boolean>) {
    if (isSaving) {
      return;
    }
    setIsSaving(true);
    if (await write()) {
      closeWithoutAsking();
    } else {
      setIsSaving(false);
    }
  }

  function submitForm(submittedText: Partial<ContextForm> = {}) {
    const submittedForm = { ...form, ...submittedText };
    if (checkForm(submittedForm)) {
      void finishEditing(() => dispatch(saveContext(submittedForm, initialContext)));
    }
  }

  async function removeContext(context: Context) {
    onDeleteStart();
    const undoDeletion = await dispatch(deleteContext(context));
    if (undoDeletion) {
      showToast({
        message: t('deleted', { name: context.name }),
        action: { label: t('common:actions.undo'), onPress: () => dispatch(undoDeletion) },
      });
    }
    return undoDeletion !== null;
  }

  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      <NavigationHeader
        title={t(initialContext ? 'editor.title' : 'new')}
        onBack={navigation.goBack}
        actions={
          initialContext && (
            <IconButton
              icon="trash-2"
              label={t('editor.delete')}
              onPress={() => void finishEditing(() => removeContext(initialContext))}
            />
          )
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          label={t('editor.name')}
          placeholder={t(`types.${form.type}.example`)}
          value={form.name}
          limit={TEXT_LIMITS.contextName}
          error={errors.name && t(`errors.${errors.name}`)}
          returnKeyType="done"
          onChangeText={(name) => updateForm({ name })}
        />
        <TypePicker value={form.type} onChange={(type) => updateForm({ type })} />
        {form.type === 'place' && (
          <PlacePicker
            placeId={form.placeId}
            error={errors.placeId && t(`errors.${errors.placeId}`)}
            onChange={(place) => updateForm({ placeId: place.id, name: form.name || place.label })}
          />
        )}
        {form.type === 'calendar' && (
          <TextField
            icon="calendar-days"
            label={t('editor.keyword')}
            placeholder={t('editor.keywordExample')}
            value={form.calendarKeyword}
            limit={TEXT_LIMITS.calendarKeyword}
            error={errors.calendarKeyword && t(`errors.${errors.calendarKeyword}`)}
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={(calendarKeyword) => updateForm({ calendarKeyword })}
            onSubmitEditing={({ nativeEvent }) => submitForm({ calendarKeyword: nativeEvent.text })}
          />
        )}
        {form.type === 'person' && (
          <ContactPicker
            contactIds={form.contactIds}
            onChange={(contactIds) => updateForm({ contactIds })}
          />
        )}
        <Text variant="bodySmall" color="textMuted">
          {t(`types.${form.type}.explanation`)}
        </Text>
        {getRequiredPermissions([form])
          // Adding a person asks for the contacts.
          .filter((name) => name !== 'contacts')
          .map((name) => (
            <PermissionBanner key={name} name={name} />
          ))}
      </ScrollView>
      <View style={styles.footer}>
        <Button label={t('common:actions.save')} onPress={() => submitForm()} />
      </View>
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
