import { isUrgency } from '../capture/urgencyWords';
import {
  DEFAULT_NEXT_FILTER,
  NEXT_VIEWS,
  NO_GOAL_ID,
  TASK_WINDOWS,
  type NextFilter,
} from './nextFilter';

/** The query parameters of `tendril://next`, which are also the route's. They are unvalidated. */
export type NextParameters = {
  view?: string;
  /** A context id, or `none`. Absent, the current context stays applied. */
  context?: string;
  /** A goal id, or `none` for the tasks without a goal. */
  goal?: string;
  urgency?: string;
  window?: string;
};

const NO_CONTEXT_PARAMETER = 'none';

/** Returns the deep link that opens exactly the tasks of `filter`. Omitted fields match all. */
export function buildNextUrl(filter: Partial<NextFilter> = {}): string {
  const completeFilter = { ...DEFAULT_NEXT_FILTER, ...filter };
  const parameters: NextParameters = {
    ...toNextParameters(completeFilter),
    context: completeFilter.contextId ?? NO_CONTEXT_PARAMETER,
  };
  const query = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `tendril://next?${query.join('&')}`;
}

/** Returns the route parameters of `filter`. Its context is stored as the current context instead. */
export function toNextParameters({ view, goalId, urgency, window }: NextFilter): NextParameters {
  return {
    view,
    goal: goalId ?? undefined,
    urgency: urgency ?? undefined,
    window: window ?? undefined,
  };
}

interface KnownIds {
  currentContextId: string | null;
  contextIds: readonly string[];
  goalIds: readonly string[];
}

/** Returns the filter that `parameters` describe. An invalid value or unknown id is ignored. */
export function parseNextParameters(
  { view, context, goal, urgency = '', window }: NextParameters,
  { currentContextId, contextIds, goalIds }: KnownIds,
): NextFilter {
  const fallbackContextId = context === NO_CONTEXT_PARAMETER ? null : currentContextId;
  return {
    view: NEXT_VIEWS.find((value) => value === view) ?? DEFAULT_NEXT_FILTER.view,
    contextId: contextIds.find((id) => id === context) ?? fallbackContextId,
    goalId: [NO_GOAL_ID, ...goalIds].find((id) => id === goal) ?? null,
    urgency: isUrgency(urgency) ? urgency : null,
    window: TASK_WINDOWS.find((value) => value === window) ?? null,
  };
}
