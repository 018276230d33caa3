import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  tasksHeading: { marginTop: SPACING.xs },
  finishedCard: { gap: SPACING.xs, paddingTop: SPACING.xs },
  row: { marginBottom: SPACING.md },
  handle: { minHeight: 54, width: 48, alignItems: 'center', justifyContent: 'center' },
  details: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginTop: -SPACING.xs },
  actionText: { flex: 1 },
  toggle: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  missing: { flexGrow: 1, justifyContent: 'center', paddingBottom: 120 },
});
