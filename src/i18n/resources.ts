import * as en from './locales/en';
import * as es from './locales/es';
import * as he from './locales/he';
import * as ja from './locales/ja';

/** Namespaces by language. Register a namespace with one export in each `locales/<language>/index.ts`. */
export const resources = { en, he, es, ja };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
