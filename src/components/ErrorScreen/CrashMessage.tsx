import { useTranslation } from 'react-i18next';
import { ErrorMessage } from './ErrorMessage';

export interface CrashMessageProps {
  resetErrorBoundary: () => void;
}

/** The fallback of an error boundary inside a sheet or an `ErrorScreen`. */
export function CrashMessage({ resetErrorBoundary }: CrashMessageProps) {
  const { t } = useTranslation('errors');
  return (
    <ErrorMessage
      title={t('crashed.title')}
      message={t('crashed.message')}
      onRetry={resetErrorBoundary}
    />
  );
}
