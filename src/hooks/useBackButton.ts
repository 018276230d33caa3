import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button in place of the navigator, while `onBack` is defined. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
