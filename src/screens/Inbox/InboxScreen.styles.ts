import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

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
      alignSelf: 'flex-start',
      marginTop: -SPACING.xs,
      marginBottom: 14,
      marginHorizontal: SPACING.lg,
    },
    laterButton: { alignSelf: 'center' },
    welcomePlant: { marginBottom: SPACING.xl },
    spinner: { paddingVertical: 4 * SPACING.xl },
    sheetButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    sheetButton: { flexGrow: 1 },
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
