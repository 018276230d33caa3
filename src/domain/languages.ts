export const LANGUAGES = ['en', 'he', 'es', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export type TextDirection = 'ltr' | 'rtl';

export function getLanguageDirection(language: Language): TextDirection {
  return language === 'he' ? 'rtl' : 'ltr';
}
