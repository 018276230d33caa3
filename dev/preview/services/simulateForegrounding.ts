/** Makes react-native-web's `AppState` report `active` again, so that the app reads the device. */
export function simulateForegrounding(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
