import { findDateTokens } from './dates/findDateTokens';
import { findLinks, toLinkToken } from './findLinks';
import { findNameTokens } from './findNameTokens';
import { normalizeText } from './normalizeText';
import { createOverlapTest, findTitleEnd } from './textRanges';
import type { CaptureOptions, CaptureToken } from './types';

/** Finds every part of `text` that is recognised and not dismissed, each kind's best first. */
export function findCandidateTokens(text: string, options: CaptureOptions): CaptureToken[] {
  const line = normalizeText(text.slice(0, findTitleEnd(text)));
  const linkTokens = findLinks(text).map(toLinkToken);
  const overlapsLink = createOverlapTest(linkTokens);
  const nameTokens = findNameTokens(line, options).filter((token) => !overlapsLink(token));
  const overlapsLinkOrName = createOverlapTest([...linkTokens, ...nameTokens]);
  const dateTokens = findDateTokens(line, options, overlapsLinkOrName);

  const isDismissed = createOverlapTest(options.dismissedRanges ?? []);
  return [...dateTokens, ...nameTokens, ...linkTokens].filter((token) => !isDismissed(token));
}
