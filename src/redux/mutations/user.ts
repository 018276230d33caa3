import type { User } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildUpdatePatch } from '../../sync/patches';

export function buildUpdateUserMutation(
  user: User,
  fields: { displayName?: string; locale?: User['locale'] },
): Mutation {
  return {
    request: { operation: 'updateUser', body: fields },
    patches: [buildUpdatePatch('user', user.id, fields)],
    subject: fields.displayName ?? user.displayName ?? user.email,
    typedText: fields.displayName,
  };
}
