import type { Locale } from '../../src/common/enums.js';
import { BuiltInSummarizer } from '../../src/reports/built-in/built-in-summarizer.js';
import type { TaskThread } from '../../src/reports/summarizer.js';
import { buildThread, type CommentInput } from './task-threads.js';

export function summarizeThreads(threads: TaskThread[], locale: Locale = 'en') {
  const user = { id: 'Maya', name: 'Maya' };
  return new BuiltInSummarizer().summarize({ user, locale, today: '2027-03-10', threads });
}

export async function getActionTexts(threads: TaskThread[], locale?: Locale) {
  const { nextActions } = await summarizeThreads(threads, locale);
  return nextActions.map(({ text }) => text.replace(/[\u2068\u2069]/g, ''));
}

export function getCommentActionTexts(comments: CommentInput[]) {
  return getActionTexts([{ ...buildThread('Book venue', {}, comments), isTaskSelected: false }]);
}
