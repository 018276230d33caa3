import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { subscribeToToasts, type Toast } from './showToast';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** A screen change within this time of a toast is taken to result from the same action. */
const SAME_ACTION_INTERVAL_MS = 1000;

/** Returns the visible toast, which it announces to screen readers and hides after a timeout. */
export function useCurrentToast(): { toast: Toast | null; hideToast: () => void } {
  const [toast, setToast] = useState<Toast | null>(null);
  const survivesScreenChange = useRef(false);

  useLayoutEffect(
    () =>
      subscribeToToasts({
        onShow(newToast) {
          // A distance from the bottom suits only the screen that measured it.
          survivesScreenChange.current = typeof newToast.position !== 'object';
          setToast(newToast);
        },
        onScreenChange() {
          if (!survivesScreenChange.current) setToast(null);
        },
      }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.durationMs ?? (toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    const timers = [
      setTimeout(() => (survivesScreenChange.current = false), SAME_ACTION_INTERVAL_MS),
      setTimeout(() => setToast(null), duration),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [toast]);

  return { toast, hideToast: () => setToast(null) };
}
