import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.gutter },
  draft: { gap: SPACING.sm },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  searchField: { flex: 1 },
  matchCount: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
