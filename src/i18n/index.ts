export { getCurrentLanguage, i18n } from './i18n';
export { resolveLanguage } from './resolveLanguage';
export { useFormatters } from './useFormatters';
export { useLanguage } from './useLanguage';
