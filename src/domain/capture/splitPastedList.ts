import { isBlank, LINE_BREAK } from './textRanges';

/** A paste with more items than this is refused. */
export const MAX_PASTED_LINES = 200;

// Joiners are not listed: they are part of emoji.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
const EDGE_JOINERS = /^[\u200c\u200d]|[\u200c\u200d]$/g;
// A spreadsheet quotes a cell that holds a line break, a tab or a quote, and doubles its quotes.
const QUOTED_CELL = /(?<=^|[\t\n\r])"([^"]*(?:""[^"]*)*)"(?=$|[\t\n\r])/g;
const MAIL_QUOTE = /^(?:[>＞] ?)+/;
const BULLET =
  /^(?:[-*+–—−－＊](?: |$)|[-*–－＊](?=[^\d\s*–－＊.-])(?![^*]*\*)|[•◦‣⁃∙·▪▫■□●○◯◎◆◇▶▸►➢➤→・･※★☆\uf0a7\uf0b7]\ufe0f?)/;
const WORD_PROCESSOR_BULLET = /^\s*[o§]\t/;
const NUMBER =
  /^(?:[\d０-９]{1,3}(?:[.)] |[.)．](?![\d０-９])|[）、])|(?:\d{1,2}\.){2,3} |[(（][\d０-９]{1,3}[)）]|[①-⑳]|\d\ufe0f?\u20e3)/;
const CHECKBOX = /^(?:\[[ xX✓]?\](?!\()|［ ?］|[☐☑☒✓✔✅⬜◻]\ufe0f?)/;
const HEADING = /^#{1,6} /;
const EMOJI_BULLET = /^[🔹🔸🔺👉]/u;
/** Markdown that encloses a whole item: bold text, or the only cell of a table row. */
const ENCLOSING_MARKUP = /^\*\*([^*]+)\*\*$|^\| ?([^|]*?) ?\|$/;
/** A horizontal rule, a table's delimiter row or a code fence. */
const MARKUP_LINE = /^(?:[-*_=—─|: ]*|```\w*)$/;

/** Markers that are text on one line ("v. important"), and markers only if the list counts with them. */
const SEQUENCES = [
  { marker: /^(?:[a-zA-Z]|[א-י]'?)[.)] /, firstItems: [/^[aא]/i, /^[bב]/i] },
  { marker: /^[ivx]{1,4}[.)] /i, firstItems: [/^i\W/i, /^ii\W/i] },
  { marker: /^\d{1,3} ?[-–:] /, firstItems: [/^1\D/, /^2\D/] },
];

function unquoteCell(cell: string, content: string): string {
  const needsQuotes = /["\t\n\r]/.test(content);
  return needsQuotes ? content.replace(/""/g, '"').replace(/\s+/g, ' ') : cell;
}

function cleanLine(line: string): string {
  // A single ideographic space is ordinary Japanese punctuation.
  const spacedLine = line
    .replace(WORD_PROCESSOR_BULLET, '')
    .replace(/\s{2,}|[^\S\u3000]/g, ' ')
    .replace(EDGE_JOINERS, '')
    .trim();
  const unmarkedLine = [MAIL_QUOTE, HEADING, BULLET, EMOJI_BULLET, NUMBER, CHECKBOX].reduce(
    (item, marker) => item.slice(marker.exec(item.replace(/\u3000/g, ' '))?.[0].length).trim(),
    spacedLine,
  );
  return unmarkedLine.replace(ENCLOSING_MARKUP, '$1$2');
}

function removeSequenceMarkers(items: string[]): string[] {
  const sequence = SEQUENCES.find(({ marker, firstItems }) =>
    firstItems.every((firstItem) =>
      items.some((item) => firstItem.test(item) && marker.test(item)),
    ),
  );
  return sequence ? items.map((item) => item.replace(sequence.marker, '')) : items;
}

/** Splits pasted `text` into one item a line, without list markers and blank lines. */
export function splitPastedList(text: string): string[] {
  const items = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTED_CELL, unquoteCell)
    .split(LINE_BREAK)
    .map(cleanLine)
    .filter((item) => !isBlank(item) && !MARKUP_LINE.test(item));
  return removeSequenceMarkers(items);
}
