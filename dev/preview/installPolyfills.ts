import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';
import { emulateFontScale } from './emulateFontScale';
import { emulateScrollLock } from './emulateScrollLock';
import { emulateInitialCursor, emulateSubmitBehavior } from './emulateTextInput';

/** Adds the React Native APIs that the app's libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  // @gorhom/bottom-sheet calls it whenever a text input loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  emulateSubmitBehavior();
  emulateInitialCursor();
  emulateScrollLock();
  emulateFontScale();
  // The capture editor queues its announcements. A browser has no such API.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
}
