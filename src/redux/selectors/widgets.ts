import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/languages';
import { buildWidgetSnapshot, type WidgetInput } from '../../domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '../../domain/widgets/widgetSnapshot';
import { createWidgetTexts } from '../../i18n/createWidgetTexts';
import { selectCurrentContext } from '../localValues/currentContext';
import { widgetWindowPreference } from '../localValues/preferences';
import type { RootState } from '../store';
import { selectActiveGoals } from './goals';
import { selectRecords } from './records';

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
  const input = {
    userId: state.session.userId,
    tasks: selectRecords(state, 'task'),
    goals: selectActiveGoals(state),
    context: selectCurrentContext(state),
    window: widgetWindowPreference.selectValue(state),
    today,
    regionCode,
  };
  return getSnapshot(input, language);
}
