import { screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressControl } from '../../../test/interactions';
import { createTestNotification } from '../../../test/notifications';
import { createTestTask } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const posters = createTestTask({ title: 'Print the posters' });
const venue = createTestTask({ title: 'Book venue' });
const postersNotification = createTestNotification(posters);
const venueNotification = createTestNotification(venue, { kind: 'nudge', snippet: '' });
const notifications = [postersNotification, venueNotification];

async function openNotifications() {
  const app = await renderApp({ task: [posters, venue], notification: notifications });
  await pressControl('Notifications');
  return app;
}

test('lists the tasks by their newest notification', async () => {
  await openNotifications();

  const headings = await screen.findAllByRole('heading', { name: /posters|venue/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Book venue', 'Print the posters']);
});

test('opening a task marks only its notifications as read', async () => {
  const { store } = await openNotifications();

  await pressControl(/^Unread, Noa asks you to take a look/);

  expect(getOutboxRequests(store)).toEqual([
    { operation: 'markNotificationsRead', body: { ids: [venueNotification.id] } },
  ]);
});

test('all can be marked as read', async () => {
  await openNotifications();

  await pressControl('Mark all as read');

  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  expect(screen.getByText('Proof approved')).toBeOnTheScreen();
});
