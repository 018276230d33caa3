import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

export const CHECKBOX_SIZE = 22;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
    searchBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    searchField: { flex: 1 },
    sectionHeader: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
    row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
    card: { paddingVertical: 0, paddingHorizontal: 0 },
    cardContent: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingVertical: 14,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
    },
    proposal: {
      flexDirection: 'row',
      marginTop: -SPACING.xs,
      paddingBottom: 14,
      paddingHorizontal: SPACING.lg,
    },
    indentedProposal: { marginStart: CHECKBOX_SIZE + SPACING.md },
    proposalButton: { flexShrink: 1 },
    laterButton: { alignSelf: 'center' },
    welcomePlant: { marginBottom: SPACING.xl },
    sheetButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    sheetButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
    selectionBar: {
      position: 'absolute',
      start: SPACING.lg,
      end: SPACING.lg,
      flexDirection: 'row',
      height: SIZES.tabBar,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    selectionAction: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  });
