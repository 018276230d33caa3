import { CrashMessage, type CrashMessageProps } from './CrashMessage';
import { ErrorScreen } from './ErrorScreen';

export interface CrashScreenProps extends CrashMessageProps {
  onBack?: () => void;
}

export function CrashScreen({ resetErrorBoundary, onBack }: CrashScreenProps) {
  return (
    <ErrorScreen onBack={onBack}>
      <CrashMessage resetErrorBoundary={resetErrorBoundary} />
    </ErrorScreen>
  );
}
