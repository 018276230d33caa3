import { REPORT_PHRASES, type ReportPhrases } from '../phrases.js';
import { MAX_NEXT_ACTION_COUNT } from '../reports.schemas.js';
import {
  getDelegateName,
  isDelegated,
  isTaskOpen,
  type Summarizer,
  type Summary,
  type SummaryRequest,
  type TaskThread,
} from '../summarizer.js';
import { findOpenItems, isAssignee, type OpenItem } from './find-open-items.js';
import { getTaskSignals, SCORES, sumScores, type Signal } from './get-task-signals.js';
import { getDuplicateKey } from './words.js';

const MAX_REASON_COUNT = 3;

/** The share of a task's score that its comments inherit, so that one task cannot fill the list. */
const INHERITED_SCORE_RATIO = 0.25;

interface Candidate {
  text: string;
  score: number;
  reasons: string[];
  /** The goal or task that the candidate belongs to. */
  parentTitle: string | null;
  sourceIds: string[];
}

function getItemSignal({ kind, comment }: OpenItem, phrases: ReportPhrases): Signal {
  const reasons = {
    checkbox: phrases.openCheckbox,
    request: phrases.requestedBy(comment.authorName),
    question: phrases.awaitsAnswer(comment.authorName),
  };
  return { score: SCORES[kind], reason: reasons[kind] };
}

function listCandidates(thread: TaskThread, request: SummaryRequest): Candidate[] {
  const { task } = thread;
  const { user, today } = request;
  const phrases = REPORT_PHRASES[request.locale];
  const signals = getTaskSignals(task, request);

  const itemCandidates = findOpenItems(thread, user).map((item): Candidate => {
    const { score, reason } = getItemSignal(item, phrases);
    return {
      text:
        item.kind === 'question' ? phrases.answer(item.comment.authorName, item.text) : item.text,
      score: score + sumScores(signals) * INHERITED_SCORE_RATIO,
      reasons: [reason],
      parentTitle: task.title,
      sourceIds: [item.comment.id],
    };
  });
  if (!thread.isTaskSelected || task.status !== 'open' || !isAssignee(task, user.id)) {
    return itemCandidates;
  }

  const isFromTeammate = task.creatorId !== user.id;
  if (isFromTeammate && task.nextUpdateAt !== null && task.nextUpdateAt <= today) {
    signals.push({ score: SCORES.update, reason: phrases.updateDue });
  }
  if (isFromTeammate) {
    signals.push({ score: SCORES.open, reason: phrases.delegatedBy(task.creatorName) });
  }
  const taskCandidate = {
    text: task.title,
    score: sumScores(signals) + (task.urgency === 'low' ? 0 : SCORES.open),
    reasons: signals.length > 0 ? signals.map(({ reason }) => reason) : [phrases.openTask],
    parentTitle: thread.goalTitle,
    sourceIds: [task.id],
  };
  return [taskCandidate, ...itemCandidates];
}

const compareScores = (first: { score: number }, second: { score: number }) =>
  second.score - first.score;

/** Returns the best candidate of each wording, with its duplicates' reasons and sources. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of candidates.toSorted(compareScores)) {
    const key = getDuplicateKey(candidate.text);
    const best = candidatesByKey.get(key) ?? candidate;
    candidatesByKey.set(key, {
      ...best,
      reasons: [...new Set([...best.reasons, ...candidate.reasons])],
      sourceIds: [...new Set([...best.sourceIds, ...candidate.sourceIds])],
    });
  }
  return [...candidatesByKey.values()];
}

function describeDelegatedTask(thread: TaskThread, request: SummaryRequest) {
  const { task } = thread;
  const phrases = REPORT_PHRASES[request.locale];
  const delegateName = getDelegateName(task);
  const isSuggested = task.status === 'suggested';
  const items = findOpenItems(thread, request.user).slice(-MAX_REASON_COUNT);

  const signals: Signal[] = [
    isSuggested
      ? { score: SCORES.suggestion, reason: phrases.suggested(delegateName) }
      : { score: SCORES.open, reason: phrases.inProgress(delegateName) },
    ...(isSuggested ? [] : getTaskSignals(task, request)),
    ...items.map((item) =>
      item.kind === 'question'
        ? getItemSignal(item, phrases)
        : { score: SCORES[item.kind], reason: phrases.toDo(item.text) },
    ),
  ];
  if (!isSuggested && task.nextUpdateAt !== null && task.nextUpdateAt < request.today) {
    signals.push({ score: SCORES.update, reason: phrases.updateLate });
  }
  return {
    taskId: task.id,
    score: sumScores(signals),
    text: [...new Set(signals.map(({ reason }) => reason))].join(' · '),
    sourceIds: items.map(({ comment }) => comment.id),
  };
}

/** Ranks the selection by rules, and needs no model. */
export class BuiltInSummarizer implements Summarizer {
  readonly kind = 'builtIn';

  async summarize(request: SummaryRequest): Promise<Summary> {
    const openThreads = request.threads.filter(({ task }) => isTaskOpen(task));
    const candidates = openThreads
      .filter(({ task }) => !isDelegated(task, request.user.id))
      .flatMap((thread) => listCandidates(thread, request));
    return {
      nextActions: mergeDuplicates(candidates)
        .slice(0, MAX_NEXT_ACTION_COUNT)
        .map(({ text, reasons, parentTitle, sourceIds }) => ({
          text,
          reason: [...reasons.slice(0, MAX_REASON_COUNT), parentTitle].filter(Boolean).join(' · '),
          sourceIds,
        })),
      delegated: openThreads
        .filter(({ task }) => isDelegated(task, request.user.id))
        .map((thread) => describeDelegatedTask(thread, request))
        .toSorted(compareScores),
    };
  }
}
