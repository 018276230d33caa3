import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { PasskeySchema } from '../passkeys/passkeys.schemas.js';
import { RECORD_TYPES } from '../sync/record-types.js';

export const DatedTextSchema = v.object({ text: v.string(), createdAt: v.string() });

export const AccountExportSchema = defineComponent(
  'AccountExport',
  v.object({
    exportedAt: v.string(),
    records: v.object(
      Object.fromEntries(
        Object.entries(RECORD_TYPES).map(([type, { schema }]) => [type, v.array(schema)]),
      ),
    ),
    commentsOnFormerTasks: v.array(DatedTextSchema),
    feedback: v.array(DatedTextSchema),
    passkeys: v.array(PasskeySchema),
  }),
);
export type AccountExport = v.InferOutput<typeof AccountExportSchema>;
