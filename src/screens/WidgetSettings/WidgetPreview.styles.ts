import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING, type Theme } from '../../theme';

/** A widget has a fixed size, so its text follows the system's size only this far. */
export const MAX_WIDGET_FONT_SCALE = 1.2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    wallpaper: {
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADII.hero,
      backgroundColor: colors.tint,
    },
    widget: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
    small: { width: 170, minHeight: 148, justifyContent: 'space-between' },
    smallContent: { flexDirection: 'row', alignItems: 'flex-end' },
    // Overlaps the transparent margin of the plant's artwork.
    total: { flex: 1, marginEnd: -20 },
    medium: { flexDirection: 'row' },
    mediumContent: { flex: 1, justifyContent: 'space-evenly', gap: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
    plants: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-evenly',
      paddingVertical: SPACING.sm,
      borderRadius: RADII.medium,
      backgroundColor: colors.tintMuted,
    },
    tiles: { flexDirection: 'row', gap: SPACING.xs },
    tile: { flex: 1, paddingVertical: 6, borderRadius: RADII.small },
    taskCircle: {
      width: 16,
      height: 16,
      borderRadius: 8,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
  });
