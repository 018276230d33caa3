import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 12;
/** Longer than Pressable's and Gesture Handler's default of 500 ms. */
const LONG_PRESS_DURATION_MS = 650;
const DEFAULT_SWIPE_DISTANCE = 160;
/** Keeps a swipe's first touch clear of the screen edge, where the system's gestures start. */
const SWIPE_START_INSET = 40;

interface Point {
  x: number;
  y: number;
}

/** Waits until `locator` is visible, stable and not covered, and returns its bounds. */
async function getTouchableBounds(locator: Locator) {
  await locator.tap({ trial: true });
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { width, center: { x: x + width / 2, y: y + height / 2 } };
  });
}

/** Sends trusted touch events through CDP, as Playwright itself can only tap. */
async function performTouch(page: Page, start: Point, offset: Point, holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  if (holdMs > 0) {
    // A timer in the page fires after the app's own, however busy the machine is.
    await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), holdMs);
  }

  const moveCount = offset.x === 0 && offset.y === 0 ? 0 : MOVE_COUNT;
  for (let index = 1; index <= moveCount; index += 1) {
    // Easing out makes the outcome independent of the machine's speed: the first move cancels a
    // long press, and the last has no velocity.
    const progress = Math.sin(((Math.PI / 2) * index) / moveCount);
    const point = { x: start.x + offset.x * progress, y: start.y + offset.y * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Swipes `locator` by `distance` points toward the layout's start or end, which Hebrew mirrors. */
export async function swipe(
  locator: Locator,
  toward: 'start' | 'end',
  distance = DEFAULT_SWIPE_DISTANCE,
): Promise<void> {
  const { width, center } = await getTouchableBounds(locator);
  const isRtl = await locator.page().evaluate(() => document.dir === 'rtl');
  const sign = (toward === 'end') === isRtl ? -1 : 1;
  const startX = center.x - sign * Math.max(0, width / 2 - SWIPE_START_INSET);
  await performTouch(locator.page(), { x: startX, y: center.y }, { x: sign * distance, y: 0 });
}

export async function longPress(locator: Locator): Promise<void> {
  await drag(locator, { x: 0, y: 0 }, { afterLongPress: true });
}

/** Drags from the center of `locator` by `offset` points. */
export async function drag(
  locator: Locator,
  offset: Point,
  { afterLongPress = false } = {},
): Promise<void> {
  const { center } = await getTouchableBounds(locator);
  await performTouch(locator.page(), center, offset, afterLongPress ? LONG_PRESS_DURATION_MS : 0);
}

/** Swipes over `locator` from 24 points off the left edge, as the system's back gesture does. */
export async function swipeFromEdge(locator: Locator): Promise<void> {
  const { center } = await getTouchableBounds(locator);
  await performTouch(locator.page(), { x: 24, y: center.y }, { x: DEFAULT_SWIPE_DISTANCE, y: 0 });
}
