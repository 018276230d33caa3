import type { Goal } from '../records';

export const SPECIES: readonly Goal['species'][] = ['sunflower', 'lemon', 'pilea', 'tulip'];

/** Returns the species that `goals` use least, so that adjacent plants differ. */
export function chooseSpecies(goals: readonly Pick<Goal, 'species'>[]): Goal['species'] {
  const countGoals = (species: Goal['species']) =>
    goals.filter((goal) => goal.species === species).length;
  return SPECIES.reduce((rarest, species) =>
    countGoals(species) < countGoals(rarest) ? species : rarest,
  );
}
