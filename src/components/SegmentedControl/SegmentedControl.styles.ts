import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

export const TRACK_PADDING = 3;

export const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: SIZES.chip,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.pill,
    },
    selectedSegment: {
      backgroundColor: isDark ? colors.tint : colors.surface,
      boxShadow: SHADOWS.control,
    },
  });
