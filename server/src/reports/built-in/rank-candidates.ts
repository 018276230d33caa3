import { listContentWords } from './words.js';

/** Each further line of one task keeps this share of its score, so that no task fills the list. */
const REPEATED_TASK_SCORE_RATIO = 0.75;

/** Bounds the pairwise search for duplicates. */
const MAX_CANDIDATE_COUNT = 200;

const MIN_PREFIX_WORD_COUNT = 2;

/** A possible next action. */
export interface Candidate {
  taskId: string;
  text: string;
  /** The same words would mean something else on another task, as in "Any update?". */
  isTaskSpecific: boolean;
  score: number;
  reasons: string[];
  /** The goal or task that the candidate belongs to. */
  parentTitle: string | null;
  sourceIds: string[];
}

type TokenizedCandidate = Candidate & { words: string[] };

export function compareScores(first: { score: number }, second: { score: number }): number {
  return second.score - first.score;
}

/** Within a task, a wording also duplicates one that extends it: "Book venue by Friday". */
function isDuplicate(first: TokenizedCandidate, second: TokenizedCandidate): boolean {
  const isSameTask = first.taskId === second.taskId;
  if (!isSameTask && (first.isTaskSpecific || second.isTaskSpecific)) return false;
  const prefixLength = Math.min(first.words.length, second.words.length);
  if (prefixLength === 0) return first.text === second.text;
  const hasComparableLength =
    first.words.length === second.words.length ||
    (isSameTask && prefixLength >= MIN_PREFIX_WORD_COUNT);
  return (
    hasComparableLength &&
    first.words.slice(0, prefixLength).every((word, index) => word === second.words[index])
  );
}

/** Keeps the best score and the fullest wording of duplicates, and all their reasons and sources. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  const mergedCandidates: TokenizedCandidate[] = [];
  for (const candidate of candidates.toSorted(compareScores).slice(0, MAX_CANDIDATE_COUNT)) {
    const tokenized = { ...candidate, words: listContentWords(candidate.text) };
    const best = mergedCandidates.find((merged) => isDuplicate(merged, tokenized));
    if (!best) {
      mergedCandidates.push(tokenized);
      continue;
    }
    const { text, words } = tokenized.words.length > best.words.length ? tokenized : best;
    Object.assign(best, {
      text,
      words,
      reasons: [...new Set([...best.reasons, ...candidate.reasons])],
      sourceIds: [...new Set([...best.sourceIds, ...candidate.sourceIds])],
    });
  }
  return mergedCandidates;
}

/** Returns the distinct candidates, the most important first. */
export function rankCandidates(candidates: Candidate[]): Candidate[] {
  const lineCountsByTaskId = new Map<string, number>();
  return mergeDuplicates(candidates)
    .map((candidate) => {
      const lineCount = lineCountsByTaskId.get(candidate.taskId) ?? 0;
      lineCountsByTaskId.set(candidate.taskId, lineCount + 1);
      return { ...candidate, score: candidate.score * REPEATED_TASK_SCORE_RATIO ** lineCount };
    })
    .toSorted(compareScores);
}
