import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
    artwork: {
      alignItems: 'center',
      paddingVertical: SPACING.md,
      overflow: 'hidden',
      borderRadius: RADII.hero,
      backgroundColor: colors.tint,
    },
    benefits: { flexGrow: 1, gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    fill: { flex: 1 },
    plans: { gap: 10 },
    saving: { alignSelf: 'center' },
    stackedSaving: { alignSelf: 'flex-start', marginTop: SPACING.xs },
    placeholder: {
      minHeight: 200,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
    },
    legalLinks: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      marginTop: -SPACING.md,
    },
  });
