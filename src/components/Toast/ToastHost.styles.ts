import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    host: { position: 'absolute', start: SPACING.gutter, end: SPACING.gutter },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.card,
      backgroundColor: colors.toast,
      boxShadow: SHADOWS.floating,
    },
    message: { flex: 1, paddingVertical: 13, paddingHorizontal: 18 },
    action: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: 18,
    },
  });
