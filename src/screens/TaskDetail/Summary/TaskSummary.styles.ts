import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // With a long title or large text the summary scrolls, and the timeline keeps its share.
  scrollView: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  heading: { gap: 2 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  // A title that the user cannot rename must stay legible.
  title: { flex: 1, opacity: 1 },
  fields: { alignItems: 'center' },
  update: { marginStart: 'auto' },
  card: { gap: 10, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.lg },
  decisionButtons: { flexDirection: 'row', gap: SPACING.sm },
});
