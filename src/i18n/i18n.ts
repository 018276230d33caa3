import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLanguageDirection, type Language } from '../domain/languages';
import { isolateText } from '../domain/text/isolateText';
import { truncateText } from '../domain/text/truncateText';
import { resolveLanguage } from './resolveLanguage';
import { resources } from './resources';

/** Keeps the rest of a sentence visible in a toast or a sheet's title. */
const MAX_TRUNCATED_LENGTH = 28;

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

// A message applies this format as `{{title, truncated}}`.
i18n.services.formatter?.add('truncated', (text: string) =>
  truncateText(text, MAX_TRUNCATED_LENGTH),
);
