import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.gutter },
    header: { gap: SPACING.md, paddingBottom: SPACING.sm },
    row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
    separator: { height: 1, backgroundColor: colors.surfaceMuted },
    firstRow: { borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
    lastRow: { borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  });
