import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    weekdays: { paddingVertical: SPACING.xs },
    label: { flex: 1 },
    cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
    day: {
      width: SIZES.chip,
      height: SIZES.chip,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    today: { backgroundColor: colors.tint },
    selectedDay: { backgroundColor: colors.primary },
  });
