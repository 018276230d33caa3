import { StyleSheet } from 'react-native';
import { RADII } from '../../theme';

export const BANNER_HIT_SLOP = 13;

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
    paddingHorizontal: 14,
    borderRadius: RADII.medium,
  },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
