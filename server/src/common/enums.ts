// Shared by the database schema and the API schemas.
export const LOCALES = ['en', 'he', 'es', 'ja'] as const;
export const SPECIES = ['sunflower', 'pilea', 'lemon', 'tulip'] as const;
export const OUTCOMES = ['task', 'goal', 'comment', 'completed', 'snoozed', 'deleted'] as const;
export const TASK_STATUSES = ['open', 'suggested', 'done', 'archived'] as const;
export const URGENCIES = ['low', 'normal', 'high', 'critical'] as const;
export const MEMBER_ROLES = ['delegate', 'reader'] as const;
export const VISIBILITIES = ['private', 'shared'] as const;
export const CONTEXT_TYPES = ['place', 'calendar', 'person', 'manual'] as const;
export const SUGGESTION_STATES = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;
export const PLANS = ['monthly', 'yearly'] as const;
export const STORES = ['apple', 'google'] as const;
export const NOTIFICATION_KINDS = [
  'delegated',
  'shared',
  'comment',
  'nudge',
  'suggestion',
] as const;

export type Locale = (typeof LOCALES)[number];
export type Plan = (typeof PLANS)[number];
export type Store = (typeof STORES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type MemberRole = (typeof MEMBER_ROLES)[number];
export type SuggestionState = (typeof SUGGESTION_STATES)[number];
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const OPEN_TASK_STATUSES: readonly TaskStatus[] = ['open', 'suggested'];
