import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { FORM_BOTTOM_PADDING } from './ClarifyScreen.styles';

/** Detects that controls lie below the viewport of the `ScrollView` that receives `scrollViewProps`. */
export function useFormOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight - FORM_BOTTOM_PADDING > viewportHeight,
    scrollViewProps: {
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
