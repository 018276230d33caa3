import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  status: { maxWidth: '24%' },
  explanation: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  explanationText: { flex: 1, gap: 2 },
});
