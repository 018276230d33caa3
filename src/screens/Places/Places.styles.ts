import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SIZES, SPACING, type Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) => {
  // In the dark theme a shadow does not separate a surface from the map.
  const mapControl = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return StyleSheet.create({
    views: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
    pane: {
      flex: 1,
      // Keeps the search field reachable when the form and the keyboard take the rest.
      minHeight: SIZES.button + 2 * SPACING.md,
      marginHorizontal: SPACING.gutter,
      borderRadius: RADII.hero,
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
    noMap: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.xl,
      paddingTop: SIZES.button + SPACING.xl,
    },
    overlay: {
      ...StyleSheet.absoluteFill,
      justifyContent: 'space-between',
      padding: SPACING.md,
      pointerEvents: 'box-none',
    },
    hint: {
      ...mapControl,
      alignSelf: 'center',
      // Clears the map provider's logo and legal link.
      marginBottom: SPACING.xl,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
      boxShadow: SHADOWS.control,
      pointerEvents: 'none',
    },
    search: { flexShrink: 1, gap: SPACING.sm },
    searchRow: { flexDirection: 'row', gap: SPACING.sm },
    searchField: { flex: 1 },
    locateButton: {
      ...mapControl,
      alignItems: 'center',
      width: SIZES.button,
      height: SIZES.button,
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    results: {
      ...mapControl,
      flexShrink: 1,
      paddingVertical: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
      boxShadow: SHADOWS.floating,
    },
    resultList: { flexGrow: 0 },
    credit: { paddingVertical: SPACING.sm },
    spinner: { padding: SPACING.lg },
    form: { flexGrow: 0 },
    formContent: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
    address: { marginTop: -SPACING.xs },
    radius: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
    radiusHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: SPACING.md,
    },
    radiusControls: { flexDirection: 'row', alignItems: 'center' },
    // Android mirrors a slider by its layout direction, and iOS by `I18nManager.isRTL`, which is
    // always false here. So the layout stays left-to-right, and `inverted` mirrors it on both.
    slider: { flex: 1, height: SIZES.touchTarget, direction: 'ltr' },
    listHeader: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
    row: {
      marginHorizontal: SPACING.gutter,
      marginBottom: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    empty: { paddingTop: 64, paddingHorizontal: SPACING.gutter },
  });
};
