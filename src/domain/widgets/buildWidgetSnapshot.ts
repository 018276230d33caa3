import { URGENCIES } from '../capture/urgencyWords';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { getNextWeekStart } from '../dates/workingWeek';
import { summarizeGoal } from '../garden/summarizeGoal';
import { getLanguageDirection, type Language } from '../languages';
import {
  DEFAULT_NEXT_FILTER,
  filterTasks,
  type NextFilter,
  type TaskWindow,
} from '../next/nextFilter';
import { buildNextUrl } from '../next/nextLink';
import { findNextActionIds, rankTasks } from '../next/rankTasks';
import type { Context, Goal, Task, Urgency } from '../records';
import { buildTaskUrl } from '../tasks/taskLink';
import {
  WIDGET_PLANT_LIMIT,
  WIDGET_TASK_LIMIT,
  type WidgetEntry,
  type WidgetPlant,
  type WidgetSnapshot,
  type WidgetSummary,
} from './widgetSnapshot';

/** Today and the next seven midnights. */
const ENTRY_COUNT = 8;

/** The widgets' text, translated into `language`. */
export interface WidgetTexts {
  language: Language;
  gardenTitle: string;
  captureLabel: string;
  totalLabel: string;
  emptyMessage: string;
  signedOutMessage: string;
  seedlingLabel: string;
  formatUrgency(urgency: Urgency): string;
  formatContext(context: Context): string;
  formatWiltedGoal(title: string): string;
}

export interface WidgetInput {
  /** Null when signed out, in which case the records are ignored. */
  userId: string | null;
  tasks: readonly Task[];
  /** The goals that are not archived, in the Garden's order. */
  goals: readonly Goal[];
  context: Context | undefined;
  window: TaskWindow;
  today: CalendarDate;
  regionCode: string;
}

export function buildWidgetSnapshot(input: WidgetInput, texts: WidgetTexts): WidgetSnapshot {
  const { userId, today } = input;
  const context = userId === null ? undefined : input.context;
  return {
    language: texts.language,
    direction: getLanguageDirection(texts.language),
    header: {
      title: context ? texts.formatContext(context) : texts.gardenTitle,
      contextType: context?.type ?? null,
      captureLabel: texts.captureLabel,
      captureUrl: 'tendril://capture',
    },
    entries:
      userId === null ? [buildSignedOutEntry(today, texts)] : buildEntries(input, userId, texts),
  };
}

function buildSignedOutEntry(date: CalendarDate, texts: WidgetTexts): WidgetEntry {
  const summary = buildSummary([], DEFAULT_NEXT_FILTER, texts);
  return {
    date,
    summary: { ...summary, state: 'signedOut', message: texts.signedOutMessage },
    plants: [buildSeedling(texts)],
    tasks: [],
  };
}

function buildEntries(input: WidgetInput, userId: string, texts: WidgetTexts): WidgetEntry[] {
  const { tasks, goals, context, window, today, regionCode } = input;
  const filter = { ...DEFAULT_NEXT_FILTER, contextId: context?.id ?? null, window };
  const nextActionIds = findNextActionIds(tasks);
  const tasksByGoalId = new Map<string | null, Task[]>(goals.map(({ id }) => [id, []]));
  for (const task of tasks) {
    tasksByGoalId.get(task.goalId)?.push(task);
  }

  return Array.from({ length: ENTRY_COUNT }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const countedTasks = filterTasks(tasks, filter, userId, date);
    const dates = { today: date, nextWeekStart: getNextWeekStart(date, regionCode) };
    const plants = goals.map((goal) =>
      buildPlant(goal, tasksByGoalId.get(goal.id) ?? [], date, texts),
    );
    return {
      date,
      summary: buildSummary(countedTasks, filter, texts),
      plants: plants.length > 0 ? choosePlants(plants) : [buildSeedling(texts)],
      tasks: rankTasks(countedTasks, nextActionIds, dates)
        .slice(0, WIDGET_TASK_LIMIT)
        .map(({ task }) => ({ title: task.title, url: buildTaskUrl(task.id) })),
    };
  });
}

function buildSummary(
  tasks: readonly Task[],
  filter: NextFilter,
  texts: WidgetTexts,
): WidgetSummary {
  const isEmpty = tasks.length === 0;
  return {
    state: isEmpty ? 'empty' : 'tasks',
    message: isEmpty ? texts.emptyMessage : null,
    totalCount: tasks.length,
    totalLabel: texts.totalLabel,
    url: buildNextUrl(filter),
    urgencyCounts: URGENCIES.map((urgency) => ({
      urgency,
      count: tasks.filter((task) => task.urgency === urgency).length,
      label: texts.formatUrgency(urgency),
      url: buildNextUrl({ ...filter, urgency }),
    })),
  };
}

function buildPlant(
  goal: Goal,
  tasks: readonly Task[],
  date: CalendarDate,
  texts: WidgetTexts,
): WidgetPlant {
  const { stage, wiltReason } = summarizeGoal(goal, tasks, date);
  const isWilted = wiltReason !== null;
  const label = isWilted ? texts.formatWiltedGoal(goal.title) : goal.title;
  return { species: goal.species, stage, isWilted, label };
}

function buildSeedling({ seedlingLabel }: WidgetTexts): WidgetPlant {
  return { species: 'sunflower', stage: 0, isWilted: false, label: seedlingLabel };
}

/** Returns at most `WIDGET_PLANT_LIMIT` plants in their input order, preferring wilted ones. */
function choosePlants(plants: readonly WidgetPlant[]): WidgetPlant[] {
  const chosenPlants = [
    ...plants.filter(({ isWilted }) => isWilted),
    ...plants.filter(({ isWilted }) => !isWilted),
  ].slice(0, WIDGET_PLANT_LIMIT);
  return plants.filter((plant) => chosenPlants.includes(plant));
}
