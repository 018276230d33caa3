import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    ringButton: {
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.control,
    },
    ringBadge: { position: 'absolute', top: -4, end: -4 },
    spinner: { paddingTop: 96, paddingBottom: 96 },
    banners: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    statusTexts: { flex: 1, gap: 2 },
    pendingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
    notice: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.background,
    },
    noticeHeader: { flexDirection: 'row', alignItems: 'flex-start' },
    noticeDismiss: { marginTop: -SPACING.md, marginEnd: -SPACING.md },
    noticeValue: {
      gap: 2,
      paddingVertical: 10,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.small,
      backgroundColor: colors.surface,
    },
    highlightedValue: { boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
    comparison: { gap: 6 },
    noticeAction: { flexGrow: 1, flexShrink: 1 },
  });
