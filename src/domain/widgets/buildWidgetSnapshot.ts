import { URGENCIES } from '../capture/urgencyWords';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { getLanguageDirection, type Language } from '../languages';
import { DEFAULT_NEXT_FILTER, type NextFilter, type TaskWindow } from '../next/nextFilter';
import { buildNextUrl } from '../next/nextLink';
import type { Context, Task, Urgency } from '../records';
import { buildTaskUrl } from '../tasks/taskLink';
import { choosePlants, type ChosenPlant } from './choosePlants';
import { createTaskCounter } from './createTaskCounter';
import type { WidgetGoal } from './widgetGoal';
import type { WidgetEntry, WidgetPlant, WidgetSnapshot, WidgetSummary } from './widgetSnapshot';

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
  /** The tasks to count. Those outside Next's Mine view are ignored, and may be omitted. */
  tasks: readonly Task[];
  /** The goals that are not archived, in the Garden's order. */
  goals: readonly WidgetGoal[];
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
  const summary = buildSummary(() => 0, DEFAULT_NEXT_FILTER, texts);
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
  const nextActions = goals.flatMap(({ nextAction }) => nextAction ?? []);
  const lastDate = addDays(today, ENTRY_COUNT - 1);
  const countTasks = createTaskCounter(tasks, {
    nextActions,
    filter,
    userId,
    regionCode,
    lastDate,
  });

  return Array.from({ length: ENTRY_COUNT }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const { getCount, topTasks } = countTasks(date);
    const plants = choosePlants(goals, date).map((plant) => buildPlant(plant, texts));
    return {
      date,
      summary: buildSummary(getCount, filter, texts),
      plants: plants.length > 0 ? plants : [buildSeedling(texts)],
      tasks: topTasks.map(({ id, title }) => ({ title, url: buildTaskUrl(id) })),
    };
  });
}

function buildSummary(
  getCount: (urgency: Urgency) => number,
  filter: NextFilter,
  texts: WidgetTexts,
): WidgetSummary {
  const totalCount = URGENCIES.reduce((sum, urgency) => sum + getCount(urgency), 0);
  const isEmpty = totalCount === 0;
  return {
    state: isEmpty ? 'empty' : 'tasks',
    message: isEmpty ? texts.emptyMessage : null,
    totalCount,
    totalLabel: texts.totalLabel,
    url: buildNextUrl(filter),
    urgencyCounts: URGENCIES.map((urgency) => ({
      urgency,
      count: getCount(urgency),
      label: texts.formatUrgency(urgency),
      url: buildNextUrl({ ...filter, urgency }),
    })),
  };
}

function buildPlant({ goal, stage, isWilted }: ChosenPlant, texts: WidgetTexts): WidgetPlant {
  const label = isWilted ? texts.formatWiltedGoal(goal.title) : goal.title;
  return { species: goal.species, stage, isWilted, label };
}

function buildSeedling({ seedlingLabel }: WidgetTexts): WidgetPlant {
  return { species: 'sunflower', stage: 0, isWilted: false, label: seedlingLabel };
}
