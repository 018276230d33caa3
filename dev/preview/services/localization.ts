import type { LocalizationService } from '../../../src/services/localization';

export function createPreviewLocalization(): LocalizationService {
  return {
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
  };
}
