import * as v from 'valibot';
import { defineComponent } from './component.js';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.js';

const ErrorCodeSchema = defineComponent(
  'ErrorCode',
  v.picklist(Object.keys(ERROR_STATUSES) as ErrorCode[]),
);

export const ApiErrorSchema = defineComponent(
  'ApiError',
  v.object({ statusCode: v.number(), code: ErrorCodeSchema, message: v.string() }),
);

/** An error that is sent to the client as it is. `message` is for developers, not for users. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  toJSON(): v.InferOutput<typeof ApiErrorSchema> {
    return { statusCode: ERROR_STATUSES[this.code], code: this.code, message: this.message };
  }
}

/** Returns `value`, or throws 404. Absent and invisible records get the same answer. */
export function requireFound<T>(value: T | undefined, id: string): T {
  if (value === undefined) throw new ApiError('not_found', `Record ${id} was not found.`);
  return value;
}

export function assertVersion(record: { version: number }, expectedVersion: number): void {
  if (record.version !== expectedVersion) {
    throw new ApiError(
      'version_conflict',
      `version is ${expectedVersion}, but the record is at version ${record.version}.`,
    );
  }
}
