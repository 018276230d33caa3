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

type NamedRecords = CaptureNames['goals' | 'contexts'];

const MARKER_KINDS: Partial<Record<string, MarkerKind>> = {
  '#': 'goal',
  '@': 'context',
  '!': 'urgency',
};

// A sign starts a word, or follows a Hebrew prefix, an emoji or Japanese text, which has no spaces.
const MARKER_PATTERN =
  /(?<![^ ([,;\u2600-\u27bf\udc00-\udfff\u3001-\u30ff\u4e00-\u9fff])(?:ו?[בלמה]-?(?=[#@]))?[#@!]/g;

const EMOJI = /[\u2600-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]|\ufe0f/gu;
const WORD_SEPARATORS = [' ', '', '-', '_'];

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

/** Lists the ways to type a name without its emoji, its apostrophes or its spaces. */
function listAliases(entry: NameEntry): NameEntry[] {
  const plainName = entry.normalizedName.replace(EMOJI, '').replace(/ +/g, ' ').trim();
  const words = plainName.replace(/'/g, '').split(' ');
  const aliases = new Set([
    plainName,
    ...WORD_SEPARATORS.map((separator) => words.join(separator)),
  ]);
  aliases.delete(entry.normalizedName);
  return Array.from(aliases, (normalizedName) => ({ ...entry, normalizedName }));
}

/** Record lists are immutable, so an edited name arrives in a new array and misses the cache. */
const entryCache = new WeakMap<NamedRecords, NameEntry[]>();

function createRecordEntries(records: NamedRecords): NameEntry[] {
  const entries = records.map((record) =>
    createNameEntry(record.id, 'title' in record ? record.title : record.name),
  );
  // Exact names come first, so that another record's alias cannot hide one.
  return [...entries, ...entries.flatMap(listAliases)].filter(({ normalizedName }) =>
    isUsableName(normalizedName),
  );
}

export function listNameEntries(kind: MarkerKind, { goals, contexts }: CaptureNames): NameEntry[] {
  if (kind === 'urgency') return URGENCY_ENTRIES;
  const records = kind === 'goal' ? goals : contexts;
  const entries = entryCache.get(records) ?? createRecordEntries(records);
  entryCache.set(records, entries);
  return entries;
}

/** A number after a sign is a ticket, a rank or a time, never a name. */
export function isUsableName(normalizedName: string): boolean {
  return !/^[\d.,:]*$/.test(normalizedName);
}
