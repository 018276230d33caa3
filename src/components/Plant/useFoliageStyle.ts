import { useEffect, useRef } from 'react';
import {
  Easing,
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const SWAY_DEGREES = { healthy: 1.8, wilted: 0.6 };
const MIN_SWAY_PERIOD_MS = 4200;
const SWAY_PERIOD_RANGE_MS = 1800;
const GROWTH_SPRING = { damping: 8, stiffness: 140, mass: 1 };
const DROOP_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };
const IMMEDIATE = { duration: 0 };

/** Returns the animated transform of a plant's foliage. It is still under Reduce Motion. */
export function useFoliageStyle(growthStep: number, isWilted: boolean) {
  const isMotionReduced = useReducedMotion();
  const swayPhase = useSharedValue(0);
  const growthScale = useSharedValue(1);
  const droopScale = useSharedValue(1);
  const previousStateRef = useRef({ growthStep, isWilted });

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    // A random period keeps neighbouring plants out of phase.
    const duration = MIN_SWAY_PERIOD_MS + Math.random() * SWAY_PERIOD_RANGE_MS;
    swayPhase.set(withRepeat(withTiming(2 * Math.PI, { duration, easing: Easing.linear }), -1));
    return () => cancelAnimation(swayPhase);
  }, [isMotionReduced, swayPhase]);

  useEffect(() => {
    const previousState = previousStateRef.current;
    previousStateRef.current = { growthStep, isWilted };
    if (isWilted && !previousState.isWilted) {
      droopScale.set(withSequence(withTiming(1.2, IMMEDIATE), withTiming(1, DROOP_TIMING)));
    } else if (growthStep > previousState.growthStep || isWilted !== previousState.isWilted) {
      growthScale.set(withSequence(withTiming(0.7, IMMEDIATE), withSpring(1, GROWTH_SPRING)));
    }
  }, [growthStep, isWilted, droopScale, growthScale]);

  const swayDegrees = isWilted ? SWAY_DEGREES.wilted : SWAY_DEGREES.healthy;
  return useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(Math.sin(swayPhase.get()) * swayDegrees).toFixed(3)}deg` },
      { scale: growthScale.get() },
      { scaleY: droopScale.get() },
    ],
  }));
}
