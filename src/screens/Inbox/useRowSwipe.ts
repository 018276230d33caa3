import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { ACTION_WIDTH } from './SwipeRow.styles';

export const SLIDE_DURATION_MS = 160;

/** `open` shows the actions. `start` and `end` are off screen, for a row that is being filed. */
export type RowPosition = 'closed' | 'open' | 'start' | 'end';

/** What releasing the row does. */
export type SwipeZone = 'goal' | 'none' | 'actions' | 'task';

const ACTIONS_WIDTH = 3 * ACTION_WIDTH;
const GOAL_THRESHOLD = 72;
const ACTIONS_THRESHOLD = 48;
const MIN_TASK_THRESHOLD = ACTIONS_WIDTH + 32;
const TASK_THRESHOLD_RATIO = 0.6;
/** The pan fails unless it moves this far sideways before it moves half as far vertically. */
const ACTIVATION_DISTANCE = 16;
/** A release at this speed, in points a second, opens the goal picker or the actions early. */
const FLICK_VELOCITY = 600;
const MIN_FLICK_DISTANCE = 24;
/** With the screen gutter, leaves 32 points at each edge to the system's back gesture. */
const EDGE_INSET = 12;

interface RowSwipeOptions {
  /** A new id resets the row, because the list recycles rows. */
  itemId: string;
  position: RowPosition;
  isEnabled: boolean;
  onRelease: (zone: SwipeZone) => void;
}

/** Returns the zone of a release short of every threshold. A flick never files an item. */
function getFlickZone(offset: number, velocity: number): SwipeZone {
  'worklet';
  if (offset >= MIN_FLICK_DISTANCE && velocity >= FLICK_VELOCITY) return 'goal';
  if (offset <= -MIN_FLICK_DISTANCE && velocity <= -FLICK_VELOCITY) return 'actions';
  return 'none';
}

/** Returns the row's pan gesture and its `offset` in points, positive toward the layout's end. */
export function useRowSwipe({ itemId, position, isEnabled, onRelease }: RowSwipeOptions) {
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const directionSign = useTheme().direction === 'rtl' ? -1 : 1;
  const offset = useSharedValue(0);
  const zone = useSharedValue<SwipeZone>('none');
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const restOffset = { closed: 0, open: -ACTIONS_WIDTH, start: -width, end: width }[position];
  const taskThreshold = Math.max(MIN_TASK_THRESHOLD, width * TASK_THRESHOLD_RATIO);

  useLayoutEffect(() => {
    offset.set(0);
    zone.set('none');
  }, [itemId, offset, zone]);

  useLayoutEffect(() => {
    offset.set(withTiming(restOffset, { duration: SLIDE_DURATION_MS }));
  }, [offset, restOffset]);

  function playThresholdHaptic() {
    haptics.playEffect('selection');
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .enabled(isEnabled)
    .hitSlop({ horizontal: -EDGE_INSET })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onStart(() => {
      zone.set(position === 'open' ? 'actions' : 'none');
      scheduleOnRN(setSwipedItemId, itemId);
    })
    .onUpdate(({ translationX }) => {
      // An open row only closes, so that closing it cannot overshoot into the goal picker.
      const maxOffset = position === 'open' ? 0 : width;
      const newOffset = clamp(restOffset + translationX * directionSign, -width, maxOffset);
      const openThreshold =
        position === 'open' ? ACTIONS_WIDTH - ACTIONS_THRESHOLD : ACTIONS_THRESHOLD;
      let newZone: SwipeZone = 'none';
      if (newOffset >= GOAL_THRESHOLD) newZone = 'goal';
      else if (newOffset <= -taskThreshold) newZone = 'task';
      else if (newOffset <= -openThreshold) newZone = 'actions';
      if (newZone !== zone.get() && (newZone === 'goal' || newZone === 'task')) {
        scheduleOnRN(playThresholdHaptic);
      }
      offset.set(newOffset);
      zone.set(newZone);
    })
    .onEnd(({ velocityX }, isSuccessful) => {
      const reachedZone =
        zone.get() === 'none' ? getFlickZone(offset.get(), velocityX * directionSign) : zone.get();
      // The system cancels the touch when it recognises a gesture of its own.
      const releasedZone = isSuccessful ? reachedZone : 'none';
      const targetOffset = { goal: 0, none: 0, actions: -ACTIONS_WIDTH, task: -width }[
        releasedZone
      ];
      zone.set(releasedZone);
      offset.set(withTiming(targetOffset, { duration: SLIDE_DURATION_MS }));
      scheduleOnRN(onRelease, releasedZone);
    });

  return { gesture, offset, zone, directionSign, wasSwiped: swipedItemId === itemId };
}
