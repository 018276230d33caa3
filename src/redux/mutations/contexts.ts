import type { Context } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch } from '../../sync/patches';

/** Returns the record that the server will create for these fields. */
export function buildContext(
  fields: Pick<Context, 'name'> & Partial<Pick<Context, 'type' | 'placeId' | 'calendarKeyword'>>,
): Context {
  return {
    id: createId(),
    type: 'manual',
    placeId: null,
    calendarKeyword: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildCreateContextMutation(context: Context): Mutation {
  const { id, name, type, placeId, calendarKeyword } = context;
  return {
    request: { operation: 'createContext', body: { id, name, type, placeId, calendarKeyword } },
    patches: [buildCreatePatch('context', context)],
    subject: name,
    typedText: name,
  };
}
