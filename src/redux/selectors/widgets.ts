import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getNextWeekStart } from '../../domain/dates/workingWeek';
import type { Language } from '../../domain/languages';
import { buildWidgetSnapshot, type WidgetInput } from '../../domain/widgets/buildWidgetSnapshot';
import { buildWidgetGoal } from '../../domain/widgets/widgetGoal';
import type { WidgetSnapshot } from '../../domain/widgets/widgetSnapshot';
import { createWidgetTexts } from '../../i18n/createWidgetTexts';
import { selectCurrentContext } from '../localValues/currentContext';
import { widgetWindowPreference } from '../localValues/preferences';
import type { RootState } from '../store';
import { selectActiveGoals, selectGoalTasks } from './goals';
import { selectViewTasks } from './next';
import { haveSameElements } from './records';

/** Memoised per goal, so that changing a task examines one goal's tasks and not the whole account. */
const getWidgetGoal = weakMapMemoize(buildWidgetGoal);

const selectWidgetGoals = lruMemoize(
  (state: RootState) =>
    selectActiveGoals(state).map((goal) => getWidgetGoal(goal, selectGoalTasks(state, goal.id))),
  { resultEqualityCheck: haveSameElements },
);

const getSnapshot = lruMemoize(
  (input: WidgetInput, language: Language) =>
    buildWidgetSnapshot(input, createWidgetTexts(language)),
  shallowEqual,
);

/** Returns the same object until one of the snapshot's inputs changes. */
export function selectWidgetSnapshot(
  state: RootState,
  { today, language, regionCode }: { today: CalendarDate; language: Language; regionCode: string },
): WidgetSnapshot {
  const dates = { today, nextWeekStart: getNextWeekStart(today, regionCode) };
  const input = {
    userId: state.session.userId,
    tasks: selectViewTasks(state, 'mine', dates),
    goals: selectWidgetGoals(state),
    context: selectCurrentContext(state),
    window: widgetWindowPreference.selectValue(state),
    today,
    regionCode,
  };
  return getSnapshot(input, language);
}
