import { StyleSheet } from 'react-native';
import { RADII, SIZES, type Theme } from '../../theme';

const TRACK_HEIGHT = 30;
const TRACK_PADDING = 3;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;

export const THUMB_TRAVEL = 20;
export const SWITCH_HIT_SLOP = (SIZES.touchTarget - TRACK_HEIGHT) / 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: TRACK_HEIGHT + THUMB_TRAVEL,
      padding: TRACK_PADDING,
      borderRadius: RADII.pill,
      backgroundColor: colors.controlBorder,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.onPrimary,
    },
  });
