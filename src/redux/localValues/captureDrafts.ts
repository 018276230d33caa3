import * as v from 'valibot';
import { EMPTY_DRAFT, type CaptureDraft } from '../../domain/captureDraft/captureDraft';
import { defineLocalCollection, defineLocalValue, type LocalValue } from './localValue';

const schema = v.object({
  text: v.string(),
  details: v.string(),
  dismissedRanges: v.array(v.object({ start: v.number(), end: v.number() })),
});

/** Shared by the capture sheet and the Inbox's quick-add field. */
export const inboxDraft = defineLocalValue({
  name: 'captureDraft',
  schema,
  defaultValue: EMPTY_DRAFT,
});

const taskDrafts = defineLocalCollection({ name: 'taskDraft', schema, defaultValue: EMPTY_DRAFT });

/** Returns the draft of the goal's "Add a task" field, or the Inbox's if `goalId` is null. */
export function getCaptureDraft(goalId: string | null): LocalValue<CaptureDraft> {
  return goalId === null ? inboxDraft : taskDrafts.getEntry(goalId);
}

export const contextNameDraft = defineLocalValue({
  name: 'contextNameDraft',
  schema: v.object({ text: v.string() }),
  defaultValue: { text: '' },
});
