import * as v from 'valibot';
import { defineLocalValue } from './localValue';

export const feedbackDraft = defineLocalValue({
  name: 'feedbackDraft',
  schema: v.object({ text: v.string() }),
  defaultValue: { text: '' },
});

/** True from the first-run name until the user adds a passkey or declines to. */
export const passkeyOffer = defineLocalValue({
  name: 'passkeyOffer',
  schema: v.boolean(),
  defaultValue: false,
});
