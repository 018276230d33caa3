import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: 10 },
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  emptyState: { marginTop: 72 },
});
