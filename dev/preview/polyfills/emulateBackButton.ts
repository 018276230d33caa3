import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Escape stands in for Android's back button in sheets and modes. The newest listener runs first. */
export function emulateBackButton(): void {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((entry) => entry !== listener)) };
  };
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && !event.isComposing) {
        listeners.some((listener) =>
          listener({ type: 'hardwareBackPress', timeStamp: event.timeStamp }),
        );
      }
    },
    // react-native-web's TextInput stops key events from bubbling.
    { capture: true },
  );
}
