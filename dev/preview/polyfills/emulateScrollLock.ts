function findScrollView(target: EventTarget | null): Element | null {
  let element = target instanceof Element ? target : null;
  while (element && getComputedStyle(element).overflowY !== 'auto') {
    element = element.parentElement;
  }
  return element;
}

/**
 * On a phone, `scrollEnabled={false}` applies to a touch that is already down, which lets a held row
 * be dragged. A browser would still start panning and cancel that touch.
 */
export function emulateScrollLock(): void {
  let scrollView: Element | null = null;

  function handleTouchStart({ target }: TouchEvent) {
    scrollView = findScrollView(target);
  }

  function handleTouchMove(event: TouchEvent) {
    if (event.cancelable && scrollView && getComputedStyle(scrollView).overflowY === 'hidden') {
      event.preventDefault();
    }
  }

  window.addEventListener('touchstart', handleTouchStart, { capture: true });
  window.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
}
