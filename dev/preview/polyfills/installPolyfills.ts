import { AccessibilityInfo, TextInput } from 'react-native';
import { emulateBackButton } from './emulateBackButton';
import { emulateFontScale } from './emulateFontScale';
import { emulateScrollLock } from './emulateScrollLock';
import { emulateInitialCursor, emulateSubmitBehavior } from './emulateTextInput';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

/** Adds the React Native APIs and behaviours that react-native-web lacks. */
export function installPolyfills(): void {
  // @gorhom/bottom-sheet calls it whenever a text input loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  emulateBackButton();
  emulateSubmitBehavior();
  emulateInitialCursor();
  emulateScrollLock();
  emulateFontScale();
  suppressClickAfterDrag();
  // The capture editor queues its announcements. A browser has no such API.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
}
