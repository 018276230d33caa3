import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
