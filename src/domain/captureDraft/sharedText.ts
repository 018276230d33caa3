import { isBlank } from '../capture/textRanges';
import { TEXT_LIMITS } from '../limits';

interface SharedParts {
  title: string;
  text: string;
  url: string;
}

/** The characters at which an item may end, most preferred first. */
const SEPARATORS = ['\n', '。', ' '];

/** Joins the parts of a share, title first, omitting each one that another part already holds. */
export function joinSharedParts(parts: SharedParts): string {
  const [title, text, url] = [parts.title.trim(), parts.text.trim(), parts.url.trim()];
  const heading = text.startsWith(title) ? '' : title;
  const body = heading.includes(text) ? '' : text;
  const link = heading.includes(url) || body.includes(url) ? '' : url;
  return [heading, body, link].filter((part) => !isBlank(part)).join('\n');
}

/** Splits `text` into as many inbox items as it needs, between lines or words where it can. */
export function splitSharedText(text: string): string[] {
  const limit = TEXT_LIMITS.inboxItemText;
  const codePoints = Array.from(text);
  const pieces: string[] = [];
  for (let start = 0; start < codePoints.length;) {
    const candidate = codePoints.slice(start, start + limit);
    const isLast = start + limit >= codePoints.length;
    const length = isLast ? candidate.length : findPieceLength(candidate);
    pieces.push(candidate.slice(0, length).join(''));
    start += length;
  }
  return pieces.filter((piece) => !isBlank(piece));
}

/** A separator counts only in the second half, so that no piece is needlessly short. */
function findPieceLength(codePoints: string[]): number {
  const lengths = SEPARATORS.map((separator) => codePoints.lastIndexOf(separator) + 1);
  return lengths.find((length) => length > codePoints.length / 2) ?? codePoints.length;
}
