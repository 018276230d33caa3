import type { IconName } from '../../components/Icon/icons';

/** What a swipe, the selection bar and the accessibility actions can do to items. */
export type FilingAction = 'goal' | 'task' | 'later' | 'delete';

export type RowAction = FilingAction | 'open' | 'edit' | 'select' | 'revealActions' | 'hideActions';

export const FILING_ACTIONS: readonly FilingAction[] = ['goal', 'task', 'later', 'delete'];

export const ACTION_ICONS: Record<FilingAction, IconName> = {
  goal: 'sprout',
  task: 'circle-check-big',
  later: 'clock',
  delete: 'trash-2',
};
