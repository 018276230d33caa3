import type { Mutation } from './mutation';
import type { Notice } from './notice';
import { parseJson } from './parseJson';

/** A JSON string, possibly truncated, under a key that can hold typed text. */
const TEXT_FIELD_PATTERN = /"(?:typedText|subject|text|title|body)":"((?:[^"\\]|\\u.{4}|\\[^u])*)/g;

/** Returns the notice that replaces an unreadable outbox item or notice, with its longest text. */
export function buildDamagedNotice(id: string, storedJson: string): Notice {
  const [text = ''] = [...storedJson.matchAll(TEXT_FIELD_PATTERN)]
    .map(([, escapedText]) => parseJson(`"${escapedText}"`))
    .filter((value) => typeof value === 'string')
    .sort((first, second) => second.length - first.length);
  // The original request is unknown. "Send to Inbox" is all that the user can do with the text.
  const mutation: Mutation = {
    request: { operation: 'createInboxItem', body: { id, text } },
    patches: [],
    subject: text,
    typedText: text,
  };
  const createdAt = new Date().toISOString();
  return { id, kind: 'damaged', createdAt, code: null, mutation, dependents: [] };
}
