import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap, and shorter than it takes to read a title. */
export const TAP_GUARD_DURATION_MS = 350;

/** True for a moment after `itemId` changes, while a tap is still meant for the previous item. */
export function useTapGuard(itemId: string): boolean {
  const [settledItemId, setSettledItemId] = useState(itemId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledItemId(itemId), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [itemId]);
  return settledItemId !== itemId;
}
