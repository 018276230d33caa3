import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { WelcomeLayout } from '../../components/WelcomeLayout/WelcomeLayout';
import { TEXT_LIMITS } from '../../domain/limits';
import type { User } from '../../domain/records';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { passkeyOffer } from '../../redux/localValues/account';
import { buildUpdateUserMutation } from '../../redux/mutations/user';
import { enqueueMutations } from '../../redux/thunks/outbox';

/** Asks a new user for the name that teammates will see. */
export function DisplayNameScreen({ user }: { user: User }) {
  const { t } = useTranslation(['signIn', 'common', 'errors']);
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitName(submittedText: string) {
    const displayName = submittedText.trim();
    if (displayName === '') {
      setErrorMessage(t('missingName'));
    } else if (countCodePoints(displayName) <= TEXT_LIMITS.displayName) {
      const mutation = buildUpdateUserMutation(user, { displayName });
      void dispatch(passkeyOffer.saveValue(passkeys.isSupported()));
      const isStored = await dispatch(enqueueMutations([mutation]));
      setErrorMessage(isStored ? null : t('errors:storageFull'));
    }
  }

  return (
    <WelcomeLayout title={t('nameTitle')} message={t('nameMessage')}>
      <TextField
        label={t('name')}
        isLabelHidden
        placeholder={t('name')}
        icon="user"
        value={text}
        error={errorMessage}
        limit={TEXT_LIMITS.displayName}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(null);
        }}
        onSubmitEditing={({ nativeEvent }) => submitName(nativeEvent.text)}
      />
      <Button label={t('common:actions.continue')} onPress={() => submitName(text)} />
    </WelcomeLayout>
  );
}
