import NativeKeyCommands from '../../specs/NativeKeyCommands';
import type { KeyCommandService } from '../keyCommands';

export function createKeyCommandService(): KeyCommandService {
  return {
    onCaptureCommand(listener) {
      const subscription = NativeKeyCommands.onCaptureCommand(() => listener());
      return () => subscription.remove();
    },
  };
}
