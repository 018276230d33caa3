import type { Comment, Task } from '../records';
import { isTaskOpen } from '../tasks/taskStatus';
import { foldText } from '../text/foldText';

interface SearchEntry<Row> {
  record: Row;
  foldedText: string;
  /** Results are in descending order of this value. */
  priority: number;
}

export interface SearchIndex {
  taskEntries: SearchEntry<Task>[];
  commentEntries: SearchEntry<Comment>[];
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
    taskEntries: buildEntries(tasks, (task) => ({
      record: task,
      foldedText: foldText(task.title),
      priority: Date.parse(task.updatedAt) + (isTaskOpen(task) ? OPEN_TASK_PRIORITY : 0),
    })),
    commentEntries: buildEntries(comments, (comment) => ({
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
    tasks: findRecords(index.taskEntries, terms),
    comments: findRecords(index.commentEntries, terms),
  };
}

/** Returns the folded words of `query`. */
export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

function buildEntries<Row extends object>(
  records: readonly Row[],
  buildEntry: (record: Row) => SearchEntry<Row>,
): SearchEntry<Row>[] {
  return records
    .map((record) => {
      let entry = entriesByRecord.get(record) as SearchEntry<Row> | undefined;
      if (!entry) {
        entry = buildEntry(record);
        entriesByRecord.set(record, entry);
      }
      return entry;
    })
    .sort((first, second) => second.priority - first.priority);
}

function findRecords<Row>(entries: SearchEntry<Row>[], terms: string[]): Row[] {
  if (terms.length === 0) {
    return [];
  }
  let matches = entries;
  for (const term of terms) {
    matches = matches.filter(({ foldedText }) => foldedText.includes(term));
  }
  return matches.map(({ record }) => record);
}
