import type { InboxItem } from '../../domain/records';
import { createId } from '../../sync/createId';
import type { Mutation } from '../../sync/mutation';
import { buildCreatePatch, buildUpdatePatch } from '../../sync/patches';

/** Returns the record that the server will create for these fields. */
export function buildInboxItem(
  fields: Pick<InboxItem, 'text'> & Partial<Pick<InboxItem, 'tokens' | 'capturedAt'>>,
): InboxItem {
  return {
    id: createId(),
    tokens: [],
    capturedAt: new Date().toISOString(),
    snoozed: false,
    snoozedUntil: null,
    clarificationId: null,
    version: 1,
    ...fields,
  };
}

export function buildCreateInboxItemMutation(item: InboxItem): Mutation {
  const { id, text, tokens, capturedAt } = item;
  return {
    request: { operation: 'createInboxItem', body: { id, text, tokens, capturedAt } },
    patches: [buildCreatePatch('inboxItem', item)],
    subject: text,
    typedText: text,
  };
}

export function buildUpdateInboxItemMutation(
  item: InboxItem,
  { text, tokens }: Pick<InboxItem, 'text' | 'tokens'>,
): Mutation {
  const fields = { text, tokens };
  return {
    request: { operation: 'updateInboxItem', path: { id: item.id }, body: fields },
    edit: { type: 'inboxItem', id: item.id, fields },
    patches: [buildUpdatePatch('inboxItem', item.id, fields)],
    subject: text,
    typedText: text,
  };
}
