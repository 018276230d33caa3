export interface LocalizationService {
  /** Returns the user's preferred ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Returns the device's ISO 3166-1 alpha-2 region code. */
  getRegionCode(): string;
}
