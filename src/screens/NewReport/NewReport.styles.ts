import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flexGrow: 1, justifyContent: 'center' },
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  emptyState: { marginTop: SPACING.xl },
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.xs },
  option: { gap: SPACING.md, minHeight: SIZES.touchTarget, paddingVertical: 10 },
  optionContent: { flex: 1, gap: 6 },
  nestedOption: { marginStart: 36, paddingVertical: 6 },
  commentToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
