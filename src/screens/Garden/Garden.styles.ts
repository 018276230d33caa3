import { StyleSheet } from 'react-native';
import { SPACING, type Theme } from '../../theme';

/** Each card has this margin on every side, so adjacent cards are `SPACING.md` apart. */
const CARD_MARGIN = SPACING.md / 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { paddingHorizontal: SPACING.gutter - CARD_MARGIN },
    header: { gap: SPACING.md, marginHorizontal: CARD_MARGIN, marginBottom: CARD_MARGIN },
    footer: { alignSelf: 'center', marginTop: SPACING.sm },
    card: {
      flexGrow: 1,
      margin: CARD_MARGIN,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.sm,
    },
    plantArea: {
      height: 132,
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderRadius: 14,
      backgroundColor: colors.tintMuted,
    },
    wiltedPlantArea: { backgroundColor: colors.warningTint },
    cardDetails: { flexGrow: 1, gap: 6, padding: SPACING.sm, paddingBottom: 6 },
    cardTitle: { flexGrow: 1 },
    empty: { alignItems: 'center' },
    emptyState: { paddingTop: 72, paddingBottom: SPACING.sm },
    narrowEmptyState: { paddingTop: 0, paddingHorizontal: CARD_MARGIN },
    emptyPlant: { marginBottom: 40 },
  });
