import { createTestContext } from '../../../test/records';
import { getTokenIcon } from './getTokenIcon';

test.each([
  ['manual', 'at-sign'],
  ['place', 'map-pin'],
] as const)('a %s context has the icon %s', (type, expectedIcon) => {
  const context = createTestContext({ type });
  expect(getTokenIcon({ kind: 'context', value: context.id }, [context])).toBe(expectedIcon);
});
