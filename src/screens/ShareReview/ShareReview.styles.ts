import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
    content: {
      gap: SPACING.lg,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.lg,
    },
    comment: { minHeight: 54, alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
    commentLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    commentStack: { flex: 1, gap: SPACING.xs },
    commentBody: { flexGrow: 1, flexShrink: 1 },
    stackedTag: { alignSelf: 'flex-start' },
    stackedChip: { alignSelf: 'flex-start', marginBottom: SPACING.md },
    sharedComment: { gap: 2, paddingVertical: 10 },
    footer: {
      maxHeight: '45%',
      gap: 10,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.sm,
    },
    summary: { flexGrow: 0, borderRadius: RADII.card, backgroundColor: colors.tint },
    summaryContent: { padding: SPACING.lg },
    emptyState: { marginTop: 72 },
  });
