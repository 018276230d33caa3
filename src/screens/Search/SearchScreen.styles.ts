import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  sectionHeader: {
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  row: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  comment: { gap: SPACING.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bylineText: { flex: 1 },
});
