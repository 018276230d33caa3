import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  field: { flex: 1 },
  sectionHeader: {
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  row: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  comment: { gap: SPACING.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
