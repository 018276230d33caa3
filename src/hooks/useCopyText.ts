import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast/showToast';
import { useServices } from './useServices';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation('sync');
  const { clipboard } = useServices();
  return (text) => {
    clipboard.copyText(text);
    showToast({ message: t('copied') });
  };
}
