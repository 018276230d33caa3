import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { NOTIFICATION_KINDS } from '../common/enums.js';
import { IdListSchema } from '../common/fields.js';
import { SuggestionStateSchema } from '../suggestions/suggestions.schemas.js';

export const NotificationSchema = defineComponent(
  'Notification',
  v.object({
    id: v.string(),
    taskId: v.string(),
    commentId: v.nullable(v.string()),
    kind: defineComponent('NotificationKind', v.picklist(NOTIFICATION_KINDS)),
    suggestionState: v.nullable(SuggestionStateSchema),
    authorName: v.string(),
    taskTitle: v.string(),
    snippet: v.string(),
    createdAt: v.string(),
    read: v.boolean(),
  }),
);

export const NotificationReadsSchema = defineComponent(
  'NotificationReads',
  v.object({ ids: IdListSchema }),
);
export type NotificationReads = v.InferOutput<typeof NotificationReadsSchema>;

export const NewNudgeSchema = v.optional(v.object({ recipientIds: v.optional(IdListSchema) }));
export type NewNudge = v.InferOutput<typeof NewNudgeSchema>;
