import { REPORT_PHRASES, type ReportPhrases } from '../phrases.js';
import { MAX_NEXT_ACTION_COUNT } from '../reports.schemas.js';
import { shortenText } from '../shorten-text.js';
import {
  getDelegateName,
  isDelegated,
  isTaskOpen,
  type Summarizer,
  type Summary,
  type SummaryRequest,
  type TaskThread,
} from '../summarizer.js';
import { findOpenItems, findTeammateUpdate, isAssignee, type OpenItem } from './find-open-items.js';
import { getTaskSignals, SCORES, sumScores, type Signal } from './get-task-signals.js';
import { needsAntecedent } from './parse-requests.js';
import { URGENCY_PATTERN } from './patterns.js';
import { compareScores, rankCandidates, type Candidate } from './rank-candidates.js';

const MAX_REASON_COUNT = 3;
const MAX_QUOTATION_LENGTH = 90;

/** The share of a task's score that its comments inherit. */
const INHERITED_SCORE_RATIO = 0.25;

function getItemSignals({ kind, comment }: OpenItem, phrases: ReportPhrases): Signal[] {
  const reasons = {
    checkbox: phrases.openCheckbox,
    commitment: phrases.committed,
    request: phrases.requestedBy(comment.authorName),
    indirectRequest: phrases.requestedBy(comment.authorName),
    question: phrases.awaitsAnswer(comment.authorName),
  };
  const signal = { score: SCORES[kind], reason: reasons[kind] };
  return URGENCY_PATTERN.test(comment.body)
    ? [signal, { score: SCORES.urgentWording, reason: phrases.soundsUrgent }]
    : [signal];
}

function isQuotation({ kind }: OpenItem): boolean {
  return kind === 'question' || kind === 'indirectRequest';
}

function getItemText(item: OpenItem, phrases: ReportPhrases): string {
  return isQuotation(item) ? phrases.answer(item.comment.authorName, item.text) : item.text;
}

function buildItemCandidate(
  item: OpenItem,
  { task }: TaskThread,
  request: SummaryRequest,
): Candidate {
  const phrases = REPORT_PHRASES[request.locale];
  const signals = getItemSignals(item, phrases);
  return {
    taskId: task.id,
    text: getItemText(item, phrases),
    isTaskSpecific: item.kind === 'question' || needsAntecedent(item.text),
    score: sumScores(signals) + sumScores(getTaskSignals(task, request)) * INHERITED_SCORE_RATIO,
    reasons: signals.map(({ reason }) => reason),
    parentTitle: task.title,
    sourceIds: [item.comment.id],
  };
}

/** Returns null when the task's open items say all there is to say about it. */
function buildTaskCandidate(
  items: OpenItem[],
  thread: TaskThread,
  request: SummaryRequest,
): Candidate | null {
  const { task } = thread;
  const phrases = REPORT_PHRASES[request.locale];
  const signals = getTaskSignals(task, request);
  const sourceIds = [task.id];

  const isFromTeammate = task.creatorId !== request.user.id;
  if (isFromTeammate && task.nextUpdateAt !== null && task.nextUpdateAt <= request.today) {
    signals.push({ score: SCORES.update, reason: phrases.updateDue });
  }
  // The quotation also surfaces a request that no pattern recognizes.
  const update = findTeammateUpdate(thread, request);
  if (update && items.every(({ comment }) => comment !== update)) {
    const reason = phrases.quote(update.authorName, shortenText(update.body, MAX_QUOTATION_LENGTH));
    signals.push({ score: SCORES.teammateUpdate, reason });
    sourceIds.push(update.id);
  }
  if (isFromTeammate) {
    signals.push({ score: SCORES.open, reason: phrases.delegatedBy(task.creatorName) });
  }
  if (signals.length === 0 && items.length > 0) return null;
  return {
    taskId: task.id,
    text: task.title,
    isTaskSpecific: false,
    score: sumScores(signals) + (task.urgency === 'low' ? 0 : SCORES.open),
    reasons: signals.length > 0 ? signals.map(({ reason }) => reason) : [phrases.openTask],
    parentTitle: thread.goalTitle,
    sourceIds,
  };
}

function listCandidates(thread: TaskThread, request: SummaryRequest): Candidate[] {
  const { task, isTaskSelected } = thread;
  const items = findOpenItems(thread, request);
  const isTaskActionable =
    isTaskSelected && task.status === 'open' && isAssignee(task, request.user.id);
  const taskCandidate = isTaskActionable ? buildTaskCandidate(items, thread, request) : null;
  const itemCandidates = items.map((item) => buildItemCandidate(item, thread, request));
  return taskCandidate ? [taskCandidate, ...itemCandidates] : itemCandidates;
}

function describeDelegatedTask(thread: TaskThread, request: SummaryRequest) {
  const { task } = thread;
  const phrases = REPORT_PHRASES[request.locale];
  const delegateName = getDelegateName(task);
  const items = findOpenItems(thread, request).slice(-MAX_REASON_COUNT);

  const signals: Signal[] = [];
  if (task.status === 'suggested') {
    const isCreator = task.creatorId === request.user.id;
    signals.push({ score: SCORES.open, reason: phrases.suggested(delegateName) });
    if (isCreator) signals.push({ score: SCORES.suggestion, reason: phrases.decideSuggestion });
  } else {
    signals.push(...getTaskSignals(task, request));
    if (task.nextUpdateAt !== null && task.nextUpdateAt < request.today) {
      signals.push({ score: SCORES.update, reason: phrases.updateLate });
    }
  }
  const statusLine = signals.map(({ reason }) => reason).join(' · ');
  const itemLines = items.map((item) =>
    isQuotation(item) ? getItemText(item, phrases) : phrases.toDo(item.text),
  );
  const lines = new Set([statusLine, ...itemLines].filter(Boolean));
  return {
    taskId: task.id,
    score: sumScores([...signals, ...items.flatMap((item) => getItemSignals(item, phrases))]),
    text: [...lines].join('\n') || phrases.inProgress(delegateName),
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
      nextActions: rankCandidates(candidates)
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
