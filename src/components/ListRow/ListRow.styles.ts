import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: 9,
  },
  titles: { flex: 1, paddingVertical: 2 },
  value: { maxWidth: '40%' },
});
