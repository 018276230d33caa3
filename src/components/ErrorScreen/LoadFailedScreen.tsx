import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { restoreSession } from '../../redux/thunks/session';
import { ErrorMessage } from './ErrorMessage';
import { ErrorScreen } from './ErrorScreen';

export function LoadFailedScreen() {
  const { t } = useTranslation('errors');
  const dispatch = useAppDispatch();
  return (
    <ErrorScreen>
      <ErrorMessage
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        onRetry={() => void dispatch(restoreSession())}
      />
    </ErrorScreen>
  );
}
