import { addGlobalDefs } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';

/** Publishes `schema` as the OpenAPI component `name`, which names the generated client's type. */
export function defineComponent<T extends GenericSchema>(name: string, schema: T): T {
  addGlobalDefs({ [name]: schema });
  return schema;
}
