/** Splits `text` into pieces of at most `limit` code points, losing none. */
export function splitByCodePoints(text: string, limit: number): string[] {
  const codePoints = Array.from(text);
  return Array.from({ length: Math.ceil(codePoints.length / limit) }, (_, index) =>
    codePoints.slice(index * limit, (index + 1) * limit).join(''),
  );
}
