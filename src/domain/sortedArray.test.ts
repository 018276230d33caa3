import { findPrefixLength, insertSorted, removeSorted } from './sortedArray';

const compareNumbers = (first: number, second: number) => first - second;

test.each([
  [[], 0],
  [[5, 6], 0],
  [[1, 2, 5], 2],
  [[1, 2], 2],
])('the prefix of %j below 3 has length %i', (items, expectedLength) => {
  expect(findPrefixLength(items, (item) => item < 3)).toBe(expectedLength);
});

test('unsorted additions are inserted before, between and after the items', () => {
  expect(insertSorted([2, 5], [6, 1, 4, 3], compareNumbers)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('an added item follows the items that it ties with', () => {
  const compareLengths = (first: string, second: string) => first.length - second.length;

  expect(insertSorted(['a', 'bb'], ['c'], compareLengths)).toEqual(['a', 'c', 'bb']);
});

test('removal keeps the order of the other items', () => {
  expect(removeSorted([1, 2, 3, 4, 5], [5, 1, 3], compareNumbers)).toEqual([2, 4]);
});

test.each([insertSorted, removeSorted])('%p returns the same array for no change', (update) => {
  const items = [1, 2];

  expect(update(items, [], compareNumbers)).toBe(items);
});
