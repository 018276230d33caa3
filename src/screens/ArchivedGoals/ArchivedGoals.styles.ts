import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  row: { marginBottom: SPACING.md, paddingVertical: 2 },
  // The artwork leaves room above and beside a young plant.
  plant: { marginTop: -SPACING.sm, marginHorizontal: -SPACING.xs },
  empty: { marginTop: 80 },
});
