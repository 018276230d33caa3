import { useNavigationState, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import type { RootState } from '../redux/store';
import { useAppSelector } from './useAppStore';

/**
 * Like `useAppSelector`, for a costly selector in a tab. While another tab is selected or
 * `isEnabled` is false, it returns the last result without calling `selector`.
 */
export function useTabSelector<Result>(
  selector: (state: RootState) => Result,
  isEnabled = true,
): Result {
  const { key } = useRoute();
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const lastResultRef = useRef<Result>(undefined);
  return useAppSelector((state) => {
    if ((isTabSelected && isEnabled) || lastResultRef.current === undefined) {
      lastResultRef.current = selector(state);
    }
    return lastResultRef.current;
  });
}
