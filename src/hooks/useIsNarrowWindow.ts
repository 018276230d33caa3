import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones and with large text, where less fits in a row and on a screen. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
