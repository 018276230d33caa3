import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
