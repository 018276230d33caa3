import { choosePickerGoals } from './pickerGoals';

/** Nine goals in the Garden's order, with the day of their last activity. */
const GOALS = [9, 1, 8, 3, 2, 4, 5, 6, 7].map((day, index) => ({
  id: 'abcdefghi'.charAt(index),
  lastActivityAt: `2027-03-0${day}T09:00:00.000Z`,
}));

const joinIds = (goals: { id: string }[]) => goals.map(({ id }) => id).join('');

test('chooses the seven most recently active goals, in the Garden’s order', () => {
  expect(joinIds(choosePickerGoals(GOALS))).toBe('acdfghi');
});

test('keeps pinned goals although others were active since', () => {
  expect(joinIds(choosePickerGoals(GOALS, [...'abcdefg']))).toBe('abcdefg');
});
