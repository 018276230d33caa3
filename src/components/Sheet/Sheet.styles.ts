import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.scrim },
    background: {
      borderTopStartRadius: RADII.hero,
      borderTopEndRadius: RADII.hero,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.sm },
    handle: { width: 40, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
    content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.gutter },
    inert: { pointerEvents: 'none' },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
    screenReaderButton: { position: 'absolute', top: 0, end: 0, width: 12, height: 12 },
  });
