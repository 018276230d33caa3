import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { signInWithPasskey } from '../../redux/thunks/passkeys';

export interface PasskeyButtonProps {
  /** If given, only this account's passkey is accepted. */
  requiredEmail?: string;
  onSignedIn?: () => void;
}

export function PasskeyButton({ requiredEmail, onSignedIn }: PasskeyButtonProps) {
  const { t } = useTranslation('passkeys');
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const { isPending, errorMessage, runRequest } = useRequest();

  async function signIn() {
    if (await dispatch(signInWithPasskey(requiredEmail))) {
      onSignedIn?.();
    }
  }

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" icon="circle-alert" message={errorMessage} />}
      <Button
        variant="secondary"
        icon="key-round"
        label={t('signIn')}
        isLoading={isPending}
        onPress={() => runRequest(signIn)}
      />
    </>
  );
}
