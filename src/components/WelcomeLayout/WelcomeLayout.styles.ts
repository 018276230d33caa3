import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1 },
    hero: {
      justifyContent: 'flex-end',
      paddingBottom: SPACING.xl,
      borderBottomStartRadius: 48,
      borderBottomEndRadius: 48,
      backgroundColor: colors.tint,
    },
    header: { position: 'absolute', start: 0, end: 0 },
    introduction: {
      flexGrow: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.xl,
    },
    form: { gap: 10, paddingHorizontal: SPACING.gutter },
  });
