import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { TextDirection } from '../domain/languages';
import { getTheme, type Appearance, type Theme } from './theme';

const ThemeContext = createContext(getTheme(false, 'ltr'));

export interface ThemeProviderProps {
  appearance: Appearance;
  direction: TextDirection;
  children: ReactNode;
}

export function ThemeProvider({ appearance, direction, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <ThemeContext value={getTheme(isDark, direction)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
