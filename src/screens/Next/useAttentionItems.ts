import { useEffect, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { AttentionItem } from '../../domain/next/findAttentionItems';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTabSelector } from '../../hooks/useTabSelector';
import { useToday } from '../../hooks/useToday';
import { selectAttentionItems } from '../../redux/selectors/next';
import { selectActiveFollowUps } from '../../redux/selectors/reminders';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Returns what needs attention. It changes at midnight and whenever a follow-up becomes due. */
export function useAttentionItems(): AttentionItem[] {
  const today = useToday();
  const followUps = useAppSelector(
    (state) => selectActiveFollowUps(state).map(({ followUp }) => followUp),
    shallowEqual,
  );
  const [now, refreshNow] = useReducer(() => Date.now(), undefined, Date.now);

  useEffect(() => {
    const timestamps = followUps.map(({ remindAt }) => Date.parse(remindAt));
    const nextTimestamp = Math.min(...timestamps.filter((timestamp) => timestamp > now));
    if (nextTimestamp === Infinity) {
      return;
    }
    const timer = setTimeout(refreshNow, Math.min(nextTimestamp - Date.now(), MAX_TIMEOUT_MS));
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [followUps, now]);

  const dueFollowUps = useMemo(
    () => followUps.filter(({ remindAt }) => Date.parse(remindAt) <= now),
    [followUps, now],
  );
  return useTabSelector((state) => selectAttentionItems(state, dueFollowUps, today));
}
