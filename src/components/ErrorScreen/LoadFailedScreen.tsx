import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { restoreSession } from '../../redux/thunks/session';
import { ErrorScreen } from './ErrorScreen';

export function LoadFailedScreen() {
  const { t } = useTranslation('errors');
  const dispatch = useAppDispatch();
  return (
    <ErrorScreen
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      onRetry={() => void dispatch(restoreSession())}
    />
  );
}
