import type { Locale } from '../../src/common/enums.js';
import type { NewContext } from '../../src/contexts/contexts.schemas.js';
import type { NewGoal } from '../../src/goals/goals.schemas.js';
import type { CaptureToken } from '../../src/inbox-items/inbox-items.schemas.js';
import type { NewPlace } from '../../src/places/places.schemas.js';
import type { NewTask } from '../../src/tasks/tasks.schemas.js';

export interface TaskSeed {
  title: string;
  urgency?: NewTask['urgency'];
  dueInDays?: number;
  /** The name of one of the account's contexts. */
  context?: string;
  /** Captured details, which become the first comment. */
  details?: string;
}

export interface GoalSeed extends Omit<NewGoal, 'id'> {
  ageDays: number;
  /** Days since the goal's last activity. */
  idleDays: number;
  completedTitles: string[];
  tasks: TaskSeed[];
}

export interface InboxItemSeed {
  text: string;
  ageHours: number;
  /** `value` is a token's value, except that a context is given by name. */
  tokens?: { kind: CaptureToken['kind']; match: string; value: string }[];
  /** Null for someday. */
  snoozedForDays?: number | null;
}

export interface ContextSeed extends Omit<NewContext, 'id' | 'placeId'> {
  /** Saved under the context's name. */
  place?: Omit<NewPlace, 'id' | 'label'>;
}

export interface AccountSeed {
  email: string;
  displayName: string;
  locale: Locale;
  /** A string is the name of a manual context. */
  contexts: (string | ContextSeed)[];
  goals: GoalSeed[];
  tasksWithoutGoal: TaskSeed[];
  inboxItems: InboxItemSeed[];
}
