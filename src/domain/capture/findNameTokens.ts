import { findMarkers, listNameEntries } from './markers';
import type { Marker, MarkerKind, NameEntry } from './markers';
import { toSourceRange } from './normalizeText';
import type { NormalizedText } from './normalizeText';
import { removeOverlaps } from './textRanges';
import type { CaptureNames, CaptureToken } from './types';

const WORD_CONTINUATION = /^[-_'./@]?[\p{L}\p{N}]/u;
const JAPANESE_SCRIPTS = [/[\u3005\u4e00-\u9fff]/, /[\u30a1-\u30fc]/];
const JAPANESE_CHARACTER = /[\u3005\u3040-\u30ff\u4e00-\u9fff]/;
const HEBREW_PREFIX = /^ו?[בלמה]/;

/** A Japanese name ends where the script changes: `#仕事の` names 仕事 and `#仕事場` does not. */
function isNameEnd(line: string, index: number, kind: MarkerKind): boolean {
  if (!WORD_CONTINUATION.test(line.slice(index, index + 3))) return true;
  const nextCharacter = line.charAt(index);
  const lastCharacter = line.charAt(index - 1);
  if (nextCharacter === '@') return JAPANESE_CHARACTER.test(lastCharacter);
  if (kind === 'urgency' || !JAPANESE_CHARACTER.test(nextCharacter)) return false;
  return !JAPANESE_SCRIPTS.some(
    (script) => script.test(lastCharacter) && script.test(nextCharacter),
  );
}

function matchName(line: string, marker: Marker, entries: NameEntry[]): CaptureToken | null {
  const { kind, start, signIndex } = marker;
  const nameIndex = signIndex + 1;
  const prefixLength = HEBREW_PREFIX.exec(line.slice(nameIndex, nameIndex + 2))?.[0].length ?? 0;
  for (const index of new Set([nameIndex, nameIndex + prefixLength])) {
    const entry = entries.find(
      ({ normalizedName }) =>
        line.startsWith(normalizedName, index) &&
        isNameEnd(line, index + normalizedName.length, kind),
    );
    if (entry) return { kind, start, end: index + entry.normalizedName.length, value: entry.value };
  }
  return null;
}

/** Finds every `#goal`, `@context` and `!urgency` of `line`. The longest existing name matches. */
export function findNameTokens(line: NormalizedText, names: CaptureNames): CaptureToken[] {
  const entriesByKind: Partial<Record<MarkerKind, NameEntry[]>> = {};
  const tokens = findMarkers(line.text).flatMap((marker) => {
    const entries = (entriesByKind[marker.kind] ??= [...listNameEntries(marker.kind, names)].sort(
      (first, second) => second.normalizedName.length - first.normalizedName.length,
    ));
    const token = matchName(line.text, marker, entries);
    return token ? [{ ...token, ...toSourceRange(line, token) }] : [];
  });
  return removeOverlaps(tokens);
}
