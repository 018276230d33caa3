import { StyleSheet } from 'react-native';
import { RADII } from '../../theme';

export const BANNER_HIT_SLOP = 13;
/** The action wraps under the message when it would leave that less, at font scale 1. */
export const MIN_MESSAGE_WIDTH = 120;

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
    paddingHorizontal: 14,
    borderRadius: RADII.medium,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
