import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { WelcomeLayout } from '../../components/WelcomeLayout/WelcomeLayout';
import { parseSignInCode } from '../../domain/signIn/credentials';
import { addEmailBreakPoints } from '../../domain/text/addEmailBreakPoints';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequest } from '../../hooks/useRequest';
import { useLanguage } from '../../i18n';
import { requestSignInCode, signInWithCode } from '../../redux/thunks/session';

export interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [text, setText] = useState('');
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequest();
  const displayedEmail = useIsLargeText() ? addEmailBreakPoints(email) : email;
  useBackButton(onBack);

  function submitCode(submittedText: string) {
    const code = parseSignInCode(submittedText);
    if (!code) {
      setErrorMessage(t('incompleteCode'));
      return;
    }
    void runRequest(async () => {
      await dispatch(signInWithCode(email, code, language));
      onSignedIn?.();
    });
  }

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(null);
    const code = parseSignInCode(newText);
    if (code && code !== parseSignInCode(text)) {
      submitCode(newText);
    }
  }

  async function resendCode() {
    await dispatch(requestSignInCode(email, language));
    setText('');
    showToast({ message: t('codeResent'), position: 'top' });
  }

  return (
    <WelcomeLayout
      title={t('codeTitle')}
      message={t('codeSent', { email: displayedEmail })}
      onBack={onBack}
    >
      <TextField
        label={t('code')}
        isLabelHidden
        placeholder={t('code')}
        icon="lock"
        value={text}
        error={errorMessage}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={changeText}
        onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      />
      <Button label={t('signIn')} isLoading={isPending} onPress={() => submitCode(text)} />
      <Button
        variant="secondary"
        label={t('resendCode')}
        isDisabled={isPending}
        onPress={() => runRequest(resendCode)}
      />
    </WelcomeLayout>
  );
}
