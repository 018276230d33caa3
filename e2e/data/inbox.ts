import { randomUUID } from 'node:crypto';
import { parseCapture } from '../../src/domain/capture/parseCapture';
import type { CaptureNames } from '../../src/domain/capture/types';
import { toCalendarDate } from '../../src/domain/dates/calendarDate';
import { SPECIES } from '../../src/domain/garden/chooseSpecies';
import type { Account } from '../harness';

const MILLISECONDS_PER_MINUTE = 60_000;

function getPastInstant(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MILLISECONDS_PER_MINUTE).toISOString();
}

/** Creates goals in the order of `titles` and returns their ids. */
export async function seedGoals({ api }: Account, titles: readonly string[]): Promise<string[]> {
  const ids: string[] = [];
  for (const [index, title] of titles.entries()) {
    const species = SPECIES[index % SPECIES.length];
    const id = randomUUID();
    await api.call('createGoal', { body: { id, title, species } });
    ids.push(id);
  }
  return ids;
}

/** Captures `text` as a British device would have `ageInMinutes` ago, and returns the item's id. */
export async function seedItem(
  { api }: Account,
  text: string,
  ageInMinutes = 0,
  contexts: CaptureNames['contexts'] = [],
): Promise<string> {
  const id = randomUUID();
  const capturedAt = getPastInstant(ageInMinutes);
  const options = {
    referenceDate: toCalendarDate(capturedAt),
    regionCode: 'GB',
    goals: [],
    contexts,
  };
  const { tokens } = parseCapture(text, options);
  await api.call('createInboxItem', { body: { id, text, tokens, capturedAt } });
  return id;
}
