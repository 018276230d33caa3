import { Dimensions } from 'react-native';

/** Sets the system text size of a 390 × 844 pt phone, until `jest.restoreAllMocks`. */
export function setFontScale(fontScale: number): void {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
}
