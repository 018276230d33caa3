import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('the date changes at local midnight', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-10');
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe('2027-03-11');
});

test('the date changes on foregrounding after timers were suspended', () => {
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date(2027, 2, 14, 8));
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
  expect(result.current).toBe('2027-03-14');
});
