import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { openSettings } from '../../../test/openSettings';
import { morningReminderPreference } from '../../redux/localValues/reminderPreferences';

async function openSheet() {
  const { store } = await openSettings();
  await pressButton(/Morning reminder/);
  return store;
}

test('saving a later time stores it and explains the permission', async () => {
  const store = await openSheet();

  await pressButton('Later');
  await pressButton(/^Remind me at/);

  expect(morningReminderPreference.selectValue(store.getState())).toEqual({
    isEnabled: true,
    time: 495,
  });
  expect(await screen.findByText('Let nothing slip by')).toBeOnTheScreen();
});

test('turning the reminder off shows Off', async () => {
  await openSheet();

  await pressButton('Turn off');

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('the presets are morning times', async () => {
  const store = await openSheet();

  await pressButton(/^7:00/);
  await pressButton(/^Remind me at/);

  expect(morningReminderPreference.selectValue(store.getState()).time).toBe(420);
});
