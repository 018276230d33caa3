import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/languages';
import { i18n } from './i18n';
import { resolveLanguage } from './resolveLanguage';

/** Returns the interface language and re-renders when it changes. */
export function useLanguage(): Language {
  return resolveLanguage([useTranslation('common', { i18n }).i18n.language]);
}
