import { TEXT_LIMITS } from '../limits';
import type { Goal } from '../records';
import { countCodePoints } from '../text/countCodePoints';
import { toSingleLine } from '../text/toSingleLine';

/** Returns a single-line, trimmed `title` and a trimmed `note`, which is null when blank. */
export function normalizeGoalText(title: string, note: string): Pick<Goal, 'title' | 'note'> {
  return { title: toSingleLine(title), note: note.trim() || null };
}

export function isGoalTextTooLong(title: string, note: string): boolean {
  return (
    countCodePoints(title) > TEXT_LIMITS.goalTitle || countCodePoints(note) > TEXT_LIMITS.goalNote
  );
}
