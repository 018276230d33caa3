import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  captureText,
  getInboxTexts,
  getTitleField,
  openCaptureSheet,
  pressReturn,
  renderCaptureSheet,
  typeText,
} from '../../../test/capture';
import { getOutboxRequests } from '../../../test/launchStore';
import { pressButton } from '../../../test/interactions';
import { flushPromises, launchApp, renderApp } from '../../../test/renderApp';
import { languagePreference } from '../../redux/localValues/preferences';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 9) }));
afterEach(() => jest.useRealTimers());

test('the tab bar opens the sheet, and Return saves and stays ready for the next item', async () => {
  const { store } = await renderApp();
  await pressButton('Capture');
  const field = await screen.findByLabelText('What’s on your mind?');

  await captureText('Buy stamps');
  await captureText('  Call Noa ');

  expect(getOutboxRequests(store)).toMatchObject([
    { body: { text: 'Buy stamps' } },
    { body: { text: '  Call Noa ' } },
  ]);
  expect(screen.getByText('2 added')).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('');
  expect(field).toHaveProp('submitBehavior', 'submit');
});

test('a capture is confirmed by a haptic and to a screen reader', async () => {
  const { services } = await renderCaptureSheet();

  await captureText('Buy stamps');

  expect(services.haptics.playedEffects).toEqual(['impact']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added to your Inbox');
});

test('blank text saves nothing', async () => {
  const { store } = await renderCaptureSheet();

  await captureText(' \u200f\u3000');

  expect(getInboxTexts(store)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('details are saved on the lines after the title, and their field closes', async () => {
  const { store } = await renderCaptureSheet();

  await typeText('Book venue');
  await pressButton('Add details');
  await typeText('Room for 80\nStep-free', screen.getByLabelText('Details'));
  await pressButton('Save');

  expect(getInboxTexts(store)).toEqual(['Book venue\nRoom for 80\nStep-free']);
  expect(screen.queryByLabelText('Details')).toBeNull();
});

test('the text returns to the field when storage fails', async () => {
  const { store, services } = await renderCaptureSheet();
  await typeText('Buy stamps');
  services.storage.isFull = true;

  await pressReturn();

  expect(getInboxTexts(store)).toEqual([]);
  expect(getTitleField()).toHaveDisplayValue('Buy stamps');
  expect(screen.queryByText('1 added')).toBeNull();
});

test('F4: Return saves the word that is still underlined and clears the field', async () => {
  const { store } = await renderCaptureSheet();
  await typeText('Water the fer');

  await pressReturn(getTitleField(), 'Water the ferns');

  expect(getInboxTexts(store)).toEqual(['Water the ferns']);
  expect(getTitleField()).toHaveDisplayValue('');
});

describe('after Return', () => {
  test('F4: keys that reach the field before it is cleared start the next item', async () => {
    const { store } = await renderCaptureSheet();
    await captureText('Buy stamps');

    await typeText('Buy stampsG');
    await typeText('Buy stampsGo');
    await pressReturn(getTitleField(), 'Buy stampsGo');

    expect(getOutboxRequests(store)).toMatchObject([
      { body: { text: 'Buy stamps' } },
      { body: { text: 'Go' } },
    ]);
  });

  test('a later paste that begins with the saved text stays whole', async () => {
    await renderCaptureSheet();
    await captureText('Chapter 1');

    await act(() => jest.advanceTimersByTimeAsync(500));
    await typeText('Chapter 12');

    expect(getTitleField()).toHaveDisplayValue('Chapter 12');
  });
});

test('F5: a two-line draft survives a language switch and a restart', async () => {
  const { store, services, unmount } = await renderCaptureSheet();
  await typeText('Book venue');
  await pressButton('Add details');
  await typeText('Room for 80', screen.getByLabelText('Details'));
  await pressButton('Close');
  await act(() => store.dispatch(languagePreference.saveValue('es')));
  unmount();

  const restartedApp = await launchApp(services);
  const field = await openCaptureSheet(restartedApp.store, '¿Qué tienes en mente?');

  expect(field).toHaveDisplayValue('Book venue');
  expect(screen.getByLabelText('Detalles')).toHaveDisplayValue('Room for 80');
});

test('F15: going offline and online changes neither the field, its text nor its cursor', async () => {
  const { services } = await renderCaptureSheet();
  await typeText('Call the plumber');
  const field = getTitleField();

  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));
  await flushPromises();

  expect(getTitleField() === field).toBe(true);
  expect(field).toHaveDisplayValue('Call the plumber');
  expect(field.props.selection).toBeUndefined();
});

test('F27: converted text is saved once, even if Return arrives twice', async () => {
  const { store } = await renderCaptureSheet();
  await typeText('かいぎ');
  await typeText('会議');

  await pressReturn(getTitleField(), '会議');
  await pressReturn(getTitleField(), '会議');

  expect(getInboxTexts(store)).toEqual(['会議']);
});

test('F28: recognising a date neither restyles nor rewrites the text being composed', async () => {
  await renderCaptureSheet();
  await typeText('あし');
  const { style } = getTitleField().props;

  await typeText('明日資料を送る');

  expect(screen.getByRole('button', { name: 'Remove Tomorrow' })).toBeOnTheScreen();
  expect(getTitleField()).toHaveDisplayValue('明日資料を送る');
  expect(getTitleField().props.style).toEqual(style);
  expect(getTitleField().props.selection).toBeUndefined();
  expect(getTitleField().children).toEqual([]);
});

test('F28: past 2,000 characters the counter blocks saving and nothing is cut', async () => {
  const { store } = await renderCaptureSheet();

  await captureText('あ'.repeat(2003));

  expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
  expect(getTitleField()).toHaveDisplayValue('あ'.repeat(2003));
  expect(getInboxTexts(store)).toEqual([]);
});

test('the limit counts code points', async () => {
  const { store } = await renderCaptureSheet();

  await captureText('🌱'.repeat(2000));

  expect(getInboxTexts(store)).toEqual(['🌱'.repeat(2000)]);
});

test.each([
  ['en', 'What’s on your mind?', 'לקנות 2 כבלי USB!', 'rtl', 'right'],
  ['he', 'מה עובר לך בראש?', 'Buy 2 cables!', 'ltr', 'left'],
] as const)(
  'F30: in the %s interface the text takes its own direction',
  async (language, label, text, writingDirection, textAlign) => {
    const { store } = await renderApp();
    await act(() => store.dispatch(languagePreference.saveValue(language)));
    const field = await openCaptureSheet(store, label);

    fireEvent.changeText(field, text);
    await flushPromises();

    expect(field).toHaveStyle({ writingDirection, textAlign });
  },
);
