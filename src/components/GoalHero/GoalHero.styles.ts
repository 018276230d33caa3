import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: SPACING.sm,
      paddingEnd: SPACING.md,
    },
    wilted: { backgroundColor: colors.warningTint },
    details: { flex: 1, alignSelf: 'center', gap: 6 },
    progress: { marginVertical: 2 },
    noteToggle: { textDecorationLine: 'underline' },
  });
