import type { CaptureToken, CaptureTokenKind } from '../../domain/capture/types';
import type { Context } from '../../domain/records';
import { CONTEXT_ICONS } from '../ContextSheet/contextIcons';
import type { IconName } from '../Icon/Icon';

const TOKEN_ICONS: Record<Exclude<CaptureTokenKind, 'context'>, IconName> = {
  date: 'calendar',
  goal: 'sprout',
  urgency: 'flag',
  link: 'link',
};

/** A context has the icon of its type, as it does in the Inbox and on a task. */
export function getTokenIcon(
  { kind, value }: Pick<CaptureToken, 'kind' | 'value'>,
  contexts: readonly Context[],
): IconName {
  return kind === 'context'
    ? CONTEXT_ICONS[contexts.find(({ id }) => id === value)?.type ?? 'manual']
    : TOKEN_ICONS[kind];
}
