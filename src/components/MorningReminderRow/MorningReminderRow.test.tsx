import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton } from '../../../test/interactions';
import { ServicesContext } from '../../hooks/useServices';
import { morningReminderPreference } from '../../redux/localValues/reminderPreferences';
import { createAppStore } from '../../redux/store';
import { DesignProvider } from '../DesignProvider/DesignProvider';
import { MorningReminderRow } from './MorningReminderRow';

async function openSheet() {
  const services = createFakeServices();
  const store = createAppStore(services);
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <DesignProvider appearance="light" direction="ltr">
          <MorningReminderRow />
        </DesignProvider>
      </Provider>
    </ServicesContext>,
  );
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
