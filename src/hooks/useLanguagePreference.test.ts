import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { foregroundApp } from '../../test/foregroundApp';
import { pressControl } from '../../test/interactions';
import { createTestNotification } from '../../test/notifications';
import { createTestComment, createTestTask } from '../../test/records';
import { renderApp } from '../../test/renderApp';
import { chooseLanguage } from '../redux/thunks/language';

const task = createTestTask();

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a changed device language applies on foregrounding', async () => {
  const { services } = await renderApp();

  services.localization.getLanguageCodes = () => ['es'];
  await foregroundApp();

  expect(screen.getByRole('tab', { name: 'Jardín' })).toBeOnTheScreen();
});

test('a mounted Feed row names a deleted author in the new language', async () => {
  const comment = createTestComment({
    taskId: task.id,
    authorId: null,
    authorName: '',
    visibility: 'shared',
  });
  const { store } = await renderApp({ task: [task], comment: [comment] });
  await pressControl('Feed', 'tab');
  await screen.findByText(/Former teammate/);

  await act(() => store.dispatch(chooseLanguage('es')));

  expect(screen.getAllByText(/Cuenta eliminada/)[0]).toBeOnTheScreen();
});

test('a mounted notification row describes its event in the new language', async () => {
  const notification = createTestNotification(task, { kind: 'nudge', snippet: '' });
  const { store } = await renderApp({ task: [task], notification: [notification] });
  await pressControl('Notifications');
  await screen.findByText('Noa asks you to take a look');

  await act(() => store.dispatch(chooseLanguage('es')));

  expect(screen.getByText('Noa te pide que le eches un vistazo')).toBeOnTheScreen();
});
