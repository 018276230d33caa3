import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.xs, paddingEnd: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    wilted: { backgroundColor: colors.warningTint },
    details: { flex: 1, alignSelf: 'center', gap: 6 },
    progress: { marginVertical: 2 },
    longNote: { marginTop: SPACING.sm },
    noteToggle: { textDecorationLine: 'underline' },
  });
