import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { gap: 6, marginBottom: SPACING.xs },
    options: { flexDirection: 'row', gap: SPACING.sm },
    option: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: 6,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: RADII.medium,
      backgroundColor: colors.tintMuted,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  });
