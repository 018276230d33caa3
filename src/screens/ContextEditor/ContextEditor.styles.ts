import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  section: { gap: SPACING.sm },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  type: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  fullWidthType: { flexBasis: '100%' },
  typeLabel: { flex: 1 },
  trigger: { gap: SPACING.lg },
  emptyState: { flex: 1, justifyContent: 'center' },
});
