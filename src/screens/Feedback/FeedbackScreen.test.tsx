import { fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { enterText, pressButton } from '../../../test/interactions';
import { openSettings } from '../../../test/openSettings';
import { flushPromises } from '../../../test/renderApp';

async function enterFeedback(text: string) {
  const app = await openSettings();
  await pressButton('Send feedback');
  await enterText('Your feedback', text);
  return app;
}

test('a draft survives a restart', async () => {
  const { services, unmount } = await enterFeedback('More plants');
  unmount();

  await openSettings(services);
  await pressButton('Send feedback');

  expect(screen.getByDisplayValue('More plants')).toBeOnTheScreen();
});

test('a double tap sends the feedback once', async () => {
  const { store } = await enterFeedback('More plants');

  const sendButton = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await flushPromises();

  expect(getOutboxRequests(store)).toMatchObject([
    { operation: 'createFeedback', body: { text: 'More plants' } },
  ]);
});
