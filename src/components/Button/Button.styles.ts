import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

export const FOREGROUND_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tint: 'onTint',
  surface: 'primary',
  outline: 'primary',
  danger: 'danger',
  text: 'primary',
} as const;

export const BUTTON_SIZES = {
  large: { iconSize: 20, textVariant: 'row', hitSlop: 0 },
  medium: { iconSize: 18, textVariant: 'body', hitSlop: 0 },
  small: { iconSize: 16, textVariant: 'chip', hitSlop: (SIZES.touchTarget - SIZES.chip) / 2 },
} as const;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.pill,
    },
    label: { flexShrink: 1 },
    loading: { opacity: 0.8 },
    large: { minHeight: SIZES.button, paddingHorizontal: SPACING.gutter },
    medium: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
    small: { minHeight: SIZES.chip, paddingHorizontal: 14, gap: 6 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surfaceMuted },
    tint: { backgroundColor: colors.tint },
    surface: { backgroundColor: colors.surface },
    outline: { borderWidth: 1, borderColor: colors.primary },
    danger: { backgroundColor: colors.dangerTint },
    text: { paddingHorizontal: SPACING.sm },
  });
