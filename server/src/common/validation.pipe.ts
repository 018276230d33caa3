import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import * as v from 'valibot';
import { ApiError } from './api-error.js';

const MAX_MESSAGE_LENGTH = 500;

/**
 * Validates every parameter that declares a `schema`, and answers 400 `invalid_request`. Unlike
 * Nest's own pipe it stops at the first issue: a 1 MiB array can hold half a million.
 */
@Injectable()
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    if (!schema) return value;
    const result = v.safeParse(schema as v.GenericSchema, value, { abortEarly: true });
    if (result.success) return result.output;

    const [issue] = result.issues;
    const path = v.getDotPath(issue);
    const message = path ? `${path}: ${issue.message}` : issue.message;
    throw new ApiError('invalid_request', message.slice(0, MAX_MESSAGE_LENGTH).toWellFormed());
  }
}
