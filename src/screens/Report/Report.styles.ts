import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../theme';

export const AVATAR_SIZE = 38;
const DELEGATED_INDENT = AVATAR_SIZE + SPACING.md;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: 10, paddingHorizontal: SPACING.gutter },
    section: { marginBottom: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    titles: { flex: 1, gap: 1 },
    rank: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.tint,
    },
    delegatedRow: { gap: SPACING.sm, paddingVertical: SPACING.md },
    quote: {
      marginStart: DELEGATED_INDENT,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.small,
      backgroundColor: colors.surfaceMuted,
    },
    tags: { marginStart: DELEGATED_INDENT },
    nextUpdate: { flexShrink: 1, alignSelf: 'center' },
    groupHeader: { minHeight: 50, paddingVertical: SPACING.sm },
    count: { alignSelf: 'center' },
  });
