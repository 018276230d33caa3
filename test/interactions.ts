import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, 'button');
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}
