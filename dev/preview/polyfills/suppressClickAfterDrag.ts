const DRAG_THRESHOLD_PX = 10;

/** A browser ends a mouse swipe with a click, which would press the swiped row. A phone does not. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };

  function handlePointerDown(event: PointerEvent) {
    start = { x: event.clientX, y: event.clientY };
  }

  function handleClick(event: PointerEvent) {
    const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
    if (event.pointerType === 'mouse' && distance > DRAG_THRESHOLD_PX) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
