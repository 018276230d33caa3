import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  // Both sides start from the same width, which centres the title between unequal actions.
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  actions: { justifyContent: 'flex-end' },
  title: { maxWidth: '50%' },
});
