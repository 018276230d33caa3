import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
    card: { paddingBottom: 6 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
    title: { flex: 1 },
    row: {
      minHeight: 44,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    description: { flex: 1 },
    unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
    age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    earlier: { minHeight: 44, justifyContent: 'center' },
    placeholder: { marginTop: 72 },
  });
