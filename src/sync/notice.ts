import type { Mutation } from './mutation';

/**
 * - `merged`: after a 409, the edit was sent again on the new version.
 * - `conflict`: after a 409, the server's value stands. The user may send theirs again.
 * - `review`: after a 409, the user must review the mutation.
 * - `refused`: the server refused the mutation.
 * - `discarded`: the user discarded the mutation.
 * - `damaged`: the stored item or notice was unreadable. `mutation` holds only its recovered text.
 */
export type NoticeKind = 'merged' | 'conflict' | 'review' | 'refused' | 'discarded' | 'damaged';

/** Tells the user what became of an outbox item. It is stored until they dismiss it. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  createdAt: string;
  /** The server's error code, for `refused`. */
  code: string | null;
  mutation: Mutation;
  /** The mutations that were dropped with `mutation` because they depended on it. */
  dependents: Mutation[];
}

/** Returns the texts that the user typed and that exist only in `notice`. */
export function getNoticeTexts({ kind, mutation, dependents }: Notice): string[] {
  const texts = [mutation, ...dependents].flatMap(({ typedText }) => typedText || []);
  return kind === 'merged' ? [] : [...new Set(texts)];
}
