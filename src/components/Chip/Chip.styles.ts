import { StyleSheet } from 'react-native';
import { RADII, SIZES, type Theme } from '../../theme';

const INNER_HEIGHT = SIZES.chip - 2;

export const CHIP_HIT_SLOP = (SIZES.touchTarget - INNER_HEIGHT) / 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      maxWidth: '100%',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    body: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 6,
      minHeight: INNER_HEIGHT,
      paddingHorizontal: 13,
      // Overrides the dimming of a disabled Touchable: a read-only value must stay legible.
      opacity: 1,
    },
    label: { flexShrink: 1 },
    dismissButton: {
      width: INNER_HEIGHT,
      marginStart: -13,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
