import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  placeholder: { marginTop: 72 },
  feedbackInput: { minHeight: 160 },
});
