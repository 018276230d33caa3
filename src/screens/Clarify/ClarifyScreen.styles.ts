import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING, type Theme } from '../../theme';

/** Lets the form's last control scroll clear of a toast. */
export const FORM_BOTTOM_PADDING = 64;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    progress: { marginHorizontal: SPACING.gutter },
    body: { flex: 1 },
    inert: { pointerEvents: 'none' },
    hidden: { display: 'none' },
    form: {
      gap: SPACING.md,
      padding: SPACING.gutter,
      paddingTop: SPACING.lg,
      paddingBottom: FORM_BOTTOM_PADDING,
    },
    card: { gap: 6, padding: SPACING.gutter, borderRadius: RADII.hero },
    stack: { paddingBottom: SPACING.sm },
    nextCard: {
      position: 'absolute',
      start: SPACING.lg,
      end: SPACING.lg,
      bottom: 0,
      height: 60,
      borderRadius: RADII.hero,
      backgroundColor: colors.surfaceMuted,
      boxShadow: SHADOWS.card,
    },
    details: { color: colors.textMuted },
    links: { marginTop: 2 },
    panel: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: 'transparent',
    },
    // The shadow is invisible on the dark background.
    raisedPanel: {
      borderTopColor: colors.border,
      backgroundColor: colors.background,
      boxShadow: SHADOWS.floating,
    },
    footer: { flexDirection: 'row', gap: SPACING.sm },
    footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
    noTasks: { padding: SPACING.lg },
    taskList: { paddingVertical: SPACING.xs },
  });
