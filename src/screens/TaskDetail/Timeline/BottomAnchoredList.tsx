import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type Ref } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this many points of its end, the list counts as scrolled to the end. */
const END_THRESHOLD = 48;
const SCROLL_ANCHORING = { autoscrollToBottomThreshold: 0.1 };

interface BottomAnchoredListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Applies until the first scroll event. */
  isInitiallyAtEnd: boolean;
}

/**
 * A list that stays scrolled to its end. `FlashList` does that for new items, but not when the
 * keyboard, the composer or a banner shrinks the viewport.
 */
export function BottomAnchoredList<Item>({
  ref,
  isInitiallyAtEnd,
  ...props
}: BottomAnchoredListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAtEndRef = useRef(isInitiallyAtEnd);
  const heightRef = useRef(0);
  useImperativeHandle(ref, () => listRef.current!);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    // During a resize the two heights differ, as a scroll event can precede the layout event.
    const height = Math.max(heightRef.current, layoutMeasurement.height);
    isAtEndRef.current = contentSize.height - contentOffset.y - height < END_THRESHOLD;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isAtEndRef.current && layout.height < heightRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  return (
    <FlashList
      {...props}
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onScroll={handleScroll}
      onLayout={handleLayout}
    />
  );
}
