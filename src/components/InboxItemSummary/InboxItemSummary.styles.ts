import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  summary: { flex: 1, minWidth: 0, gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  title: { flex: 1, minWidth: 0 },
  tags: { marginTop: 2 },
  link: { maxWidth: '100%' },
});
