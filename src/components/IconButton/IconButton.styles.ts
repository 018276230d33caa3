import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, type Theme } from '../../theme';

export const ICON_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  secondary: 'text',
  tint: 'onTint',
  plain: 'textMuted',
} as const;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    medium: { width: SIZES.touchTarget, height: SIZES.touchTarget },
    large: { width: SIZES.button, height: SIZES.button },
    surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.control },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surfaceMuted },
    tint: { backgroundColor: colors.tint },
    plain: { backgroundColor: 'transparent' },
    badge: { position: 'absolute', top: -3, end: -3 },
  });
