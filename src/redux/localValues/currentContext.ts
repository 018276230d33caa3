import * as v from 'valibot';
import type { Context } from '../../domain/records';
import { defineLocalValue } from './localValue';
import { selectRecord } from '../selectors/records';
import type { RootState } from '../store';

/** The id of the context that filters Next and the widgets. Read it with `selectCurrentContext`. */
export const currentContextId = defineLocalValue({
  name: 'currentContextId',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** Returns undefined if no context is applied, or if the applied one was deleted. */
export function selectCurrentContext(state: RootState): Context | undefined {
  return selectRecord(state, 'context', currentContextId.selectValue(state));
}
