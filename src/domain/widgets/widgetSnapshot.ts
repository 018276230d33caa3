import type { CalendarDate } from '../dates/calendarDate';

/**
 * Everything that the widgets and the Live Activity display, with all text already translated.
 * ios/Shared/WidgetSnapshot.swift decodes it; `npm run check:native` compares the two.
 */
export interface WidgetSnapshot {
  /** The ISO 639-1 code of the text's language. */
  language: string;
  direction: 'ltr' | 'rtl';
  header: WidgetHeader;
  /**
   * One entry for today and one for each coming midnight, in ascending order; never empty. The last
   * entry stays on display until the app writes a new snapshot.
   */
  entries: WidgetEntry[];
}

export interface WidgetHeader {
  /** The current context ("At Office"), or a general title when none is applied. */
  title: string;
  /** Selects the icon beside `title`; null when no context is applied. */
  contextType: 'place' | 'calendar' | 'person' | 'manual' | null;
  /** The capture button's accessibility label. */
  captureLabel: string;
  captureUrl: string;
}

export interface WidgetEntry {
  /** The entry is displayed from the device's midnight that starts this date. */
  date: CalendarDate;
  summary: WidgetSummary;
  /**
   * One to `WIDGET_PLANT_LIMIT` plants; a seedling stands in for an empty garden. The small and
   * medium widgets display only the first.
   */
  plants: WidgetPlant[];
  /** At most `WIDGET_TASK_LIMIT` of the counted tasks, for the large widget. */
  tasks: WidgetTask[];
}

/** The part of an entry that the Live Activity displays too. */
export interface WidgetSummary {
  /** `empty` and `signedOut` display `message` instead of the counts. */
  state: 'tasks' | 'empty' | 'signedOut';
  /** Null when `state` is `tasks`. */
  message: string | null;
  totalCount: number;
  /** The words below `totalCount` ("to do"). */
  totalLabel: string;
  /** The deep link of a tap anywhere else: all counted tasks. */
  url: string;
  /** Critical, high, normal and low, in that order. */
  urgencyCounts: WidgetUrgencyCount[];
}

export interface WidgetUrgencyCount {
  urgency: 'critical' | 'high' | 'normal' | 'low';
  count: number;
  label: string;
  /** The deep link to exactly the tasks in `count`. */
  url: string;
}

/** Selects the artwork `assets/plants/<species>-<stage>-<healthy|wilted>.svg`. */
export interface WidgetPlant {
  species: 'sunflower' | 'pilea' | 'lemon' | 'tulip';
  /** An integer from 0 to 4. */
  stage: number;
  isWilted: boolean;
  /** The accessibility label: the goal's title and whether it needs attention. */
  label: string;
}

export interface WidgetTask {
  title: string;
  url: string;
}

export const WIDGET_PLANT_LIMIT = 4;
export const WIDGET_TASK_LIMIT = 3;
