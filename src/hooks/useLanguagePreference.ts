import { useLayoutEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Language } from '../domain/languages';
import { i18n } from '../i18n';
import { resolveLanguagePreference } from '../i18n/resolveLanguage';
import { languagePreference } from '../redux/localValues/preferences';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Android keeps the app running when the user changes the device's language. */
function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps the interface in the preferred language, and returns that language. */
export function useLanguagePreference(): Language {
  const { localization } = useServices();
  const preference = useAppSelector(languagePreference.selectValue);
  const language = useSyncExternalStore(subscribeToAppState, () =>
    resolveLanguagePreference(preference, localization.getLanguageCodes()),
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return language;
}
