import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button/Button';
import { Sheet } from './Sheet';

function StackedSheets() {
  const [depth, setDepth] = useState(0);
  return (
    <>
      <Button label="Open first" onPress={() => setDepth(1)} />
      <Sheet isOpen={depth >= 1} onClose={() => setDepth(0)} title="First">
        <Button label="Open second" onPress={() => setDepth(2)} />
        <Sheet isOpen={depth >= 2} onClose={() => setDepth(1)} title="Second">
          {null}
        </Sheet>
      </Sheet>
    </>
  );
}

async function openSheet(name: 'First' | 'Second') {
  fireEvent.press(screen.getByRole('button', { name: `Open ${name.toLowerCase()}` }));
  await screen.findByRole('heading', { name });
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen from screen readers', async () => {
  renderComponent(<StackedSheets />);
  await openSheet('First');
  expect(screen.queryByRole('button', { name: 'Open first' })).toBeNull();
});

test('closing a sheet removes its content', async () => {
  renderComponent(<StackedSheets />);
  await openSheet('First');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

test('a sheet opens again after it has closed', async () => {
  renderComponent(<StackedSheets />);
  await openSheet('First');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await openSheet('First');
  expect(screen.getByRole('button', { name: 'Open second' })).toBeOnTheScreen();
});

test('Android back closes only the topmost sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderComponent(<StackedSheets />);
  await openSheet('First');
  await openSheet('Second');
  const latestListener = addEventListener.mock.lastCall?.[1];
  act(() => void latestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));
  expect(screen.getByRole('heading')).toHaveTextContent('First');
});
