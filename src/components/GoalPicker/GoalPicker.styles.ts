import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type Theme } from '../../theme';

const CELL_PADDING = SPACING.xs;
const TILE_BORDER_WIDTH = 2;

export const COLUMN_COUNT = 4;
/** How much narrower a tile's label is than its share of the grid. */
export const TILE_INSET = 2 * (CELL_PADDING + TILE_BORDER_WIDTH);
export const MAX_LABEL_FONT_SCALE = 1.4;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: { gap: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    tallHeader: { minHeight: SIZES.touchTarget },
    label: { flex: 1 },
    proposal: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
    onlyCell: { width: '100%' },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: 70,
      paddingHorizontal: 1,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.card,
      borderWidth: TILE_BORDER_WIDTH,
      borderColor: 'transparent',
      backgroundColor: colors.surface,
    },
    tileInSheet: { backgroundColor: colors.background },
    highlightedTile: { backgroundColor: colors.tint, borderColor: colors.primary },
    newTile: {
      justifyContent: 'center',
      gap: SPACING.xs,
      borderStyle: 'dashed',
      borderColor: colors.border,
      backgroundColor: 'transparent',
    },
    tileLabel: { maxWidth: '100%', marginVertical: 'auto' },
  });
