import { buildTitle } from './buildTitle';
import { findTitleEnd, removeOverlaps } from './textRanges';
import type { Capture, CaptureToken, CaptureTokenKind } from './types';
import { isUrgency } from './urgencyWords';

/** A capture has at most one token of each of these kinds. */
export const SINGLE_VALUE_KINDS: readonly CaptureTokenKind[] = ['date', 'goal', 'urgency'];

/** Keeps the first of `tokens` of each single-value kind, and all tokens of the other kinds. */
export function selectTokens(tokens: readonly CaptureToken[]): CaptureToken[] {
  const selectedKinds = new Set<CaptureTokenKind>();
  return tokens.filter(({ kind }) => {
    if (selectedKinds.has(kind)) return false;
    if (SINGLE_VALUE_KINDS.includes(kind)) selectedKinds.add(kind);
    return true;
  });
}

/**
 * Builds the capture that `text` and its stored `tokens` describe, without parsing, so the result
 * is the same on any day and device. A token that does not fit the text is ignored.
 */
export function readCapture(text: string, tokens: readonly CaptureToken[]): Capture {
  const titleEnd = findTitleEnd(text);
  const fittingTokens = tokens.filter(
    ({ kind, start, end }) => start < end && end <= (kind === 'link' ? text.length : titleEnd),
  );
  const acceptedTokens = selectTokens(removeOverlaps(fittingTokens));
  const listValues = (kind: CaptureTokenKind) =>
    Array.from(
      new Set(acceptedTokens.filter((token) => token.kind === kind).map(({ value }) => value)),
    );

  return {
    title: buildTitle(
      text.slice(0, titleEnd),
      acceptedTokens.filter(({ end }) => end <= titleEnd),
    ),
    details: text.slice(titleEnd + 1).trim(),
    dueAt: listValues('date')[0] ?? null,
    goalId: listValues('goal')[0] ?? null,
    contextIds: listValues('context'),
    urgency: listValues('urgency').find(isUrgency) ?? null,
    links: listValues('link'),
    tokens: acceptedTokens,
  };
}
