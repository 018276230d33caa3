import { DAY_MS } from '../../common/clock.js';
import { REPORT_PHRASES } from '../phrases.js';
import type { SummaryRequest, Task } from '../summarizer.js';

/** A fact that makes work important, and its wording. A line's score is the sum of its signals'. */
export interface Signal {
  score: number;
  reason: string;
}

export const SCORES = {
  suggestion: 200,
  overdue: 100,
  dueToday: 80,
  critical: 70,
  request: 55,
  indirectRequest: 50,
  question: 50,
  dueTomorrow: 50,
  update: 45,
  high: 35,
  urgentWording: 35,
  checkbox: 30,
  commitment: 28,
  dueThisWeek: 25,
  teammateUpdate: 15,
  dueLater: 2,
  open: 1,
};

function getDueScore(dayCount: number): number {
  if (dayCount === 0) return SCORES.dueToday;
  if (dayCount === 1) return SCORES.dueTomorrow;
  return dayCount <= 7 ? SCORES.dueThisWeek - dayCount : SCORES.dueLater;
}

/** Returns the signals of a task's due date and urgency. */
export function getTaskSignals(
  task: Task,
  { locale, regionCode, today }: SummaryRequest,
): Signal[] {
  const phrases = REPORT_PHRASES[locale];
  const signals: Signal[] = [];
  if (task.dueAt !== null) {
    const dayCount = (Date.parse(task.dueAt) - Date.parse(today)) / DAY_MS;
    const date = new Date(task.dueAt).toLocaleDateString(
      regionCode ? `${locale}-${regionCode}` : locale,
      {
        day: 'numeric',
        month: 'short',
        year: task.dueAt.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric',
        timeZone: 'UTC',
      },
    );
    signals.push(
      dayCount < 0
        ? { score: SCORES.overdue, reason: phrases.overdue(date) }
        : { score: getDueScore(dayCount), reason: phrases.due(date) },
    );
  }
  if (task.urgency === 'critical' || task.urgency === 'high') {
    signals.push({ score: SCORES[task.urgency], reason: phrases[task.urgency] });
  }
  return signals;
}

export function sumScores(signals: Signal[]): number {
  return signals.reduce((sum, { score }) => sum + score, 0);
}
