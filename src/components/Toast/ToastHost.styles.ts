import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

/** The action wraps under the message when it would leave that less, at font scale 1. */
export const MIN_MESSAGE_WIDTH = 130;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      start: SPACING.gutter,
      end: SPACING.gutter,
      justifyContent: 'flex-end',
    },
    toast: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderRadius: RADII.card,
      backgroundColor: colors.toast,
      boxShadow: SHADOWS.floating,
    },
    message: { flexGrow: 1, flexShrink: 1, paddingVertical: 13, paddingHorizontal: 18 },
    action: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget,
      paddingVertical: 10,
      paddingHorizontal: 18,
    },
  });
