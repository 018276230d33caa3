import * as v from 'valibot';
import type { Change } from '../domain/records';
import { vChange } from './generated/valibot.gen';

/** Unlike the generated union, a variant tries only the schema of the record's own type. */
const ChangeSchema = v.variant('type', vChange.options);

/** True if this release knows the type, the fields and the enum values of `value`'s record. */
export function isChange(value: unknown): value is Change {
  return v.is(ChangeSchema, value);
}
