import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

export const CHECKBOX_SIZE = 26;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    outline: { borderWidth: 2 },
    fill: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
  });
