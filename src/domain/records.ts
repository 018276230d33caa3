import type { Change } from '../api/generated/types.gen';

export type * from '../api/generated/types.gen';

export type RecordType = Change['type'];

export type RecordOf<Type extends RecordType> = NonNullable<
  Extract<Change, { type: Type }>['record']
>;

/** The record types whose edits the server checks against a version. */
export type VersionedRecordType = {
  [Type in RecordType]: RecordOf<Type> extends { version: number } ? Type : never;
}[RecordType];
