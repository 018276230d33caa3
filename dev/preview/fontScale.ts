/** The `localStorage` key of the simulated system text size, such as "2" for 200%. */
export const FONT_SCALE_KEY = 'tendril.fontScale';

export function getFontScale(): number {
  return Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
}
