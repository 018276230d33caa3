import { fireEvent, screen } from '@testing-library/react-native';
import type { Entitlement } from '../src/domain/records';
import { TEST_USER } from './records';
import { flushPromises } from './renderApp';

export const TEST_ENTITLEMENT: Entitlement = {
  id: TEST_USER.id,
  plan: 'yearly',
  expiresAt: '2100-01-01T12:00:00.000Z',
};

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}
