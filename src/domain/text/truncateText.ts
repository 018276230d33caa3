const ELLIPSIS = '…';

/** A word boundary is used only if it keeps at least this share of the limit. */
const MIN_KEPT_RATIO = 0.6;

/** Returns at most `limit` code points of `text`, the last of which is an ellipsis if it was cut. */
export function truncateText(text: string, limit: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= limit) {
    return text;
  }
  const boundaryIndex = codePoints.lastIndexOf(' ', limit - 1);
  const endIndex = boundaryIndex >= limit * MIN_KEPT_RATIO ? boundaryIndex : limit - 1;
  return codePoints.slice(0, endIndex).join('') + ELLIPSIS;
}
