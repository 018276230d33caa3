import { createTestClarification } from '../../../test/inboxRecords';
import { createTestInboxItem } from '../../../test/records';
import type { Clarification } from '../records';
import { countClarifiedItems, listRecentClarifications, listWeekHistory } from './inboxHistory';

const TODAY = '2027-03-10';

/** Returns the instant of a local `hour` on a day of March 2027. */
const getInstant = (day: number, hour: number) => new Date(2027, 2, day, hour).toISOString();

const createItem = (id: string, day: number, hour: number) =>
  createTestInboxItem({ id, capturedAt: getInstant(day, hour) });

const createOutcome = (
  inboxItemId: string,
  day: number,
  hour: number,
  fields?: Partial<Clarification>,
) => createTestClarification({ inboxItemId, clarifiedAt: getInstant(day, hour), ...fields });

function listZeroDays(...records: [Parameters<typeof listWeekHistory>[0], Clarification[]]) {
  return listWeekHistory(...records, TODAY)
    .filter(({ hasReachedZero }) => hasReachedZero)
    .map(({ date }) => Number(date.slice(-2)));
}

describe('listWeekHistory', () => {
  test('lists seven days that end today, none ticked for a new account', () => {
    expect(listWeekHistory([], [], TODAY)).toEqual(
      ['04', '05', '06', '07', '08', '09', '10'].map((day) => ({
        date: `2027-03-${day}`,
        hasReachedZero: false,
      })),
    );
  });

  test('ticks a day that reached zero although an item arrived later', () => {
    const items = [createItem('a', 8, 9), createItem('b', 8, 20)];
    expect(listZeroDays(items, [createOutcome('a', 8, 10)])).toEqual([8]);
  });

  test('does not tick a day on which one item stayed', () => {
    const items = [createItem('a', 8, 9), createItem('b', 8, 9)];
    expect(listZeroDays(items, [createOutcome('a', 8, 10), createOutcome('b', 10, 10)])).toEqual([
      10,
    ]);
  });

  test('ticks a day that was empty throughout, but not one that only started empty', () => {
    const items = [createItem('a', 5, 9), createItem('b', 7, 9)];
    expect(listZeroDays(items, [createOutcome('a', 5, 10)])).toEqual([5, 6]);
  });

  test('counts a snoozed item again from its return date', () => {
    const snooze = createOutcome('a', 6, 10, { outcome: 'snoozed', snoozedUntil: '2027-03-08' });
    expect(listZeroDays([createItem('a', 4, 9)], [snooze])).toEqual([6, 7]);
  });

  test('counts a someday item again from when it was brought back', () => {
    const clarifications = [
      createOutcome('a', 6, 10, { outcome: 'snoozed' }),
      createOutcome('a', 8, 10, { outcome: 'snoozed', snoozedUntil: '2027-03-08' }),
    ];
    expect(listZeroDays([createItem('a', 4, 9)], clarifications)).toEqual([6, 7]);
  });

  test('ignores an item that was clarified before its capture by a slow clock', () => {
    const items = [createItem('a', 9, 12), createItem('b', 9, 8)];
    expect(listZeroDays(items, [createOutcome('a', 9, 11), createOutcome('b', 10, 9)])).toEqual([
      10,
    ]);
  });
});

test('countClarifiedItems counts today’s items once each, without those brought back', () => {
  const clarifications = [
    createOutcome('a', 9, 23),
    createOutcome('b', 10, 8, { outcome: 'snoozed' }),
    createOutcome('b', 10, 9),
    createOutcome('c', 10, 9, { outcome: 'snoozed', snoozedUntil: TODAY }),
  ];
  expect(countClarifiedItems(clarifications, TODAY)).toBe(1);
});

test('listRecentClarifications keeps 30 days of final outcomes, newest first', () => {
  const clarifications = [
    createOutcome('expired', -21, 23),
    createOutcome('oldest', -20, 0),
    createOutcome('snoozed', 9, 9, { outcome: 'snoozed' }),
    createOutcome('newest', 10, 9),
  ];
  expect(
    listRecentClarifications(clarifications, TODAY).map(({ inboxItemId }) => inboxItemId),
  ).toEqual(['newest', 'oldest']);
});
