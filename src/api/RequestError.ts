import { isAxiosError } from 'axios';
import * as v from 'valibot';

/**
 * - `network`: no response arrived.
 * - `server`: the server failed, or the response did not come from the Tendril server.
 * - `rateLimit`: 429.
 * - `unauthorized`: 401.
 * - `conflict`: 409.
 * - `refusal`: any other 4xx. Repeating the request cannot succeed.
 */
export type RequestErrorKind =
  'network' | 'server' | 'rateLimit' | 'unauthorized' | 'conflict' | 'refusal';

export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    /** The server's error code. A newer server may send one that this release does not know. */
    readonly code: string | null = null,
    readonly retryAfterMs = 0,
  ) {
    super(`Request failed: kind=${kind}, code=${code}`);
  }
}

/** A longer `Retry-After` is a proxy's misconfiguration, and must not suspend sync for days. */
const MAX_RETRY_AFTER_SECONDS = 3600;

const ErrorBodySchema = v.object({ statusCode: v.number(), code: v.string() });

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new RequestError('server');
  }
  if (!error.response) {
    return new RequestError('network');
  }
  const { status, data, headers } = error.response;
  const code = v.is(ErrorBodySchema, data) ? data.code : null;
  const retryAfterMs =
    Math.min(Number(headers['retry-after']) || 0, MAX_RETRY_AFTER_SECONDS) * 1000;
  return new RequestError(getErrorKind(status, code), code, retryAfterMs);
}

function getErrorKind(status: number, code: string | null): RequestErrorKind {
  if (status === 429) {
    return 'rateLimit';
  }
  // A 4xx without an error code comes from a proxy, and must not cost the user an outbox item.
  if (status === 408 || status >= 500 || code === null) {
    return 'server';
  }
  if (status === 401) {
    return 'unauthorized';
  }
  return status === 409 ? 'conflict' : 'refusal';
}
