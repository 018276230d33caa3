/**
 * Describes an error for the log. Messages are omitted, because those of Drizzle, PostgreSQL,
 * Valibot and SMTP quote users' text and addresses.
 */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message } = error;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: stack.replace(message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
