import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../theme';

export const TAB_BAR_MARGIN = 15;

/** Returns the distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** Returns the bottom padding that keeps the end of a tab's content clear of the tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + SIZES.tabBar + SPACING.md;
}
