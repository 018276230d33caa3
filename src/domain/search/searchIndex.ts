import type { Comment, Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';
import { foldText } from '../text/foldText';

interface SearchEntry<Row> {
  record: Row;
  foldedText: string;
  /** Results are in descending order of this value. */
  priority: number;
}

/** Scanning one string is several times faster than scanning the text of each record. */
interface TextIndex<Row> {
  /** In result order. */
  records: Row[];
  foldedTexts: string[];
  /** `foldedTexts` joined by line breaks, which no search term contains. */
  joinedText: string;
  /** The offset in `joinedText` at which each record's text ends. */
  endOffsets: number[];
}

export interface SearchIndex {
  tasks: TextIndex<Task>;
  comments: TextIndex<Comment>;
}

export interface SearchResults {
  /** Matched by title: open tasks first, then the most recently changed. */
  tasks: Task[];
  /** Matched by body, newest first. */
  comments: Comment[];
}

/** Greater than any timestamp, so that every open task precedes every closed one. */
const OPEN_TASK_PRIORITY = 1e15;

// Records are immutable, so rebuilding the index folds only those that changed.
const entriesByRecord = new WeakMap<object, unknown>();

/** Indexes tasks in every status, and their comments. */
export function buildSearchIndex(
  tasks: readonly Task[],
  comments: readonly Comment[],
): SearchIndex {
  return {
    tasks: buildTextIndex(tasks, (task) => ({
      record: task,
      foldedText: foldText(task.title),
      priority: Date.parse(task.updatedAt) + (isTaskOpen(task) ? OPEN_TASK_PRIORITY : 0),
    })),
    comments: buildTextIndex(comments, (comment) => ({
      record: comment,
      foldedText: foldText(comment.body),
      priority: Date.parse(comment.createdAt),
    })),
  };
}

/** Returns the records that contain every word of `query`, in any order. A blank query has none. */
export function searchRecords(index: SearchIndex, query: string): SearchResults {
  const terms = splitQuery(query);
  return {
    tasks: findRecords(index.tasks, terms),
    comments: findRecords(index.comments, terms),
  };
}

/** Returns the folded words of `query`. */
export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

function buildTextIndex<Row extends object>(
  records: readonly Row[],
  buildEntry: (record: Row) => SearchEntry<Row>,
): TextIndex<Row> {
  const entries = records
    .map((record) => {
      let entry = entriesByRecord.get(record) as SearchEntry<Row> | undefined;
      if (!entry) {
        entry = buildEntry(record);
        entriesByRecord.set(record, entry);
      }
      return entry;
    })
    .sort((first, second) => second.priority - first.priority);
  const foldedTexts = entries.map(({ foldedText }) => foldedText);
  let endOffset = -1;
  return {
    records: entries.map(({ record }) => record),
    foldedTexts,
    joinedText: foldedTexts.join('\n'),
    endOffsets: foldedTexts.map(({ length }) => (endOffset += length + 1)),
  };
}

function findRecords<Row>(index: TextIndex<Row>, terms: string[]): Row[] {
  const { records, foldedTexts, joinedText, endOffsets } = index;
  // The longest term is likely to match the fewest records.
  const [longestTerm, ...otherTerms] = [...terms].sort(
    (first, second) => second.length - first.length,
  );
  if (longestTerm === undefined) {
    return [];
  }
  const matches: Row[] = [];
  let matchOffset = joinedText.indexOf(longestTerm);
  endOffsets.forEach((endOffset, recordIndex) => {
    if (matchOffset !== -1 && matchOffset < endOffset) {
      if (otherTerms.every((term) => foldedTexts[recordIndex]?.includes(term))) {
        matches.push(records[recordIndex] as Row);
      }
      matchOffset = joinedText.indexOf(longestTerm, endOffset);
    }
  });
  return matches;
}
