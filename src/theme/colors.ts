export const LIGHT_COLORS = {
  background: '#F6F9F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F0',
  border: '#E5E7EB',
  /** Outline of an unchecked control: at least 3:1 against `surface`. */
  controlBorder: '#858E8A',
  text: '#111827',
  textMuted: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  /** For rings and bars only: its contrast is too low for text. */
  accent: '#10B981',
  tint: '#D1FAE5',
  onTint: '#065F46',
  /** Background of a healthy plant. */
  tintMuted: '#EAF8F0',
  warningTint: '#FEF3C7',
  warning: '#92400E',
  dangerTint: '#FEE2E2',
  danger: '#B91C1C',
  infoTint: '#DBEAFE',
  info: '#1D4ED8',
  toast: '#12241B',
  onToast: '#F9FAFB',
  toastAction: '#6EE7B7',
  scrim: '#0B110D',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0B110D',
  surface: '#15201A',
  surfaceMuted: '#202E26',
  border: '#273F32',
  controlBorder: '#75857C',
  text: '#F9FAFB',
  textMuted: '#9CA3AF',
  primary: '#34D399',
  onPrimary: '#0B110D',
  accent: '#34D399',
  tint: '#064E3B',
  onTint: '#A7F3D0',
  tintMuted: '#1B2C23',
  warningTint: '#3A2E10',
  warning: '#FCD34D',
  dangerTint: '#431A1A',
  danger: '#FCA5A5',
  infoTint: '#172B4D',
  info: '#93C5FD',
  toast: '#2C4236',
  onToast: '#F9FAFB',
  toastAction: '#6EE7B7',
  scrim: '#000000',
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

/** The color pairs of tags, chips, banners and avatars. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  tint: { background: 'tint', foreground: 'onTint' },
  info: { background: 'infoTint', foreground: 'info' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
