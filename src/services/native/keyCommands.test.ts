import { DeviceEventEmitter } from 'react-native';
import NativeKeyCommands from '../../specs/NativeKeyCommands';
import { createKeyCommandService } from './keyCommands';

jest.mock('../../specs/NativeKeyCommands', () => ({ onCaptureCommand: jest.fn() }));

test('delivers capture commands until the listener unsubscribes', () => {
  jest
    .mocked(NativeKeyCommands.onCaptureCommand)
    .mockImplementation((handler) => DeviceEventEmitter.addListener('captureCommand', handler));
  const listener = jest.fn();
  const unsubscribe = createKeyCommandService().onCaptureCommand(listener);

  DeviceEventEmitter.emit('captureCommand');
  unsubscribe();
  DeviceEventEmitter.emit('captureCommand');

  expect(listener).toHaveBeenCalledTimes(1);
});
