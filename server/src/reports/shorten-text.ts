const graphemeSegmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

/** Returns `text` on one line, with an ellipsis after `maxLength` graphemes. */
export function shortenText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  let graphemeCount = 0;
  for (const { index } of graphemeSegmenter.segment(line)) {
    if (graphemeCount++ === maxLength) return `${line.slice(0, index).trimEnd()}…`;
  }
  return line;
}
