import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLanguageDirection, type Language } from '../domain/languages';
import { isolateText } from '../domain/text/isolateText';
import { resolveLanguage } from './resolveLanguage';
import { resources } from './resources';

/** The instance behind `useTranslation`. Switch language with `i18n.changeLanguage`. */
export const i18n = createInstance();

export function getCurrentLanguage(): Language {
  return resolveLanguage([i18n.language]);
}

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {
    // Native text needs no HTML escaping, so the escape hook applies bidi isolation instead.
    escapeValue: true,
    escape: (value) => isolateText(value, getLanguageDirection(getCurrentLanguage())),
  },
});
