import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  getInboxItems,
  getInboxTexts,
  getTitleField,
  renderCaptureSheet,
  typeText,
} from '../../../test/capture';
import { createSignedInServices } from '../../../test/launchStore';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { foregroundApp } from '../../../test/foregroundApp';
import { pressButton } from '../../../test/interactions';
import { createTestGoal } from '../../../test/records';
import { flushPromises, launchApp, renderApp } from '../../../test/renderApp';
import type { SharedTextEntry } from '../../services/sharedText';

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});
afterEach(() => jest.useRealTimers());

async function launchWithShare(parts: Partial<SharedTextEntry>) {
  const services = await createSignedInServices({ goal: [createTestGoal({ title: 'Launch' })] });
  services.sharedText.addEntry(parts);
  return launchApp(services);
}

test.each([
  ['tendril://capture', ''],
  ['tendril://capture?text=', ''],
  ['tendril://capture?text=Buy%20stamps', 'Buy stamps'],
  ['TENDRIL://capture/?source=widget&text=Buy+stamps', 'Buy stamps'],
  ['tendril://capture?text=100%%20sure?%20a=b', '100% sure? a=b'],
  ['tendril://capture?text=%E4%BC%9A%E8%AD%B0%20%23x', '会議 #x'],
])('%s opens the sheet with "%s" and saves nothing', async (url, text) => {
  const { store } = await renderApp({}, { url });

  expect(await screen.findByLabelText('What’s on your mind?')).toHaveDisplayValue(text);
  expect(getInboxTexts(store)).toEqual([]);
});

test('F6: a link adds its text to the draft, which can then become two items', async () => {
  const { store, services } = await renderCaptureSheet();
  await typeText('Call the plumber');

  act(() => services.deepLinks.openUrl('tendril://capture?text=Buy%20stamps'));
  await flushPromises();
  expect(getInboxTexts(store)).toEqual([]);
  await pressButton('Add 2 items');

  expect(getInboxTexts(store)).toEqual(['Call the plumber', 'Buy stamps']);
});

test('F6: a share is saved on foregrounding and leaves the draft alone', async () => {
  const { store, services } = await renderCaptureSheet();
  await typeText('Call the plumber');
  services.sharedText.addEntry({ text: 'Buy stamps' });

  await foregroundApp();

  expect(getInboxTexts(store)).toEqual(['Buy stamps']);
  expect(getTitleField()).toHaveDisplayValue('Call the plumber');
  expect(services.sharedText.entries).toEqual([]);
});

test.each([
  [{ title: 'Ferns', url: 'https://example.com/a' }, 'Ferns\nhttps://example.com/a'],
  [{ title: 'Ferns', text: 'https://example.com/a' }, 'Ferns\nhttps://example.com/a'],
  [
    { title: 'Ferns', text: 'Ferns https://example.com/a', url: 'https://example.com/a' },
    'Ferns https://example.com/a',
  ],
  [{ text: 'Tweet about #Launch' }, 'Tweet about #Launch'],
])('the share %j reaches the Inbox with each part once', async (parts, text) => {
  const { store } = await launchWithShare(parts);

  expect(getInboxTexts(store)).toEqual([text]);
});

test('a share is dated, and its date resolved, when it was shared', async () => {
  const sharedAt = new Date(2026, 5, 3, 12);

  const { store } = await launchWithShare({
    text: 'Pay rent tomorrow',
    sharedAt: sharedAt.getTime(),
  });

  expect(getInboxItems(store)).toMatchObject([
    { capturedAt: sharedAt.toISOString(), tokens: [{ kind: 'date', value: '2026-06-04' }] },
  ]);
});

test.each([
  ['between words', 'seedling '.repeat(500).trim(), [1998, 1998, 503]],
  ['between code points', '🌱'.repeat(2001), [2000, 1]],
])('a long share is split %s, and nothing is cut', async (_boundary, text, lengths) => {
  const { store } = await launchWithShare({ text });

  expect(getInboxTexts(store).map((piece) => Array.from(piece).length)).toEqual(lengths);
  expect(getInboxTexts(store).join('')).toBe(text);
});

test('a share is saved once when the app is killed before acknowledging it', async () => {
  const services = await createSignedInServices();
  services.sharedText.addEntry({ text: 'Buy stamps' });
  jest.spyOn(services.sharedText, 'acknowledgeEntry').mockReturnValueOnce(new Promise(() => {}));
  (await launchApp(services)).unmount();

  const { store } = await launchApp(services);

  expect(store.getState().outbox.items).toHaveLength(1);
  expect(services.sharedText.entries).toEqual([]);
});

test('a share stays queued while storage is full', async () => {
  const { services } = await renderApp();
  services.storage.isFull = true;
  services.sharedText.addEntry({ text: 'Buy stamps' });

  await foregroundApp();

  expect(services.sharedText.entries).toMatchObject([{ text: 'Buy stamps' }]);
});

test('a share stays queued while nobody is signed in', async () => {
  const services = createFakeServices();
  services.sharedText.addEntry({ text: 'Buy stamps' });

  await launchApp(services);

  expect(services.sharedText.entries).toMatchObject([{ text: 'Buy stamps' }]);
});
