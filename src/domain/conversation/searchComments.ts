import { createTextMatcher } from '../inbox/createTextMatcher';
import type { Comment } from '../records';

/** Returns the comments whose body or author's name contains every word of `query`. */
export function searchComments(comments: readonly Comment[], query: string): Comment[] {
  const isMatch = createTextMatcher(query);
  return comments.filter((comment) => isMatch(comment, `${comment.authorName} ${comment.body}`));
}
