import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.lg },
  list: { paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  prompt: { gap: 2, marginTop: SPACING.xs },
  row: { marginBottom: SPACING.md },
  rescheduleButton: { alignSelf: 'flex-start', marginBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  done: { flexGrow: 1, justifyContent: 'center', paddingBottom: 120 },
  donePlant: { marginBottom: SPACING.lg },
});
