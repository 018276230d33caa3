import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import {
  createTextSchema,
  IdSchema,
  InstantSchema,
  StorableStringSchema,
  VersionSchema,
} from '../common/fields.js';

const MAX_TEXT_CODE_POINTS = 2000;

const OffsetSchema = v.pipe(v.number(), v.integer());

const CaptureTokenSchema = defineComponent(
  'CaptureToken',
  v.object({
    kind: v.picklist(['date', 'goal', 'context', 'urgency', 'link']),
    start: OffsetSchema,
    end: OffsetSchema,
    value: StorableStringSchema,
  }),
);
export type CaptureToken = v.InferOutput<typeof CaptureTokenSchema>;

export const InboxItemSchema = defineComponent(
  'InboxItem',
  v.object({
    id: v.string(),
    text: v.string(),
    tokens: v.array(CaptureTokenSchema),
    capturedAt: v.string(),
    snoozed: v.boolean(),
    snoozedUntil: v.nullable(v.string()),
    clarificationId: v.nullable(v.string()),
    version: v.number(),
  }),
);

const TextSchema = createTextSchema(MAX_TEXT_CODE_POINTS);
const TokensSchema = v.pipe(v.array(CaptureTokenSchema), v.maxLength(MAX_TEXT_CODE_POINTS));

export const NewInboxItemSchema = defineComponent(
  'NewInboxItem',
  v.object({
    id: IdSchema,
    text: TextSchema,
    tokens: v.optional(TokensSchema),
    capturedAt: v.optional(InstantSchema),
  }),
);
export type NewInboxItem = v.InferOutput<typeof NewInboxItemSchema>;

export const InboxItemUpdateSchema = defineComponent(
  'InboxItemUpdate',
  v.object({
    version: VersionSchema,
    text: v.optional(TextSchema),
    tokens: v.optional(TokensSchema),
  }),
);
export type InboxItemUpdate = v.InferOutput<typeof InboxItemUpdateSchema>;
