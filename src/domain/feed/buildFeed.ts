import { compareCreation } from '../compareCreation';
import { getStartOfDay, toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { Comment } from '../records';

export type FeedComment = Comment & { sharedAt: string };

export type FeedEntry =
  { kind: 'day'; key: CalendarDate } | { kind: 'comment'; key: FeedComment['id'] };

export function isFeedComment(comment: Comment, userId: string): comment is FeedComment {
  return comment.sharedAt !== null && comment.authorId !== userId;
}

/** Orders `comments` by `sharedAt`, newest first, with a heading before each local day. */
export function buildFeed(comments: readonly FeedComment[]): FeedEntry[] {
  const entries: FeedEntry[] = [];
  let dayStart: string | null = null;
  for (const { id, sharedAt } of [...comments].sort(compareSharing)) {
    if (dayStart === null || sharedAt < dayStart) {
      const day = toCalendarDate(sharedAt);
      dayStart = getStartOfDay(day).toISOString();
      entries.push({ kind: 'day', key: day });
    }
    entries.push({ kind: 'comment', key: id });
  }
  return entries;
}

/** Comments that one Share review made visible have the same `sharedAt`. */
function compareSharing(first: FeedComment, second: FeedComment): number {
  if (first.sharedAt === second.sharedAt) {
    return compareCreation(second, first);
  }
  return first.sharedAt < second.sharedAt ? 1 : -1;
}
