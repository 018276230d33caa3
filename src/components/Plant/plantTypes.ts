import type { PathProps } from 'react-native-svg';
import type { PlantStage } from '../../domain/garden/summarizeGoal';
import type { Goal } from '../../domain/records';

export type { PlantStage };

export type PlantSpecies = Goal['species'];

export type PlantArtworkName = `${PlantSpecies}-${PlantStage}-${'healthy' | 'wilted'}`;

/** The layers of one drawing, from back to front, in a 120×140 view box. */
export interface PlantArtwork {
  ground: PathProps[];
  foliage: PathProps[];
  /** Includes the fallen leaf of a wilted plant. */
  pot: PathProps[];
}
