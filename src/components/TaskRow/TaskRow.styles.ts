import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { CHECKBOX_SIZE } from '../Checkbox/Checkbox.styles';

export const CONTROL_HIT_SLOP = 9;

const CONTROL_WIDTH = SPACING.lg + CHECKBOX_SIZE + SPACING.md;

export const styles = StyleSheet.create({
  // The children hold the padding, so that their touch targets reach the card's edges.
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  control: {
    width: CONTROL_WIDTH,
    paddingVertical: 14,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
  controlIcon: { height: CHECKBOX_SIZE, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  endPadding: { paddingEnd: SPACING.lg },
  doneTitle: { textDecorationLine: 'line-through' },
  tags: { paddingVertical: SPACING.xs + 2 },
  children: { paddingStart: CONTROL_WIDTH, paddingEnd: SPACING.lg },
});
