import * as v from 'valibot';
import { defineComponent } from '../common/component.js';

const ServerEventSchema = defineComponent(
  'ServerEvent',
  v.variant('type', [
    v.object({ type: v.literal('sync.required') }),
    v.object({
      type: v.picklist([
        'comment.created',
        'task.delegated',
        'task.shared',
        'suggestion.changed',
        'task.nudged',
      ]),
      notificationId: v.string(),
      taskId: v.string(),
      commentId: v.nullable(v.string()),
      taskTitle: v.string(),
      authorName: v.string(),
      snippet: v.string(),
    }),
  ]),
);
export type ServerEvent = v.InferOutput<typeof ServerEventSchema>;

export const EVENT_CHANNEL = 'tendril_events';

/** A NOTIFY payload. The text limits keep each one far below PostgreSQL's 8,000 bytes. */
export type ChannelMessage =
  { userId: string; event: ServerEvent } | { userId: string; endedSessionId: string };

export function createSyncMessage(userId: string): ChannelMessage {
  return { userId, event: { type: 'sync.required' } };
}
