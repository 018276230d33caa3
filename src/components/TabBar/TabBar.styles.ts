import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, type Theme } from '../../theme';
import { TAB_BAR_MARGIN } from './useTabBarInset';

export const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    scrim: { position: 'absolute', start: 0, end: 0, bottom: 0 },
    bar: {
      position: 'absolute',
      start: TAB_BAR_MARGIN,
      end: TAB_BAR_MARGIN,
      height: SIZES.tabBar,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 6,
      borderRadius: RADII.pill,
      // In the dark theme a shadow alone does not separate the bar from the cards under it.
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    group: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    // Centres a badge of any width on the icon's corner.
    badge: { position: 'absolute', top: -7, start: 6, width: 40, alignItems: 'center' },
    captureButton: {
      width: 54,
      height: 54,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
