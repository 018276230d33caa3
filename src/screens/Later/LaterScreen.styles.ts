import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  cardContent: { flexDirection: 'row', paddingVertical: 14, paddingHorizontal: SPACING.lg },
  buttons: { marginTop: -SPACING.xs, paddingBottom: 14, paddingHorizontal: SPACING.lg },
});
