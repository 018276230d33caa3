import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  row: { marginBottom: SPACING.md, paddingVertical: 2 },
  empty: { marginTop: 80 },
});
