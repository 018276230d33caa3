import { findLinks, toLinkToken } from '../capture/findLinks';
import { LINE_BREAK } from '../capture/textRanges';
import type { CaptureNames, CaptureToken, CaptureTokenKind, Urgency } from '../capture/types';
import type { CalendarDate } from '../dates/calendarDate';
import { getItemCapture, type CapturedText } from '../inbox/inboxItem';

/** An inbox item as the clarify form edits it. */
export interface ItemFields {
  title: string;
  details: string;
  dueAt: CalendarDate | null;
  urgency: Urgency;
  contextIds: string[];
}

export function joinLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

/** Returns the fields of `item`. A link that the parser removed from the title joins `details`. */
export function readItemFields(item: CapturedText): ItemFields {
  const { title, details, dueAt, urgency, contextIds, tokens } = getItemCapture(item);
  const detachedLinks = tokens
    .filter(({ kind }) => kind === 'link')
    .map(({ start, end }) => item.text.slice(start, end))
    .filter((link) => !title.includes(link) && !details.includes(link));
  return {
    title,
    details: joinLines([...detachedLinks, details]),
    dueAt,
    urgency: urgency ?? 'normal',
    contextIds,
  };
}

export interface WriteOptions extends CaptureNames {
  /** The text for a due date and an urgency that were chosen in the form instead of typed. */
  formatDate: (date: CalendarDate) => string;
  formatUrgency: (urgency: Urgency) => string;
}

/**
 * The inverse of `readItemFields`: returns the text and tokens of `item` after an edit. A token
 * whose value is unchanged keeps its typed text, and follows the title.
 */
export function writeItemFields(
  item: CapturedText,
  fields: ItemFields,
  { goals, contexts, formatDate, formatUrgency }: WriteOptions,
): CapturedText {
  const { goalId, links, tokens: storedTokens } = getItemCapture(item);
  const { dueAt, urgency } = fields;
  const tokens: CaptureToken[] = [];
  let titleLine = fields.title.split(LINE_BREAK).join(' ').trim();

  function appendToken(kind: CaptureTokenKind, value: string, defaultText: string) {
    const stored = storedTokens.find((token) => token.kind === kind && token.value === value);
    const start = titleLine.length + 1;
    titleLine += ` ${stored ? item.text.slice(stored.start, stored.end) : defaultText}`;
    tokens.push({ kind, value, start, end: titleLine.length });
  }

  const goal = goals.find(({ id }) => id === goalId);
  if (dueAt !== null) appendToken('date', dueAt, formatDate(dueAt));
  if (urgency !== 'normal') appendToken('urgency', urgency, `!${formatUrgency(urgency)}`);
  if (goal) appendToken('goal', goal.id, `#${goal.title}`);
  for (const { id, name } of contexts) {
    if (fields.contextIds.includes(id)) appendToken('context', id, `@${name}`);
  }

  const text = joinLines([titleLine, fields.details.trim()]);
  const dismissedLinks = findLinks(item.text).filter(({ url }) => !links.includes(url));
  const linkTokens = findLinks(text)
    .filter(({ url }) => dismissedLinks.every((link) => link.url !== url))
    .map(toLinkToken);
  return { text, tokens: [...tokens, ...linkTokens] };
}
