import { compareCreation } from '../compareCreation';
import { toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { Comment, FollowUp } from '../records';

export type TimelineItem =
  | { type: 'day'; id: CalendarDate }
  /** `isGroupStart` is false while the previous item is a comment by the same author. */
  | { type: 'comment'; id: string; isGroupStart: boolean }
  | { type: 'followUp'; id: string };

/** Lists comments oldest first under their local day, then the follow-ups, open ones last. */
export function buildTimeline(
  comments: readonly Comment[],
  followUps: readonly FollowUp[],
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousDate: CalendarDate | undefined;
  let previousComment: Comment | undefined;
  for (const comment of [...comments].sort(compareCreation)) {
    const date = toCalendarDate(comment.createdAt);
    const isNewDay = date !== previousDate;
    if (isNewDay) {
      items.push({ type: 'day', id: date });
    }
    const isGroupStart = isNewDay || comment.authorId !== previousComment?.authorId;
    items.push({ type: 'comment', id: comment.id, isGroupStart });
    previousDate = date;
    previousComment = comment;
  }
  for (const { id } of [...followUps].sort(compareFollowUps)) {
    items.push({ type: 'followUp', id });
  }
  return items;
}

function compareFollowUps(first: FollowUp, second: FollowUp): number {
  return (
    Number(second.done) - Number(first.done) ||
    Date.parse(first.remindAt) - Date.parse(second.remindAt)
  );
}
