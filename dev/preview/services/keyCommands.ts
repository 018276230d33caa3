import type { KeyCommandService } from '../../../src/services/keyCommands';
import { createEmitter } from '../../createEmitter';

/** Browsers reserve Command-N and Ctrl-N for a new window, so Alt-N is accepted too. */
export function createPreviewKeyCommands(): KeyCommandService {
  const captureCommands = createEmitter<void>();

  function handleKeyDown(event: KeyboardEvent) {
    if (event.code === 'KeyN' && (event.metaKey || event.ctrlKey || event.altKey)) {
      event.preventDefault();
      captureCommands.emit();
    }
  }

  // react-native-web's TextInput stops key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });

  return { onCaptureCommand: captureCommands.subscribe };
}
