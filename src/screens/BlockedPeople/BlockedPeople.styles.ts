import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  stackedButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  placeholder: { marginTop: 72 },
});
