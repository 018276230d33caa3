import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the current time. Render from this and not from `Date.now()`, whose result React Compiler
 * caches. It advances each minute and on foregrounding, while `isEnabled` is true.
 */
export function useCurrentTimestamp(isEnabled = true): number {
  const [timestamp, setTimestamp] = useState(Date.now);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function refreshTimestamp() {
      if (AppState.currentState !== 'background') {
        setTimestamp(Date.now());
      }
    }
    refreshTimestamp();
    const interval = setInterval(refreshTimestamp, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTimestamp);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [isEnabled]);

  return timestamp;
}
