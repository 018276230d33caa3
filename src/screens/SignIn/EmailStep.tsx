import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { WelcomeLayout } from '../../components/WelcomeLayout/WelcomeLayout';
import { parseEmail } from '../../domain/signIn/credentials';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { useLanguage } from '../../i18n';
import { requestSignInCode } from '../../redux/thunks/session';
import { PasskeyButton } from './PasskeyButton';

export interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onBack?: () => void;
  onCodeSent: (email: string) => void;
  onSignedIn?: () => void;
}

export function EmailStep({
  initialEmail,
  isSessionExpired,
  onBack,
  onCodeSent,
  onSignedIn,
}: EmailStepProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [text, setText] = useState(initialEmail);
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();

  function submitEmail(submittedText: string) {
    const email = parseEmail(submittedText);
    if (!email) {
      setErrorMessage(t('invalidEmail'));
      return;
    }
    void runRequest(async () => {
      await dispatch(requestSignInCode(email, language));
      onCodeSent(email);
    });
  }

  return (
    <WelcomeLayout
      title={t('common:appName')}
      message={t(isSessionExpired ? 'expired' : 'tagline')}
      onBack={onBack}
    >
      <TextField
        label={t('email')}
        isLabelHidden
        placeholder={t('email')}
        icon="mail"
        value={text}
        error={errorMessage}
        readOnly={isSessionExpired}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(null);
        }}
        onSubmitEditing={({ nativeEvent }) => submitEmail(nativeEvent.text)}
      />
      <Button label={t('sendCode')} isLoading={isPending} onPress={() => submitEmail(text)} />
      <PasskeyButton
        requiredEmail={isSessionExpired ? initialEmail : undefined}
        onSignedIn={onSignedIn}
      />
    </WelcomeLayout>
  );
}
