import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { Button } from '../../components/Button/Button';
import { DiscardSheet } from '../../components/DiscardSheet/DiscardSheet';
import { useDiscardGuard } from '../../components/DiscardSheet/useDiscardGuard';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { PermissionBanner } from '../../components/Permission/PermissionBanner';
import { Screen } from '../../components/Screen/Screen';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import type { ContextForm } from '../../domain/contexts/contextForm';
import { getRequiredPermissions } from '../../domain/contexts/suggestContexts';
import { TEXT_LIMITS } from '../../domain/limits';
import type { Context } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSubmit } from '../../hooks/useSubmit';
import { deleteContext, saveContext } from '../../redux/thunks/contexts';
import { KEYBOARD_CLEARANCE, useTheme } from '../../theme';
import { styles } from './ContextEditor.styles';
import { TriggerFields } from './TriggerFields';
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
  const { form, errors, hasChanges, updateForm, validateForm } = useContextForm(
    initialContext,
    newPlaceId,
  );
  const { closeWithoutAsking, sheetProps } = useDiscardGuard(hasChanges);
  const finishEditing = useSubmit(closeWithoutAsking);
  const { colors } = useTheme();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const triggerOffsetRef = useRef(0);

  function submitForm(submittedText: Partial<ContextForm> = {}) {
    const submittedForm = { ...form, ...submittedText };
    const newErrors = validateForm(submittedForm);
    if (Object.keys(newErrors).length === 0) {
      void finishEditing(() => dispatch(saveContext(submittedForm, initialContext)));
    } else {
      scrollRef.current?.scrollTo({ y: newErrors.name ? 0 : triggerOffsetRef.current });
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
    <Screen>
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
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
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
        <View
          style={styles.trigger}
          onLayout={({ nativeEvent }) => {
            triggerOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <TriggerFields form={form} errors={errors} onChange={updateForm} onSubmit={submitForm} />
          <Text variant="bodySmall" color="textMuted">
            {t(`types.${form.type}.explanation`)}
          </Text>
        </View>
        {getRequiredPermissions([form])
          // Adding the first person asks for the contacts.
          .filter((name) => name !== 'contacts' || form.contactIds.length > 0)
          .map((name) => (
            <PermissionBanner key={name} name={name} />
          ))}
      </KeyboardAwareScrollView>
      <KeyboardStickyView style={{ backgroundColor: colors.background }}>
        <ScreenFooter>
          <Button label={t('common:actions.save')} onPress={() => submitForm()} />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
