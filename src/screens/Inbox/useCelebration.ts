import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

export const CELEBRATION_DURATION_MS = 1100;

/** True for a moment after `itemCount` falls to zero, as soon as the Inbox `isFocused`. */
export function useCelebration(itemCount: number, isFocused: boolean): boolean {
  const { haptics } = useServices();
  const [hadItems, setHadItems] = useState(false);
  if (itemCount > 0 && !hadItems) {
    setHadItems(true);
  }
  const isCelebrating = hadItems && itemCount === 0 && isFocused;
  useEffect(() => {
    if (!isCelebrating) {
      return;
    }
    haptics.playEffect('success');
    const timer = setTimeout(() => setHadItems(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, isCelebrating]);
  return isCelebrating;
}
