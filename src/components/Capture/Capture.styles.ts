import { StyleSheet } from 'react-native';
import { FONTS, RADII, SIZES, SPACING, type Theme } from '../../theme';

const FIELD_PADDING = 18;
const INLINE_TITLE_PADDING = 13.5;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },

    titleScroll: { flexGrow: 0, maxHeight: 148 },
    // The highlights line up with the input only while both have exactly these metrics.
    sheetTitle: { fontFamily: FONTS.medium, fontSize: 19, lineHeight: 26, paddingVertical: 9 },
    inlineTitle: { paddingVertical: INLINE_TITLE_PADDING },
    highlights: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },

    panel: { gap: SPACING.sm },
    detailsButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: SIZES.touchTarget,
    },
    detailsInput: {
      minHeight: 64,
      maxHeight: 128,
      paddingVertical: 10,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.small,
      backgroundColor: colors.surfaceMuted,
    },
    completionScroll: { marginHorizontal: -FIELD_PADDING },
    completions: {
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.touchTarget,
      paddingHorizontal: FIELD_PADDING,
    },
    footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
    chipScroll: { flex: 1, maxHeight: 156 },
    chips: { paddingVertical: 3 },
    markers: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
    markerButton: { backgroundColor: colors.surfaceMuted },

    question: { gap: SPACING.md, paddingTop: SPACING.xs },
    refusal: { marginTop: SPACING.sm },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    answer: { flexGrow: 1 },

    field: {
      paddingHorizontal: FIELD_PADDING,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: SIZES.button / 2,
      backgroundColor: colors.surface,
    },
    focusedField: { borderColor: colors.primary },
    expandedField: { paddingBottom: SPACING.md },
    titleRow: { flexDirection: 'row', gap: 10 },
    fieldIcon: { marginTop: INLINE_TITLE_PADDING, justifyContent: 'center' },

    keyBuffer: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
  });
