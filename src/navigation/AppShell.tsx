import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DesignProvider } from '../components/DesignProvider/DesignProvider';
import { CrashScreen } from '../components/ErrorScreen/CrashScreen';
import { reportScreenChange } from '../components/Toast/showToast';
import { getLanguageDirection } from '../domain/languages';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useAppSelector } from '../hooks/useAppStore';
import { useLanguagePreference } from '../hooks/useLanguagePreference';
import { appearancePreference } from '../redux/localValues/preferences';
import { SessionGate } from './SessionGate';

/** The background of `DesignProvider` shows through, so the navigator needs no dark theme. */
const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

/** Everything inside the store and the services: language, theme and navigation. */
export function AppShell() {
  useAppLifecycle();
  const direction = getLanguageDirection(useLanguagePreference());
  const appearance = useAppSelector(appearancePreference.selectValue);
  const navigationRef = useNavigationContainerRef();
  const routeKey = useRef<string>(undefined);

  /** The state also changes with a route's parameters, which leaves the screen in place. */
  function detectScreenChange() {
    const previousKey = routeKey.current;
    routeKey.current = navigationRef.getCurrentRoute()?.key;
    if (routeKey.current !== previousKey) reportScreenChange();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onStateChange={detectScreenChange}
      direction={direction}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <DesignProvider appearance={appearance} direction={direction}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <SessionGate />
        </ErrorBoundary>
      </DesignProvider>
    </NavigationContainer>
  );
}
