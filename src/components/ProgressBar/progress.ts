import type { AccessibilityProps } from 'react-native';

/** Limits `progress` to 0–1. NaN, as from 0 ÷ 0, becomes 0. */
export function clampProgress(progress: number): number {
  return progress > 0 ? Math.min(progress, 1) : 0;
}

/** Without a `label` the indicator is decorative: nearby text states the same progress. */
export function getProgressAccessibilityProps(ratio: number, label?: string): AccessibilityProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(ratio * 100),
  };
}
