import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRecords } from '../src/redux/selectors/records';
import { compareCaptureTime } from '../src/domain/inbox/inboxItem';
import type { AppStore } from '../src/redux/store';
import { sheetOpened } from '../src/redux/slices/shellSlice';
import type { TestRecords } from './records';
import { flushPromises, renderApp } from './renderApp';

const TITLE_LABEL = 'What’s on your mind?';

export async function openCaptureSheet(store: AppStore, titleLabel = TITLE_LABEL) {
  act(() => void store.dispatch(sheetOpened('capture')));
  return screen.findByLabelText(titleLabel);
}

export async function renderCaptureSheet(records?: TestRecords) {
  const app = await renderApp(records);
  await openCaptureSheet(app.store);
  return app;
}

export function getTitleField() {
  return screen.getByLabelText(TITLE_LABEL);
}

export async function typeText(text: string, field = getTitleField()) {
  fireEvent.changeText(field, text);
  await flushPromises();
}

/** `text` is what the native field holds, which can be ahead of its last change event. */
export async function pressReturn(field = getTitleField(), text: string = field.props.value) {
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await flushPromises();
}

export async function captureText(text: string, field = getTitleField()) {
  await typeText(text, field);
  await pressReturn(field);
}

/** Returns the unclarified inbox items, oldest first. */
export function getInboxItems(store: AppStore) {
  return selectRecords(store.getState(), 'inboxItem')
    .filter(({ clarificationId }) => clarificationId === null)
    .sort(compareCaptureTime);
}

export function getInboxTexts(store: AppStore): string[] {
  return getInboxItems(store).map(({ text }) => text);
}
