import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: {
      gap: SPACING.sm,
      padding: SPACING.lg,
      borderRadius: RADII.medium,
      backgroundColor: colors.surfaceMuted,
    },
    task: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
  });
