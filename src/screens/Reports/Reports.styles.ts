import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  empty: { marginTop: 72 },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.md },
  cardContent: { flex: 1, gap: 2 },
  tags: { marginTop: 6 },
});
