import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
