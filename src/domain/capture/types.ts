import type { CalendarDate } from '../dates/calendarDate';

/** UTF-16 offsets into a text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type CaptureTokenKind = 'date' | 'goal' | 'context' | 'urgency' | 'link';

/** A recognised part of a capture. `value` is the date, goal id, context id, urgency or URL. */
export interface CaptureToken extends TextRange {
  kind: CaptureTokenKind;
  value: string;
}

export type Urgency = 'low' | 'normal' | 'high' | 'critical';

/** The records that `#` and `@` can name. */
export interface CaptureNames {
  goals: readonly { id: string; title: string }[];
  contexts: readonly { id: string; name: string }[];
}

export interface DateOptions {
  /** The device's date at capture. */
  referenceDate: CalendarDate;
  /** ISO 3166-1 alpha-2 code. It selects the day/month order and the working week. */
  regionCode: string;
}

export interface CaptureOptions extends CaptureNames, DateOptions {
  /** Ranges of the text whose chips were dismissed. */
  dismissedRanges?: readonly TextRange[];
}

export interface Capture {
  /** The first line without its accepted parts. Empty only if the text is blank. */
  title: string;
  /** The lines after the first, or an empty string. */
  details: string;
  dueAt: CalendarDate | null;
  goalId: string | null;
  contextIds: string[];
  urgency: Urgency | null;
  links: string[];
  /** In text order, without overlaps. */
  tokens: CaptureToken[];
}
