import englishHistory from '../../../test/cases/goal-history-en.json';
import spanishHistory from '../../../test/cases/goal-history-es.json';
import hebrewHistory from '../../../test/cases/goal-history-he.json';
import japaneseHistory from '../../../test/cases/goal-history-ja.json';
import { buildGoalIndex, proposeGoal } from './proposeGoal';

interface GoalHistory {
  goals: string[];
  tasks: { title: string; goal: string | null }[];
}

const FIRST_SCORED_INDEX = 20;

/** Scores each task against the tasks before it. A proposal for a task without a goal counts as incorrect. */
function scoreHistory(history: GoalHistory) {
  const goals = history.goals.map((title) => ({ id: title, title }));
  const tasks = history.tasks.map(({ title, goal }) => ({ title, goalId: goal }));
  const results = tasks
    .map((task, index) => ({
      expected: task.goalId,
      actual: proposeGoal(buildGoalIndex(goals, tasks.slice(0, index)), task.title),
    }))
    .slice(FIRST_SCORED_INDEX);
  const proposals = results.filter(({ actual }) => actual !== null);
  return {
    precision:
      proposals.filter(({ actual, expected }) => actual === expected).length / proposals.length,
    coverage: proposals.length / results.length,
  };
}

describe.each([englishHistory, spanishHistory, hebrewHistory, japaneseHistory])(
  'the $locale history',
  (history) => {
    test('has a precision of at least 75%', () => {
      expect(scoreHistory(history).precision).toBeGreaterThanOrEqual(0.75);
    });

    test('has a coverage of at least 10%', () => {
      expect(scoreHistory(history).coverage).toBeGreaterThanOrEqual(0.1);
    });
  },
);
