import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { captureText, typeText } from '../../../test/capture';
import { createSignedInServices, getOutboxRequests, launchStore } from '../../../test/launchStore';
import { pressButton, pressControl } from '../../../test/interactions';
import { createTestContext } from '../../../test/records';
import { renderComponent } from '../../../test/renderComponent';
import { DesignProvider } from '../DesignProvider/DesignProvider';
import { ContextSheet } from './ContextSheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function ContextChoice({ onClose }: { onClose: () => void }) {
  const [contextIds, setContextIds] = useState<string[]>([]);
  return <ContextSheet isOpen onClose={onClose} contextIds={contextIds} onChange={setContextIds} />;
}

async function renderSheet(names: string[]) {
  const services = await createSignedInServices({
    context: names.map((name) => createTestContext({ name })),
  });
  const store = await launchStore(services);
  const onClose = jest.fn();
  // A sheet's content renders inside DesignProvider, so the store must be above one.
  renderComponent(
    <Provider store={store}>
      <DesignProvider appearance="light" direction="ltr">
        <ContextChoice onClose={onClose} />
      </DesignProvider>
    </Provider>,
  );
  return { store, onClose, field: await screen.findByLabelText('New context') };
}

test('several contexts can be chosen', async () => {
  await renderSheet(['Home', 'Office', 'Errands']);

  await pressControl('Home', 'checkbox');
  await pressControl('Errands', 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('a typed name becomes a manual context, already chosen', async () => {
  const { store, field } = await renderSheet([]);

  await captureText(' @Errands ', field);

  expect(getOutboxRequests(store)).toMatchObject([{ body: { name: 'Errands', type: 'manual' } }]);
  expect(await screen.findByRole('checkbox', { name: 'Errands', checked: true })).toBeOnTheScreen();
});

test('the name of an existing context chooses it', async () => {
  const { store, field } = await renderSheet(['Office']);

  await captureText('office', field);

  expect(getOutboxRequests(store)).toEqual([]);
  expect(await screen.findByRole('checkbox', { name: 'Office', checked: true })).toBeOnTheScreen();
});

test('a name over the limit stays in the field', async () => {
  const { store, field } = await renderSheet([]);

  await captureText('x'.repeat(61), field);

  expect(getOutboxRequests(store)).toEqual([]);
  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
});

test.each([
  ['adds a typed name and closes', 'Errands', [{ body: { name: 'Errands' } }], 1],
  ['closes with a blank name', ' ', [], 1],
  ['stays open with a name over the limit', 'x'.repeat(61), [], 0],
])('Done %s', async (_description, name, requests, closeCount) => {
  const { store, field, onClose } = await renderSheet([]);
  await typeText(name, field);

  await pressButton('Done');

  expect(getOutboxRequests(store)).toMatchObject(requests);
  expect(onClose).toHaveBeenCalledTimes(closeCount);
});
