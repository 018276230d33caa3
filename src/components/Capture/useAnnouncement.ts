import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader whenever it changes, after the echo of the typed key. */
export function useAnnouncement(message: string, isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [isEnabled, message]);
}
