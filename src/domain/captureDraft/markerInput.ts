import type { Completion } from '../capture/completion';
import type { MarkerKind } from '../capture/markers';
import { createOverlapTest } from '../capture/textRanges';
import type { CaptureToken, TextRange } from '../capture/types';

const SIGNS: Record<MarkerKind, string> = { goal: '#', context: '@', urgency: '!' };

/** Inserts the sign of `kind` as the start of a new word, and returns the cursor after it. */
export function insertMarker(
  text: string,
  cursorIndex: number,
  kind: MarkerKind,
): { text: string; cursorIndex: number } {
  // A sign without a name is replaced, so that a second marker button overrides the first.
  const prefix = text.slice(0, cursorIndex).replace(/(^|\s)[#@!]$/, '$1');
  const suffix = text.slice(cursorIndex);
  const head = prefix + (/\S$/.test(prefix) ? ' ' : '') + SIGNS[kind];
  return { text: head + (/^\S/.test(suffix) ? ' ' : '') + suffix, cursorIndex: head.length };
}

interface CompletionState {
  tokens: readonly CaptureToken[];
  dismissedRanges: readonly TextRange[];
  canNameGoal: boolean;
}

/** A completion is useless for a dismissed name, and once its only match is recognised. */
export function isCompletionUseful(
  completion: Completion,
  { tokens, dismissedRanges, canNameGoal }: CompletionState,
): boolean {
  if (
    (completion.kind === 'goal' && !canNameGoal) ||
    createOverlapTest(dismissedRanges)(completion)
  ) {
    return false;
  }
  const recognizedValue = tokens.find(({ end }) => end === completion.end)?.value;
  return (
    completion.newName !== null || completion.matches.some(({ value }) => value !== recognizedValue)
  );
}
