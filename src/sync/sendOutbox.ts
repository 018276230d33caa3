import * as v from 'valibot';
import type { Api } from '../api/createApi';
import { RequestError } from '../api/RequestError';
import type { OutboxItem } from './mutation';
import { buildAcceptChange, buildConflictChange, buildDropChange } from './outboxChanges';
import { pullChanges } from './pullChanges';
import type { Replica, ReplicaChange, ReplicaState } from './replica';

/** The result arrives with the next pull. A JSON object only shows that no proxy page answered. */
const ACCEPTANCE_SCHEMA = v.object({});

/** Sends the outbox in order. Rejects at the first failure that a retry can overcome. */
export async function sendOutbox(api: Api, replica: Replica): Promise<void> {
  const findNextItem = () => replica.getState().outbox.find(({ isSent }) => !isSent);
  for (let item = findNextItem(); item; item = findNextItem()) {
    await sendItem(api, replica, item);
  }
}

async function sendItem(api: Api, replica: Replica, item: OutboxItem): Promise<void> {
  const settleItem = (buildChange: (state: ReplicaState, item: OutboxItem) => ReplicaChange) =>
    replica.commit((state) =>
      // The user may have discarded the item while its request was in flight.
      state.outbox.some(({ id }) => id === item.id) ? buildChange(state, item) : {},
    );

  const error = await sendRequest(api, item);
  if (!error) {
    await settleItem(buildAcceptChange);
  } else if (error.kind === 'conflict') {
    await pullChanges(api, replica);
    await settleItem(buildConflictChange);
  } else {
    await settleItem((state) => buildDropChange(state, item, 'refused', error.code));
  }
}

/** Resolves with null if the server accepted `item`, or with its conflict or refusal. */
async function sendRequest(api: Api, item: OutboxItem): Promise<RequestError | null> {
  const { operation, ...input } = item.mutation.request;
  const body = item.base ? { ...input.body, version: item.base.version } : input.body;
  try {
    await api.call(operation, { ...input, body } as never, {
      idempotencyKey: item.id,
      responseSchema: ACCEPTANCE_SCHEMA,
    });
    return null;
  } catch (error) {
    if (error instanceof RequestError && (error.kind === 'conflict' || error.kind === 'refusal')) {
      // The server applied the request, and the record has since been deleted or unshared.
      return error.code === 'result_gone' ? null : error;
    }
    throw error;
  }
}
