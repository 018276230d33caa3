const MAX_SNIPPET_CODE_POINTS = 140;

/** The start of a comment on one line, or '' for a notification without a comment. */
export function createSnippet(body: string | null | undefined): string {
  const codePoints = Array.from((body ?? '').replace(/\s+/g, ' ').trim());
  return codePoints.length <= MAX_SNIPPET_CODE_POINTS
    ? codePoints.join('')
    : `${codePoints.slice(0, MAX_SNIPPET_CODE_POINTS - 1).join('')}…`;
}
