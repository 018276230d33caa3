import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the current time. It advances on focus, on foregrounding and each minute, but only while
 * the screen is focused and the app is in the foreground.
 */
export function useRefreshTimestamp(): number {
  const [timestamp, setTimestamp] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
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
    }, []),
  );

  return timestamp;
}
