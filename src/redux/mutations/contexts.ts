import type { ContextFields } from '../../domain/contexts/contextForm';
import type { Context, Task } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from '../../sync/patches';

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

export function buildUpdateContextMutation(
  context: Context,
  fields: Partial<ContextFields>,
): Mutation {
  return {
    request: { operation: 'updateContext', path: { id: context.id }, body: fields },
    patches: [buildUpdatePatch('context', context.id, fields)],
    subject: context.name,
    typedText: [fields.name, fields.calendarKeyword].filter(Boolean).join('\n'),
  };
}

/** `tasks` are those that have the context. */
export function buildDeleteContextMutation({ id, name }: Context, tasks: Task[]): Mutation {
  return {
    request: { operation: 'deleteContext', path: { id } },
    patches: [
      buildDeletePatch('context', id),
      ...tasks.map((task) =>
        buildUpdatePatch('task', task.id, {
          contextIds: task.contextIds.filter((contextId) => contextId !== id),
        }),
      ),
    ],
    subject: name,
  };
}
