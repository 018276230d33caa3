import { extractTextFeatures, type TextFeatures } from './extractTextFeatures';

export interface IndexedGoal {
  readonly id: string;
  readonly title: string;
}

export interface IndexedTask {
  readonly title: string;
  readonly goalId: string | null;
}

/** One occurrence of a term. A null `goalId` is evidence against proposing any goal. */
interface Posting {
  goalId: string | null;
  weight: number;
}

export interface GoalIndex {
  postingsByTerm: Map<string, Posting[]>;
  titlePhrases: { goalId: string; phrase: string }[];
}

const MAX_INDEXED_TASKS = 1000;
export const MAX_INDEXED_TASKS_PER_GOAL = 50;

/** Posting weight of a term in a goal's title. A term in a task's title weighs 1 / sqrt(the task's term count). */
const TITLE_TERM_WEIGHT = 2;
/** Score added when the text contains a goal's whole title. One term scores less than 1. */
const TITLE_PHRASE_SCORE = 1;
/** Added to each term's total weight, so that a rarely seen term scores less than a frequent one. */
const SMOOTHING_WEIGHT = 1;
/** Lead over the runner-up that a proposal needs. One earlier task of two terms reaches it; one of three does not. */
const MIN_SCORE_MARGIN = 0.39;

/** Records are immutable, so an edited title arrives as a new object and misses the cache. */
const featureCache = new WeakMap<IndexedGoal | IndexedTask, TextFeatures>();

function getTitleFeatures(record: IndexedGoal | IndexedTask): TextFeatures {
  let features = featureCache.get(record);
  if (!features) {
    features = extractTextFeatures(record.title);
    featureCache.set(record, features);
  }
  return features;
}

/** Returns the newest tasks within both limits, omitting those whose `goalId` is neither null nor in `goals`. */
function selectRecentTasks(
  goals: readonly IndexedGoal[],
  tasks: readonly IndexedTask[],
): IndexedTask[] {
  const taskCounts = new Map<string | null, number>(goals.map((goal) => [goal.id, 0])).set(null, 0);
  const recentTasks: IndexedTask[] = [];
  for (const task of [...tasks].reverse()) {
    const taskCount = taskCounts.get(task.goalId);
    if (taskCount === undefined || taskCount === MAX_INDEXED_TASKS_PER_GOAL) continue;
    taskCounts.set(task.goalId, taskCount + 1);
    recentTasks.push(task);
    if (recentTasks.length === MAX_INDEXED_TASKS) break;
  }
  return recentTasks;
}

/**
 * Builds the inverted index that `proposeGoal` reads. `goals` are the candidates, and `tasks` are ordered oldest
 * first. Pass the stored objects rather than copies: tokenisation is cached by object identity.
 */
export function buildGoalIndex(
  goals: readonly IndexedGoal[],
  tasks: readonly IndexedTask[],
): GoalIndex {
  const goalIndex: GoalIndex = { postingsByTerm: new Map(), titlePhrases: [] };

  function addPosting(terms: string[], posting: Posting) {
    for (const term of terms) {
      const postings = goalIndex.postingsByTerm.get(term);
      if (postings) postings.push(posting);
      else goalIndex.postingsByTerm.set(term, [posting]);
    }
  }

  for (const goal of goals) {
    const { terms, phrase } = getTitleFeatures(goal);
    addPosting(terms, { goalId: goal.id, weight: TITLE_TERM_WEIGHT });
    if (phrase !== '') goalIndex.titlePhrases.push({ goalId: goal.id, phrase });
  }
  for (const task of selectRecentTasks(goals, tasks)) {
    const { terms } = getTitleFeatures(task);
    addPosting(terms, { goalId: task.goalId, weight: 1 / Math.sqrt(terms.length) });
  }
  return goalIndex;
}

function scoreGoals(
  goalIndex: GoalIndex,
  { terms, phrase }: TextFeatures,
): Map<string | null, number> {
  const scores = new Map<string | null, number>();

  function addScore(goalId: string | null, score: number) {
    scores.set(goalId, (scores.get(goalId) ?? 0) + score);
  }

  for (const term of terms) {
    const postings = goalIndex.postingsByTerm.get(term) ?? [];
    const totalWeight = postings.reduce((sum, posting) => sum + posting.weight, SMOOTHING_WEIGHT);
    for (const posting of postings) addScore(posting.goalId, posting.weight / totalWeight);
  }
  for (const title of goalIndex.titlePhrases) {
    if (phrase.includes(title.phrase)) addScore(title.goalId, TITLE_PHRASE_SCORE);
  }
  return scores;
}

/** Returns the id of the goal that `text` most likely belongs to, or null when no goal leads by `MIN_SCORE_MARGIN`. */
export function proposeGoal(goalIndex: GoalIndex, text: string): string | null {
  const scores = scoreGoals(goalIndex, extractTextFeatures(text));
  const [best, runnerUp] = Array.from(scores, ([goalId, score]) => ({ goalId, score })).sort(
    (first, second) => second.score - first.score,
  );
  return best && best.score - (runnerUp?.score ?? 0) >= MIN_SCORE_MARGIN ? best.goalId : null;
}
