import type { HapticEffect, HapticsService } from '../../../src/services/haptics';

export interface PreviewHaptics extends HapticsService {
  /** Returns the effects played since the page loaded, oldest first. */
  getPlayedEffects(): HapticEffect[];
}

export function createPreviewHaptics(): PreviewHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playEffect(effect) {
      playedEffects.push(effect);
    },
    getPlayedEffects: () => [...playedEffects],
  };
}
