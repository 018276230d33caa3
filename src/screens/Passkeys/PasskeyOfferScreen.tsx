import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { showToast } from '../../components/Toast/showToast';
import { WelcomeLayout } from '../../components/WelcomeLayout/WelcomeLayout';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { passkeyOffer } from '../../redux/localValues/account';
import { registerPasskey } from '../../redux/thunks/passkeys';

/** Offers a passkey once, after a new user has chosen their name. */
export function PasskeyOfferScreen() {
  const { t } = useTranslation('passkeys');
  const dispatch = useAppDispatch();
  const { isPending, errorMessage, runRequest } = useRequest();
  const closeOffer = () => dispatch(passkeyOffer.saveValue(null));

  async function addPasskey() {
    if (await dispatch(registerPasskey())) {
      showToast({ message: t('added') });
      await closeOffer();
    }
  }

  return (
    <WelcomeLayout title={t('offerTitle')} message={t('explanation')}>
      {errorMessage !== null && <Banner tone="danger" icon="circle-alert" message={errorMessage} />}
      <Button
        icon="key-round"
        label={t('add')}
        isLoading={isPending}
        onPress={() => runRequest(addPasskey)}
      />
      <Button variant="text" label={t('notNow')} onPress={closeOffer} />
    </WelcomeLayout>
  );
}
