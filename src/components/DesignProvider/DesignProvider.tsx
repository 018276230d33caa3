import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useStyles, useTheme } from '../../theme';
import type { ThemeProviderProps } from '../../theme/ThemeProvider';
import { SheetProvider } from '../Sheet/SheetProvider';
import { ToastHost } from '../Toast/ToastHost';
import { createStyles } from './DesignProvider.styles';

/**
 * Everything that the shared components need, apart from `ServicesContext`.
 * Sheets render inside it, so a context that their content reads (services, Redux, navigation)
 * must be provided above it.
 */
export function DesignProvider({ appearance, direction, children }: ThemeProviderProps) {
  return (
    <ThemeProvider appearance={appearance} direction={direction}>
      <ThemedRoot>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SheetProvider overlay={<ToastHost />}>{children}</SheetProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemedRoot>
    </ThemeProvider>
  );
}

function ThemedRoot({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const { direction, isDark } = useTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { direction }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </GestureHandlerRootView>
  );
}
