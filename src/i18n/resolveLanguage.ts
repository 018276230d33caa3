import { LANGUAGES, type Language } from '../domain/languages';

/** Returns the first supported language in `languageCodes` (such as `es` or `es-MX`), or English. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  for (const languageCode of languageCodes) {
    const baseCode = languageCode.toLowerCase().split(/[-_]/)[0];
    // Android before version 15 reports Hebrew by its former code.
    const currentCode = baseCode === 'iw' ? 'he' : baseCode;
    const language = LANGUAGES.find((candidate) => candidate === currentCode);
    if (language) {
      return language;
    }
  }
  return 'en';
}

/** Returns the chosen language or, for `system`, the best match of `systemLanguageCodes`. */
export function resolveLanguagePreference(
  preference: Language | 'system',
  systemLanguageCodes: readonly string[],
): Language {
  return preference === 'system' ? resolveLanguage(systemLanguageCodes) : preference;
}
