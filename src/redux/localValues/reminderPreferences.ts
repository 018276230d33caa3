import * as v from 'valibot';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/dates/timeOfDay';
import { defineLocalValue } from './localValue';

/** `time` is in minutes after midnight, and is kept while the reminder is off. */
export const morningReminderPreference = defineLocalValue({
  name: 'morningReminder',
  scope: 'device',
  schema: v.object({
    isEnabled: v.boolean(),
    time: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MINUTES_PER_DAY - 1)),
  }),
  defaultValue: { isEnabled: true, time: 8 * MINUTES_PER_HOUR },
});

/** True once the user has dismissed Next's offer to turn on notifications. */
export const reminderPromptDismissal = defineLocalValue({
  name: 'reminderPromptDismissal',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});
