import { readFileSync } from 'node:fs';

/** The keywords of JSON Schema that `openapi.json` uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  format?: string;
  pattern?: string;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { required?: boolean; content: { 'application/json': { schema: JsonSchema } } };
  security?: unknown[];
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation of `openapi.json`. `path` may hold the placeholder `{id}`. */
export const API_OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId, parameters, requestBody, security }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
    queryParameters: parameters?.filter((parameter) => parameter.in === 'query') ?? [],
    bodySchema: requestBody?.content['application/json'].schema,
    requiresBody: requestBody?.required === true,
    isPublic: security !== undefined,
  })),
);
export type ApiOperation = (typeof API_OPERATIONS)[number];

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}
