import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  card: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
  dismissButton: {
    width: 36,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
