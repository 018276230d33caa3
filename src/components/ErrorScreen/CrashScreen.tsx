import { useTranslation } from 'react-i18next';
import { ErrorScreen } from './ErrorScreen';

export interface CrashScreenProps {
  resetErrorBoundary: () => void;
  onBack?: () => void;
}

export function CrashScreen({ resetErrorBoundary, onBack }: CrashScreenProps) {
  const { t } = useTranslation('errors');
  return (
    <ErrorScreen
      title={t('crashed.title')}
      message={t('crashed.message')}
      onRetry={resetErrorBoundary}
      onBack={onBack}
    />
  );
}
