import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

const INNER_HEIGHT = SIZES.button - 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: 6 },
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 18,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    multilineField: { alignItems: 'flex-start', borderRadius: RADII.card },
    readOnly: { backgroundColor: colors.surfaceMuted },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    icon: { height: INNER_HEIGHT, justifyContent: 'center' },
    input: { flex: 1, minWidth: 0, minHeight: INNER_HEIGHT },
    multilineInput: { minHeight: 96, maxHeight: 200, paddingVertical: 14 },
    endAccessory: { height: INNER_HEIGHT, justifyContent: 'center', marginEnd: -SPACING.lg + 1 },
  });
