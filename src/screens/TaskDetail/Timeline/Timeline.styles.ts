import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../../theme';

export const AVATAR_SIZE = 36;
export const CHECKBOX_SIZE = 22;

export const FOLLOW_UP_HIT_SLOP = 6;

const HIGHLIGHT_WIDTH = 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
    day: { paddingTop: SPACING.lg },
    row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs, paddingEnd: 28 },
    ownRow: { justifyContent: 'flex-end', paddingStart: 44, paddingEnd: 0 },
    groupStart: { paddingTop: SPACING.md },
    avatar: { width: AVATAR_SIZE },
    bubble: {
      flexShrink: 1,
      gap: 2,
      paddingVertical: 10 - HIGHLIGHT_WIDTH,
      paddingHorizontal: 14 - HIGHLIGHT_WIDTH,
      borderWidth: HIGHLIGHT_WIDTH,
      borderColor: 'transparent',
      borderRadius: RADII.card,
    },
    pressed: { opacity: 0.7 },
    highlighted: { borderColor: colors.primary },
    caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
    author: { flexShrink: 1 },
    content: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
    body: { flexShrink: 1, minWidth: 0 },
    checkedBody: { textDecorationLine: 'line-through' },
    followUpRow: { alignItems: 'center', paddingTop: SPACING.md },
    followUp: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      maxWidth: '100%',
      minHeight: SIZES.touchTarget - FOLLOW_UP_HIT_SLOP * 2,
      paddingVertical: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.medium,
    },
  });
