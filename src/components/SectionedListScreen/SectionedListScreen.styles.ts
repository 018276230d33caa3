import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  emptyState: { marginTop: 3 * SPACING.xl },
});
