import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { gap: 10 },
    card: { paddingVertical: 2, paddingHorizontal: SPACING.lg },
    separator: { height: 1, backgroundColor: colors.surfaceMuted },
  });
