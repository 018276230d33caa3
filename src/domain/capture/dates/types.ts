import type { CalendarDate } from '../../dates/calendarDate';
import type { DateOptions, TextRange } from '../types';

/** The values that a date phrase states, in any language. Offsets count from the reference date. */
export interface DateFields {
  year?: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
  /** 0 is Sunday. */
  weekday?: number;
  /** Which of a month's weekdays or weeks is meant: 1 to 5, or `LAST_ORDINAL`. */
  ordinal?: number;
  /** A value of `PERIOD_PART`. */
  part?: number;
  dayOffset?: number;
  weekOffset?: number;
  monthOffset?: number;
  yearOffset?: number;
  /** The number of units in a duration. */
  count?: number;
  daysPerUnit?: number;
  monthsPerUnit?: number;
  /** The first two numbers of a numeric date, whose meaning depends on the region. */
  firstNumber?: number;
  secondNumber?: number;
}

export const LAST_ORDINAL = -1;

export const PERIOD_PART = { start: 1, middle: 2, end: 3 } as const;

/** Returns null if `fields` name no valid date. The result may be in the past. */
export type DateResolver = (fields: DateFields, options: DateOptions) => CalendarDate | null;

/** A date phrase with the text around it, normalized unless named `source`. */
export interface PhraseContext {
  text: string;
  fields: DateFields;
  date: CalendarDate | null;
  /** The text before the phrase, including its preposition. */
  before: string;
  after: string;
  sourceBefore: string;
  sourceText: string;
  sourceAfter: string;
  /** Whether a preposition or particle introduces the phrase as a date. */
  hasAffix: boolean;
  isDeadline: boolean;
}

/** The range is normalized and excludes prepositions and particles. */
export interface RuleMatch extends TextRange {
  fields: DateFields;
}

export interface DateRule {
  /** Finds the rule's phrases in a normalized line. */
  findMatches: (line: string) => RuleMatch[];
  resolve: DateResolver;
  /** Replaces the grammar's `prefix`. */
  prefix?: RegExp;
  /** For a phrase with other meanings: whether its context shows that it is a date. */
  accept?: (context: PhraseContext) => boolean;
}

/** Patterns on the text before a phrase end in `$`; those on the text after it start with `^`. */
export interface DateGrammar {
  /** The grammar is applied only to a line that matches this. */
  script: RegExp;
  rules: DateRule[];
  /** Prepositions and particles that leave the title together with the date. */
  prefix: RegExp;
  suffix?: RegExp;
  /** Matches the prefix or suffix of a deadline. */
  deadlineAffix: RegExp;
  /** Contexts in which a phrase is no due date: repetitions, possessives, names, quantities. */
  rejectedBefore: RegExp;
  rejectedAfter: RegExp;
  /** Whether a verb puts the date in the past. Not called for a phrase about the future. */
  isPast: (context: PhraseContext) => boolean;
  /** A context in which the date belongs to the task's subject, so any other date is preferred. */
  subjectBefore?: RegExp;
}

export interface DateMatch extends RuleMatch {
  rule: DateRule;
  /** The languages whose prepositions and rejections apply. */
  grammars: DateGrammar[];
  /** Null if the phrase names no valid date, or one in the past. */
  date: CalendarDate | null;
}
