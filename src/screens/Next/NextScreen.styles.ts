import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  sectionHeader: {
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  filters: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  filterChip: { maxWidth: 220 },
  plantTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADII.small,
  },
  lead: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  leadTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  leadText: { flex: 1 },
  attentionCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  attentionBody: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  attentionText: { flex: 1 },
  narrowAttentionText: { paddingStart: SPACING.xs },
  attentionToggle: { alignSelf: 'center' },
});
