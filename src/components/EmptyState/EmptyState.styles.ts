import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xl,
      paddingHorizontal: SPACING.gutter,
    },
    circle: {
      width: 168,
      height: 168,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.tint,
    },
    smallCircle: { width: 112, height: 112 },
    plant: { marginBottom: SPACING.lg },
    message: { maxWidth: 300 },
    action: { marginTop: SPACING.md },
  });
