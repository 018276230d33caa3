import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../components/ErrorScreen/CrashScreen';

/** Confines a crash to its screen, and offers the way back. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          resetErrorBoundary={resetErrorBoundary}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
