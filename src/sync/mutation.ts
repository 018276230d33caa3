import type { Operation, OperationInput } from '../api/createApi';
import type { RecordOf, VersionedRecordType } from '../domain/records';
import type { Patch } from './patches';

type OmitVersion<Body> = Body extends { version: number } ? Omit<Body, 'version'> : Body;

type RequestOf<Name extends Operation, Input = OperationInput<Name>> = { operation: Name } & {
  [Key in keyof Input]: OmitVersion<Input[Key]>;
};

/** A request without its `version`, which the outbox adds from the mutation's `edit`. */
export type MutationRequest = { [Name in Operation]: RequestOf<Name> }[Operation];

/** The versioned record that a mutation changes. */
export type Edit = {
  [Type in VersionedRecordType]: {
    type: Type;
    id: string;
    /** The values that the user chose. Only these can conflict with another change. */
    fields: Partial<RecordOf<Type>>;
  };
}[VersionedRecordType];

/** One write to the server and its local effect. It is stored, so it must be plain JSON. */
export interface Mutation {
  request: MutationRequest;
  patches: Patch[];
  /** Names the affected record in the sync sheet and in notices, usually by its title. */
  subject: string;
  /** Text that the user typed. A notice keeps it if the mutation is dropped. */
  typedText?: string;
  /** Required when the request takes a `version`. */
  edit?: Edit;
  /** After a 409, the user reviews the mutation. It is never sent again by itself. */
  requiresReviewOnConflict?: boolean;
  /** After a 409, these replace the mutation, so that each part succeeds or fails alone. */
  conflictFallbacks?: Mutation[];
  /** Appended to the outbox if the mutation is dropped, to remove what was created only for it. */
  cleanup?: Mutation;
}

export interface OutboxItem {
  /** Also the request's idempotency key. */
  id: string;
  sequence: number;
  mutation: Mutation;
  /** The version and field values that `mutation.edit` was based on. */
  base: { version: number; fields: Record<string, unknown> } | null;
  /** True from the server's acceptance until the next pull has stored the result. */
  isSent: boolean;
}
