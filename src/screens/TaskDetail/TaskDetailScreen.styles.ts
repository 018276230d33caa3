import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.gutter },
  emptyTimeline: { flex: 1 },
  draft: { gap: SPACING.sm },
  matchCount: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
