import { useCallback } from 'react';
import type { LocalValue } from '../redux/localValues/localValue';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Like `useState`, for a value that is stored on the device. Null restores the default. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [Value, (value: Value | null) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(localValue.selectValue);
  const setValue = useCallback(
    (newValue: Value | null) => void dispatch(localValue.saveValue(newValue)),
    [dispatch, localValue],
  );
  return [value, setValue];
}
