import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: 14,
  },
  // The actions wrap to their own line when they would leave the titles less than flexBasis.
  titles: { flexGrow: 1, flexBasis: 120 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
