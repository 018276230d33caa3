import { foldText } from '../text/foldText';
import { splitQuery } from './searchIndex';

const MAX_LEADING_LENGTH = 24;
const MAX_TRAILING_LENGTH = 200;

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** Splits `text`, on one line, around the first word of `query`, and shortens what precedes it. */
export function buildExcerpt(text: string, query: string): Excerpt {
  const line = text.replace(/\s+/g, ' ').trim();
  const [term = ''] = splitQuery(query);
  const containsTerm = (start: number, end: number) =>
    foldText(line.slice(start, end)).includes(term);
  if (term === '' || !containsTerm(0, line.length)) {
    return { before: '', match: '', after: line };
  }

  // Folding changes offsets, so the match is located by bisection on the original text.
  const termEnd = findFirstIndex(line.length, (index) => containsTerm(0, index));
  const start = findFirstIndex(termEnd, (index) => !containsTerm(index, termEnd)) - 1;
  const end = termEnd + (/^\p{Mn}*/u.exec(line.slice(termEnd))?.[0].length ?? 0);
  return {
    before: shortenLeadingText(line.slice(0, start)),
    match: line.slice(start, end),
    after: Array.from(line.slice(end)).slice(0, MAX_TRAILING_LENGTH).join(''),
  };
}

/** Returns the least index from 0 to `maxIndex` at which the monotonic `predicate` is true. */
function findFirstIndex(maxIndex: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = maxIndex;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Keeps the end of `text`, from a word boundary if it has one. */
function shortenLeadingText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_LENGTH) {
    return text;
  }
  const tail = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}
