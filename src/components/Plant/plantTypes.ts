import type { PathProps } from 'react-native-svg';

export type PlantSpecies = 'sunflower' | 'pilea' | 'lemon' | 'tulip';

/** 0 is a seedling and 4 is fully grown. */
export type PlantStage = 0 | 1 | 2 | 3 | 4;

export type PlantArtworkName = `${PlantSpecies}-${PlantStage}-${'healthy' | 'wilted'}`;

/** The layers of one drawing, from back to front, in a 120×140 view box. */
export interface PlantArtwork {
  ground: PathProps[];
  foliage: PathProps[];
  /** Includes the fallen leaf of a wilted plant. */
  pot: PathProps[];
}
