import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  empty: { flexGrow: 1, justifyContent: 'center' },
  links: { marginTop: SPACING.md },
});
