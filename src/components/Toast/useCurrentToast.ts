import { useEffect, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { subscribeToToasts, type Toast } from './showToast';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

/** Returns the visible toast, which it announces to screen readers and hides after a timeout. */
export function useCurrentToast(): { toast: Toast | null; hideToast: () => void } {
  const [toast, setToast] = useState<Toast | null>(null);

  useLayoutEffect(() => subscribeToToasts(setToast), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.durationMs ?? (toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return { toast, hideToast: () => setToast(null) };
}
