import { requireFound } from '../common/api-error.js';
import { REPORT_PHRASES } from './phrases.js';
import type { Report, ReportDelegatedTask, ReportSource } from './reports.schemas.js';
import { shortenText } from './shorten-text.js';
import {
  getDelegateName,
  type Summary,
  type SummaryRequest,
  type TaskThread,
} from './summarizer.js';

const MAX_EXCERPT_LENGTH = 400;

function buildDelegatedTask(
  { task, selectedComments }: TaskThread,
  { text, sourceIds }: Summary['delegated'][number],
): ReportDelegatedTask {
  const latestComment = selectedComments.findLast(({ visibility }) => visibility === 'shared');
  return {
    taskId: task.id,
    title: task.title,
    text,
    delegateName: getDelegateName(task),
    latestCommentId: latestComment?.id ?? null,
    nextUpdateAt: task.nextUpdateAt,
    sourceIds: [...new Set([task.id, ...sourceIds, ...(latestComment ? [latestComment.id] : [])])],
  };
}

function listSources({ task, selectedComments }: TaskThread, ids: Set<string>): ReportSource[] {
  const taskFields = { taskId: task.id, taskTitle: task.title };
  const commentSources = selectedComments
    .filter(({ id }) => ids.has(id))
    .map(({ id, authorName, body }) => ({
      id,
      ...taskFields,
      comment: { authorName, excerpt: shortenText(body, MAX_EXCERPT_LENGTH) },
    }));
  const taskSources = ids.has(task.id) ? [{ id: task.id, ...taskFields, comment: null }] : [];
  return [...taskSources, ...commentSources];
}

/** Adds to a summary what comes from the records alone: delegates, dates, sources and groups. */
export function buildReportContent(
  { threads, user, locale }: SummaryRequest,
  summary: Summary,
  selectedIds: string[],
): Omit<Report, 'id' | 'createdAt' | 'summarizer'> {
  const threadsByTaskId = new Map(threads.map((thread) => [thread.task.id, thread]));
  const delegated = summary.delegated.map((entry) =>
    buildDelegatedTask(requireFound(threadsByTaskId.get(entry.taskId), entry.taskId), entry),
  );
  const citedIds = [...summary.nextActions, ...delegated].flatMap((line) => line.sourceIds);
  const sourceIds = new Set([...selectedIds, ...citedIds]);

  const phrases = REPORT_PHRASES[locale];
  const sourcesByLabel = new Map<string, ReportSource[]>();
  for (const thread of threads) {
    const isOwnTask = thread.task.creatorId === user.id;
    const label = thread.goalTitle ?? (isOwnTask ? phrases.noGoal : phrases.sharedWithYou);
    const groupSources = sourcesByLabel.get(label) ?? [];
    sourcesByLabel.set(label, [...groupSources, ...listSources(thread, sourceIds)]);
  }
  return {
    sourceIds: [...sourceIds],
    nextActions: summary.nextActions,
    delegated,
    groups: [...sourcesByLabel].map(([label, sources]) => ({
      label,
      sourceIds: sources.map(({ id }) => id),
    })),
    sources: [...sourcesByLabel.values()].flat(),
  };
}
