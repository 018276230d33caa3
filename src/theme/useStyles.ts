import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCache = new WeakMap<StyleFactory<unknown>, Map<Theme, unknown>>();

function getStyles<Styles>(createStyles: StyleFactory<Styles>, theme: Theme): Styles {
  const stylesByTheme = styleCache.get(createStyles) ?? new Map<Theme, unknown>();
  if (!stylesByTheme.has(theme)) {
    styleCache.set(createStyles, stylesByTheme.set(theme, createStyles(theme)));
  }
  return stylesByTheme.get(theme) as Styles;
}

/** Returns `createStyles(theme)`, computed once per theme. Declare `createStyles` at module level. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getStyles(createStyles, useTheme());
}
