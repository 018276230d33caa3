import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    hero: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
    outerCircle: {
      marginBottom: SPACING.xs,
      padding: SPACING.lg,
      borderRadius: RADII.pill,
      backgroundColor: colors.tintMuted,
    },
    innerCircle: {
      padding: SPACING.gutter,
      borderRadius: RADII.pill,
      backgroundColor: colors.tint,
    },
    privacy: {
      flexDirection: 'row',
      gap: SPACING.md,
      marginVertical: SPACING.xs,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.tintMuted,
    },
    privacyText: { flex: 1 },
  });
