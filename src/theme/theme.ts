import type { TextDirection } from '../domain/languages';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Layout direction of the interface. */
  direction: TextDirection;
}

const THEMES: Record<'light' | 'dark', Record<TextDirection, Theme>> = {
  light: {
    ltr: { colors: LIGHT_COLORS, isDark: false, direction: 'ltr' },
    rtl: { colors: LIGHT_COLORS, isDark: false, direction: 'rtl' },
  },
  dark: {
    ltr: { colors: DARK_COLORS, isDark: true, direction: 'ltr' },
    rtl: { colors: DARK_COLORS, isDark: true, direction: 'rtl' },
  },
};

/** Returns the same object for the same arguments, which `useStyles` uses as its cache key. */
export function getTheme(isDark: boolean, direction: TextDirection): Theme {
  return THEMES[isDark ? 'dark' : 'light'][direction];
}
