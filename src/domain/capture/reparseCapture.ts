import { findCandidateTokens } from './findCandidateTokens';
import { readCapture, selectTokens, SINGLE_VALUE_KINDS } from './readCapture';
import { createRangeMapper, findTextEdit, mapDismissedRanges } from './textEdits';
import { createOverlapTest } from './textRanges';
import type { Capture, CaptureOptions, CaptureToken, CaptureTokenKind } from './types';

/** Returns the `candidates` that would have been stored, had their chips not been dismissed. */
function findDismissedTokens(
  candidates: readonly CaptureToken[],
  storedTokens: readonly CaptureToken[],
): CaptureToken[] {
  const isStored = createOverlapTest(storedTokens);
  const selectedKinds = new Set<CaptureTokenKind>();
  return candidates.filter((candidate) => {
    if (!isStored(candidate)) return !selectedKinds.has(candidate.kind);
    if (SINGLE_VALUE_KINDS.includes(candidate.kind)) selectedKinds.add(candidate.kind);
    return false;
  });
}

/**
 * Parses `newText`, an edit of a stored item. Parts that were dismissed stay plain text, and tokens
 * whose text is unchanged keep their stored value. `options.dismissedRanges` refers to `newText`.
 */
export function reparseCapture(
  previousText: string,
  previousTokens: readonly CaptureToken[],
  newText: string,
  options: CaptureOptions,
): Capture {
  const previousCandidates = findCandidateTokens(previousText, { ...options, dismissedRanges: [] });
  const dismissedTokens = findDismissedTokens(previousCandidates, previousTokens);
  const dismissedRanges = [
    ...mapDismissedRanges(dismissedTokens, previousText, newText),
    ...(options.dismissedRanges ?? []),
  ];
  const candidates = findCandidateTokens(newText, { ...options, dismissedRanges });

  const findUnchangedRange = createRangeMapper(findTextEdit(previousText, newText), previousText);
  const isDismissed = createOverlapTest(dismissedRanges);
  const isStillRecognized = createOverlapTest(previousCandidates);
  const overlapsCandidate = createOverlapTest(candidates);
  const indexByStart = new Map(candidates.map(({ start }, index) => [start, index]));
  for (const token of previousTokens) {
    const range = findUnchangedRange(token);
    if (!range || isDismissed(range)) continue;
    const keptToken = { ...token, ...range };
    const index = indexByStart.get(range.start);
    if (index !== undefined && candidates[index]?.end === range.end) candidates[index] = keptToken;
    // A renamed goal, or a date that has passed, no longer parses although the edit left it alone.
    else if (!isStillRecognized(token) && !overlapsCandidate(range)) candidates.push(keptToken);
  }
  return readCapture(newText, selectTokens(candidates));
}
