import * as v from 'valibot';
import { LANGUAGES } from '../../domain/languages';
import { TASK_WINDOWS } from '../../domain/next/nextFilter';
import { defineLocalValue } from './localValue';

/** `system` follows the device's preferred languages. */
export const languagePreference = defineLocalValue({
  name: 'language',
  scope: 'device',
  schema: v.picklist(['system', ...LANGUAGES]),
  defaultValue: 'system',
});

export const appearancePreference = defineLocalValue({
  name: 'appearance',
  scope: 'device',
  schema: v.picklist(['system', 'light', 'dark']),
  defaultValue: 'system',
});

export const widgetWindowPreference = defineLocalValue({
  name: 'widgetWindow',
  scope: 'device',
  schema: v.picklist(TASK_WINDOWS),
  defaultValue: '7',
});
