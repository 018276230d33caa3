import { truncateText } from '../text/truncateText';
import { joinLines, type ItemFields } from './itemFields';

/**
 * Returns a `title` of at most `limit` code points, and as `remainder` all that it does not hold:
 * the full title if it was truncated, then the details.
 */
export function fitTitle(
  { title, details }: Pick<ItemFields, 'title' | 'details'>,
  limit: number,
): { title: string; remainder: string } {
  const fittedTitle = truncateText(title, limit);
  const remainder = fittedTitle === title ? details : joinLines([title, details]);
  return { title: fittedTitle, remainder };
}
