import type { RecordOf, RecordType } from '../domain/records';
import { updateTable, type RecordTable } from './recordTable';

/** The local effect of a request on one record, shown until the server's result is pulled. */
export type Patch = { type: RecordType; id: string } & (
  { kind: 'create'; record: object } | { kind: 'update'; fields: object } | { kind: 'delete' }
);

export function buildCreatePatch<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type> & { id: string },
): Patch {
  return { kind: 'create', type, id: record.id, record };
}

export function buildUpdatePatch<Type extends RecordType>(
  type: Type,
  id: string,
  fields: Partial<RecordOf<Type>>,
): Patch {
  return { kind: 'update', type, id, fields };
}

export function buildDeletePatch(type: RecordType, id: string): Patch {
  return { kind: 'delete', type, id };
}

/** Returns `table` with `patches`, which all have the table's record type, applied in order. */
export function applyPatches<Row extends object>(
  table: RecordTable<Row> | undefined,
  patches: readonly Patch[],
): RecordTable<Row> {
  return updateTable(table, patches, (patch, row) => applyPatch(row, patch) as Row | null);
}

/**
 * Creates a memoised `applyPatches`. When `patches` only extends those of the previous call, it
 * applies the new ones alone, so that a write does not repeat the work of the whole outbox.
 */
export function createPatchApplier<Row extends object>(): typeof applyPatches<Row> {
  let previousTable: RecordTable<Row> | undefined;
  let previousPatches: readonly Patch[] = [];
  let result: RecordTable<Row> = {};
  return (table, patches) => {
    if (table === previousTable && patches === previousPatches) {
      return result;
    }
    const isExtension =
      table === previousTable && previousPatches.every((patch, index) => patch === patches[index]);
    result = isExtension
      ? applyPatches(result, patches.slice(previousPatches.length))
      : applyPatches(table, patches);
    previousTable = table;
    previousPatches = patches;
    return result;
  };
}

/** Keeps a patched record's identity stable, so that its row does not render again. */
const lastUpdateByPatch = new WeakMap<Patch, { input: object; output: object }>();

function applyPatch(row: object | undefined, patch: Patch): object | null {
  if (patch.kind === 'create') {
    // The row exists when the request succeeded but its response was lost.
    return row ?? patch.record;
  }
  if (patch.kind === 'delete' || !row) {
    return null;
  }
  let update = lastUpdateByPatch.get(patch);
  if (update?.input !== row) {
    update = { input: row, output: { ...row, ...patch.fields } };
    lastUpdateByPatch.set(patch, update);
  }
  return update.output;
}
