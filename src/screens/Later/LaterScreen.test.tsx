import { screen } from '@testing-library/react-native';
import { renderInbox } from '../../../test/inbox';
import { pressButton } from '../../../test/interactions';
import { createTestInboxItem } from '../../../test/records';

const someday = createTestInboxItem({ text: 'Learn to bake', snoozed: true });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

test('groups items by return date, with Someday last', async () => {
  const dated = createTestInboxItem({ snoozed: true, snoozedUntil: '2099-03-12' });
  await renderInbox({ inboxItem: [someday, dated] });
  await pressButton('2 items waiting in Later');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Later',
    '12 Mar 2099',
    'Someday',
  ]);
});

test('Bring back returns an item to the Inbox', async () => {
  await renderInbox({ inboxItem: [someday] });
  await pressButton('1 item waiting in Later');
  await pressButton('Bring back');
  await pressButton('Back to Inbox');
  expect(screen.getByText('1 to clarify')).toBeOnTheScreen();
});

test('Change date moves an item to another section', async () => {
  await renderInbox({ inboxItem: [someday] });
  await pressButton('1 item waiting in Later');
  await pressButton('Change date');
  await pressButton('Tomorrow');
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});
