import { LANGUAGES } from '../languages';
import { normalizeName } from './normalizeText';
import type { CaptureNames } from './types';
import { URGENCIES, URGENCY_WORDS } from './urgencyWords';

export type MarkerKind = 'goal' | 'context' | 'urgency';

/** A `#`, `@` or `!` at a position where it can introduce a name. Offsets are normalized. */
export interface Marker {
  kind: MarkerKind;
  /** Before the Hebrew prefix, if the sign has one. */
  start: number;
  signIndex: number;
}

export interface NameEntry {
  /** The goal id, context id or urgency. */
  value: string;
  name: string;
  normalizedName: string;
}

const MARKER_KINDS: Partial<Record<string, MarkerKind>> = {
  '#': 'goal',
  '@': 'context',
  '!': 'urgency',
};

// A sign starts a word, follows a Hebrew prefix, or follows Japanese text, which has no spaces.
const MARKER_PATTERN = /(?<![^ ([,;\u3001-\u30ff\u4e00-\u9fff])(?:ו?[בלמה]-?(?=[#@]))?[#@!]/g;

export function findMarkers(normalizedLine: string): Marker[] {
  return Array.from(normalizedLine.matchAll(MARKER_PATTERN)).flatMap((match) => {
    const signIndex = match.index + match[0].length - 1;
    const kind = MARKER_KINDS[normalizedLine.charAt(signIndex)];
    return kind ? [{ kind, start: match.index, signIndex }] : [];
  });
}

export function createNameEntry(value: string, name: string): NameEntry {
  return { value, name, normalizedName: normalizeName(name) };
}

const URGENCY_ENTRIES = LANGUAGES.flatMap((language) =>
  URGENCIES.flatMap((urgency) =>
    URGENCY_WORDS[language][urgency].map((word) => createNameEntry(urgency, word)),
  ),
);

export function listNameEntries(kind: MarkerKind, { goals, contexts }: CaptureNames): NameEntry[] {
  if (kind === 'urgency') return URGENCY_ENTRIES;
  const entries =
    kind === 'goal'
      ? goals.map(({ id, title }) => createNameEntry(id, title))
      : contexts.map(({ id, name }) => createNameEntry(id, name));
  return entries.filter(({ normalizedName }) => isUsableName(normalizedName));
}

/** A number after a sign is a ticket, a rank or a time, never a name. */
export function isUsableName(normalizedName: string): boolean {
  return !/^[\d.,:]*$/.test(normalizedName);
}
