import * as v from 'valibot';
import type { ServerConnection } from '../services/server';
import { toRequestError } from './RequestError';
import { createClient } from './generated/client';
import * as sdk from './generated/sdk.gen';

type Sdk = typeof sdk;

export type Operation = keyof Sdk;

export const OPERATIONS = Object.keys(sdk) as Operation[];

export type OperationInput<Name extends Operation> = Pick<
  NonNullable<Parameters<Sdk[Name]>[0]>,
  'body' | 'path' | 'query'
>;

export type OperationResult<Name extends Operation> = Exclude<
  Awaited<ReturnType<Sdk[Name]>>['data'],
  undefined
>;

export interface CallOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Replaces the generated schema, which rejects the enum values of a newer server. */
  responseSchema?: v.GenericSchema;
}

export interface Api {
  /** Calls one operation of the OpenAPI file. Rejects with a `RequestError`. */
  call<Name extends Operation>(
    operation: Name,
    input: OperationInput<Name>,
    options?: CallOptions,
  ): Promise<OperationResult<Name>>;
}

const DEFAULT_TIMEOUT_MS = 20_000;

/** Creates a client that sends `token`, if given, as the bearer token of every call. */
export function createApi(server: ServerConnection, token?: string): Api {
  const client = createClient({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    auth: token,
    throwOnError: true,
  });

  return {
    async call(operation, input, { idempotencyKey, timeoutMs, signal, responseSchema } = {}) {
      // TypeScript cannot correlate `operation` with the matching member of the SDK's union.
      const sendRequest = sdk[operation] as unknown as (
        options: object,
      ) => Promise<{ data: OperationResult<typeof operation> }>;
      try {
        const response = await sendRequest({
          ...input,
          client,
          headers: idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
          timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
          signal,
          ...(responseSchema && {
            responseValidator: async (data: unknown) => v.parse(responseSchema, data),
          }),
        });
        return response.data;
      } catch (error) {
        throw toRequestError(error);
      }
    },
  };
}
