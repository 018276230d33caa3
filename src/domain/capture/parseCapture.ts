import { findCandidateTokens } from './findCandidateTokens';
import { readCapture, selectTokens } from './readCapture';
import type { Capture, CaptureOptions } from './types';

/**
 * Recognises a due date, `#goal`, `@context` and `!urgency` in the first line of `text`, and links
 * in all of it. Store the text with the returned `tokens`; `readCapture` restores the result.
 */
export function parseCapture(text: string, options: CaptureOptions): Capture {
  return readCapture(text, selectTokens(findCandidateTokens(text, options)));
}
