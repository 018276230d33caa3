import { fireEvent, screen } from '@testing-library/react-native';
import type { TestRecords } from './records';
import { flushPromises, renderApp } from './renderApp';

export async function renderInbox(records: TestRecords = {}) {
  const app = await renderApp(records, { url: 'tendril://inbox' });
  await screen.findByRole('heading', { name: 'Inbox' });
  return app;
}

export async function performRowAction(title: string, actionName: string) {
  const row = await screen.findByRole('button', { name: title });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}
