import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const ACTION_WIDTH = 64;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      borderRadius: RADII.card,
      overflow: 'hidden',
    },
    goalPanel: {
      alignItems: 'center',
      gap: SPACING.sm,
      paddingStart: SPACING.gutter,
      backgroundColor: colors.primary,
    },
    actionPanel: { justifyContent: 'flex-end', backgroundColor: colors.tint },
    fullSwipePanel: {
      pointerEvents: 'none',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      paddingEnd: SPACING.gutter,
      backgroundColor: colors.primary,
    },
    action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  });
