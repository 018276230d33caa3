import { useRef } from 'react';

/** Longer than a render of the cleared field, and too short to paste a related text. */
const STALE_TEXT_TIMEOUT_MS = 500;

/**
 * A native field ignores a new `value` while it has change events in flight. After a key that is
 * pressed right after Return, its events therefore still begin with the submitted text.
 */
export function useStaleTextFilter() {
  const submission = useRef<{ text: string; expiresAt: number } | null>(null);

  /** `text` is the whole content of the native field. */
  function recordSubmission(text: string): void {
    submission.current = { text, expiresAt: Date.now() + STALE_TEXT_TIMEOUT_MS };
  }

  /** Returns `fieldText` without the submitted text, until an event shows that it was cleared. */
  function removeStaleText(fieldText: string): string {
    const { text = '', expiresAt = 0 } = submission.current ?? {};
    if (Date.now() < expiresAt && fieldText.length > text.length && fieldText.startsWith(text)) {
      recordSubmission(text);
      return fieldText.slice(text.length);
    }
    submission.current = null;
    return fieldText;
  }

  return { recordSubmission, removeStaleText };
}
