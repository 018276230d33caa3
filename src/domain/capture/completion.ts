import type { Language } from '../languages';
import { TEXT_LIMITS } from '../limits';
import { countCodePoints } from '../text/countCodePoints';
import { findLinks } from './findLinks';
import { createNameEntry, findMarkers, isUsableName, listNameEntries } from './markers';
import type { MarkerKind, NameEntry } from './markers';
import { normalizeText, toSourceRange } from './normalizeText';
import { createOverlapTest, findTitleEnd } from './textRanges';
import type { CaptureNames, TextRange } from './types';
import { URGENCIES, URGENCY_WORDS } from './urgencyWords';

export interface CompletionMatch {
  /** The goal id, context id or urgency. */
  value: string;
  name: string;
}

/** The range covers the name being typed, without its sign. */
export interface Completion extends TextRange {
  kind: MarkerKind;
  /** Best match first. */
  matches: CompletionMatch[];
  /** The typed name, if no goal or context has it and one can be created with it. */
  newName: string | null;
}

export interface CompletionOptions extends CaptureNames {
  /** The language of the urgency words that are offered first. Defaults to English. */
  language?: Language;
}

const WORD_REMAINDER = /^[a-zà-ÿא-ת\d]*/i;
const NAME_DELIMITER = /[ ,;:?()、。]/;
const NAME_LIMITS = { goal: TEXT_LIMITS.goalTitle, context: TEXT_LIMITS.contextName };

function listEntries(kind: MarkerKind, options: CompletionOptions): NameEntry[] {
  const entries = listNameEntries(kind, options);
  if (kind !== 'urgency') return entries;
  const words = URGENCY_WORDS[options.language ?? 'en'];
  return [...URGENCIES.map((urgency) => createNameEntry(urgency, words[urgency][0])), ...entries];
}

/** Ranks an equal name first, then names that start with `query`, then names that contain it. */
function findMatches(kind: MarkerKind, entries: NameEntry[], query: string): CompletionMatch[] {
  const searchesInside = kind !== 'urgency' && isUsableName(query);
  const rankedEntries = [
    ...entries.filter(({ normalizedName }) => normalizedName === query),
    ...entries.filter(({ normalizedName }) => normalizedName.startsWith(query)),
    ...entries.filter(({ normalizedName }) => searchesInside && normalizedName.includes(query)),
  ];
  const matches = new Map<string, CompletionMatch>();
  for (const { value, name } of rankedEntries) {
    if (!matches.has(value)) matches.set(value, { value, name });
  }
  return Array.from(matches.values());
}

/** Returns what can complete the `#`, `@` or `!` name at `cursorIndex`, or null if nothing can. */
export function getCompletion(
  text: string,
  cursorIndex: number,
  options: CompletionOptions,
): Completion | null {
  if (cursorIndex > findTitleEnd(text)) return null;
  const end = cursorIndex + (WORD_REMAINDER.exec(text.slice(cursorIndex))?.[0].length ?? 0);
  const line = normalizeText(text.slice(0, end));
  const marker = findMarkers(line.text).at(-1);
  if (!marker) return null;

  const { kind, signIndex } = marker;
  const signRange = toSourceRange(line, { start: signIndex, end: signIndex + 1 });
  const query = line.text.slice(signIndex + 1);
  const isExclamation =
    kind === 'urgency' && query === '' && /\S/.test(line.text.charAt(signIndex - 1));
  if (isExclamation || query.startsWith(' ') || createOverlapTest(findLinks(text))(signRange)) {
    return null;
  }

  const entries = listEntries(kind, options);
  const nameExists = entries.some(({ normalizedName }) => normalizedName === query.trimEnd());
  if (nameExists && query.endsWith(' ')) return null;

  const typedName = text.slice(signRange.end, end);
  const isCreatable =
    kind !== 'urgency' &&
    !nameExists &&
    isUsableName(query) &&
    !NAME_DELIMITER.test(query) &&
    countCodePoints(typedName) <= NAME_LIMITS[kind];
  const matches = findMatches(kind, entries, query);
  if (matches.length === 0 && !isCreatable) return null;
  return { kind, start: signRange.end, end, matches, newName: isCreatable ? typedName : null };
}

/** Replaces the name being typed with `name` and a space, and returns the cursor after them. */
export function applyCompletion(
  text: string,
  completion: Completion,
  name: string,
): { text: string; cursorIndex: number } {
  const completedText = `${text.slice(0, completion.start)}${name.trim()} `;
  return {
    text: completedText + text.slice(completion.end).replace(/^[ \u3000]/, ''),
    cursorIndex: completedText.length,
  };
}
