import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../components/Toast/showToast';

/** Returns a function that opens an http or https `url`, and says so if no app can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('conversation');
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('toasts.linkFailed') }));
  };
}
