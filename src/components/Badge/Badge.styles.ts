import { StyleSheet } from 'react-native';
import { RADII, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
