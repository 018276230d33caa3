import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // With a long title or large text the summary scrolls, so that the timeline stays visible.
  scrollView: { flexGrow: 0, maxHeight: '50%', borderBottomWidth: StyleSheet.hairlineWidth },
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  heading: { gap: SPACING.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  // A title that the user cannot rename must stay legible.
  title: { flex: 1, opacity: 1 },
  fields: { alignItems: 'center' },
  update: { marginStart: 'auto' },
  card: { gap: 10, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.lg },
  decisionButtons: { flexDirection: 'row', gap: SPACING.sm },
});
