import { createLocalizationService } from './localization';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'ES',
  getLocales: () => [
    { languageCode: 'he', countryCode: 'IL', languageTag: 'he-IL', isRTL: true },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
  ],
}));

test('returns the language codes in order of preference', () => {
  expect(createLocalizationService().getLanguageCodes()).toEqual(['he', 'en']);
});

test("returns the device's region, not that of the preferred language", () => {
  expect(createLocalizationService().getRegionCode()).toBe('ES');
});
