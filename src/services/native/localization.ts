import { getCountry, getLocales } from 'react-native-localize';
import type { LocalizationService } from '../localization';

export function createLocalizationService(): LocalizationService {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getRegionCode: () => getCountry(),
  };
}
