import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  placeholder: { marginTop: 72 },
});
