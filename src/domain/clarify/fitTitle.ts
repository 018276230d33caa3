import { joinLines, type ItemFields } from './itemFields';

const ELLIPSIS = '…';

/** A word boundary is used only if it keeps at least this share of the limit. */
const MIN_KEPT_RATIO = 0.6;

/**
 * Returns a `title` of at most `limit` code points, and as `remainder` all that it does not hold:
 * the full title if it was truncated, then the details.
 */
export function fitTitle(
  { title, details }: Pick<ItemFields, 'title' | 'details'>,
  limit: number,
): { title: string; remainder: string } {
  const codePoints = Array.from(title);
  if (codePoints.length <= limit) {
    return { title, remainder: details };
  }
  const boundaryIndex = codePoints.lastIndexOf(' ', limit - 1);
  const endIndex = boundaryIndex >= limit * MIN_KEPT_RATIO ? boundaryIndex : limit - 1;
  return {
    title: codePoints.slice(0, endIndex).join('') + ELLIPSIS,
    remainder: joinLines([title, details]),
  };
}
