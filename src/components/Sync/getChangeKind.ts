import type { Mutation } from '../../sync/mutation';
import type { IconName } from '../Icon/icons';

/** Tried in order against the name of the request's operation. */
const CHANGE_KINDS = [
  { pattern: /InboxItem/, name: 'capture', icon: 'inbox' },
  { pattern: /Clarification/, name: 'clarification', icon: 'wand-sparkles' },
  { pattern: /Members|leaveTask|Block|Nudge/, name: 'sharing', icon: 'users' },
  { pattern: /Task|Suggestion|GuidedUpdate/, name: 'task', icon: 'circle-check' },
  { pattern: /Goal/, name: 'goal', icon: 'sprout' },
  { pattern: /Comment/, name: 'comment', icon: 'message-circle' },
  { pattern: /FollowUp/, name: 'followUp', icon: 'alarm-clock' },
  { pattern: /Context/, name: 'context', icon: 'crosshair' },
  { pattern: /Place/, name: 'place', icon: 'map-pin' },
  { pattern: /Notification/, name: 'notification', icon: 'bell' },
  { pattern: /Feedback/, name: 'feedback', icon: 'message-square-heart' },
] as const satisfies readonly { pattern: RegExp; name: string; icon: IconName }[];

const ACCOUNT_CHANGE_KIND = { name: 'account', icon: 'user' } as const;

/** Returns the key under `sync:changes` and the icon that describe `mutation` to the user. */
export function getChangeKind({ request }: Mutation) {
  return CHANGE_KINDS.find(({ pattern }) => pattern.test(request.operation)) ?? ACCOUNT_CHANGE_KIND;
}
