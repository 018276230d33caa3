import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { CalendarDateSchema, IdSchema, LocaleSchema } from '../common/fields.js';

const MAX_SOURCE_COUNT = 50;
export const MAX_NEXT_ACTION_COUNT = 5;

export const NewReportSchema = defineComponent(
  'NewReport',
  v.object({
    sourceIds: v.pipe(
      v.array(IdSchema),
      v.minLength(1),
      v.maxLength(MAX_SOURCE_COUNT),
      v.transform((ids) => [...new Set(ids)]),
    ),
    /** Default: the account's. */
    locale: v.optional(LocaleSchema),
    /** An ISO 3166-1 or UN M49 code, which decides the order of day and month. May be empty. */
    regionCode: v.optional(v.pipe(v.string(), v.regex(/^(?:[A-Za-z]{2}|\d{3})?$/))),
    /** The date on the device, which decides what is overdue. Default: the date in UTC. */
    today: v.optional(CalendarDateSchema),
  }),
);
export type NewReport = v.InferOutput<typeof NewReportSchema>;

const SourceIdsSchema = v.array(v.string());

const NextActionSchema = defineComponent(
  'ReportAction',
  v.object({ text: v.string(), reason: v.string(), sourceIds: SourceIdsSchema }),
);
export type ReportAction = v.InferOutput<typeof NextActionSchema>;

const DelegatedTaskSchema = defineComponent(
  'ReportDelegatedTask',
  v.object({
    taskId: v.string(),
    title: v.string(),
    /** The summarizer's account of the task's state. */
    text: v.string(),
    delegateName: v.string(),
    latestCommentId: v.nullable(v.string()),
    nextUpdateAt: v.nullable(v.string()),
    sourceIds: SourceIdsSchema,
  }),
);
export type ReportDelegatedTask = v.InferOutput<typeof DelegatedTaskSchema>;

/** A copy of a task's title or of a comment, so that a saved report needs no other record. */
const SourceSchema = defineComponent(
  'ReportSource',
  v.object({
    id: v.string(),
    taskId: v.string(),
    taskTitle: v.string(),
    comment: v.nullable(v.object({ authorName: v.string(), excerpt: v.string() })),
  }),
);
export type ReportSource = v.InferOutput<typeof SourceSchema>;

export const ReportSchema = defineComponent(
  'Report',
  v.object({
    id: v.string(),
    createdAt: v.string(),
    summarizer: v.picklist(['builtIn', 'languageModel']),
    /** The selected ids, and those of the other tasks and comments that a line cites. */
    sourceIds: SourceIdsSchema,
    nextActions: v.array(NextActionSchema),
    delegated: v.array(DelegatedTaskSchema),
    groups: v.array(
      defineComponent('ReportGroup', v.object({ label: v.string(), sourceIds: SourceIdsSchema })),
    ),
    sources: v.array(SourceSchema),
  }),
);
export type Report = v.InferOutput<typeof ReportSchema>;
