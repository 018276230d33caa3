/** `selection` marks a threshold or a choice, `impact` a completed action, `success` a milestone. */
export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}
