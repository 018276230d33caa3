import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';
import {
  addDays,
  getStartOfDay,
  toCalendarDate,
  type CalendarDate,
} from '../domain/dates/calendarDate';

// All subscribers share one timer and one AppState subscription: every list row is a subscriber.
const listeners = new Set<() => void>();
let midnightTimer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

function scheduleMidnightTimer() {
  clearTimeout(midnightTimer);
  const nextMidnight = getStartOfDay(addDays(getToday(), 1));
  midnightTimer = setTimeout(notifyListeners, nextMidnight.getTime() - Date.now());
}

function notifyListeners() {
  scheduleMidnightTimer();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    scheduleMidnightTimer();
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(midnightTimer);
      appStateSubscription?.remove();
    }
  };
}

/** Returns the device's current date. Re-renders at local midnight and on foregrounding. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribe, getToday);
}
