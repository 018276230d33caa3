import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
    card: { paddingBottom: 6 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
    titleStack: { alignItems: 'flex-start', gap: SPACING.xs },
    title: { flexGrow: 1, flexShrink: 1 },
    row: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    description: { flex: 1 },
    unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
    age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    earlier: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
    emptyState: { marginTop: 72 },
  });
