/** Limits `progress` to 0–1. NaN, as from 0 ÷ 0, becomes 0. */
export function clampProgress(progress: number): number {
  return progress > 0 ? Math.min(progress, 1) : 0;
}
