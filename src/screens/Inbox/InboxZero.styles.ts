import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: SPACING.xs,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.xs,
      paddingHorizontal: SPACING.gutter,
    },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.md,
      borderRadius: RADII.pill,
      backgroundColor: colors.tint,
    },
    plant: { marginBottom: SPACING.md },
    petal: { position: 'absolute', width: 9, height: 16, borderRadius: RADII.pill },
    week: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      marginTop: SPACING.lg,
      marginBottom: SPACING.sm,
      paddingHorizontal: SPACING.sm,
    },
    day: { flex: 1, alignItems: 'center', gap: 6 },
  });
