import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../components/Text/Text';
import { TYPOGRAPHY, type TextVariant } from '../theme';

/** Returns the top margin that keeps a fixed-size control centred on a scaled line of `variant`. */
export function useFirstLineOffset(variant: TextVariant): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (TYPOGRAPHY[variant].lineHeight * (fontScale - 1)) / 2;
}
