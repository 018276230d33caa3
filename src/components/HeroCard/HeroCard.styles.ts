import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

/** The action wraps to its own line when it would leave the titles less, at font scale 1. */
export const MIN_TITLE_WIDTH = 90;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      paddingVertical: 18,
      paddingHorizontal: SPACING.gutter,
      borderRadius: RADII.hero,
      backgroundColor: colors.tint,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.md,
    },
    icon: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    titles: { flexGrow: 1, flexShrink: 1, gap: 1 },
  });
