import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      paddingVertical: 14,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
    selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  });
