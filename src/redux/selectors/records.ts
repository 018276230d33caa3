import { lruMemoize } from '@reduxjs/toolkit';
import type { RecordOf, RecordType } from '../../domain/records';
import type { OutboxItem } from '../../sync/mutation';
import { createPatchApplier, type Patch } from '../../sync/patches';
import { getRow, listRows, type RecordTable } from '../../sync/recordTable';
import type { RootState } from '../store';

/** Returns the records as the user sees them: the confirmed ones with the outbox's patches applied. */
export function selectTable<Type extends RecordType>(
  state: RootState,
  type: Type,
): RecordTable<RecordOf<Type>> {
  const patches = groupPatchesByType(state.outbox.items).get(type) ?? NO_PATCHES;
  return getView(type).getTable(state.records[type], patches) as RecordTable<RecordOf<Type>>;
}

/** Returns one record of `selectTable`. */
export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id ? getRow(selectTable(state, type), id) : undefined;
}

/** Returns all records of `selectTable`, memoised and in no particular order. */
export function selectRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly RecordOf<Type>[] {
  return getView(type).getRows(selectTable(state, type)) as RecordOf<Type>[];
}

export function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}

const NO_PATCHES: Patch[] = [];

const groupPatchesByType = lruMemoize((items: readonly OutboxItem[]) => {
  const patchesByType = new Map<RecordType, Patch[]>();
  for (const { mutation } of items) {
    for (const patch of mutation.patches) {
      const patches = patchesByType.get(patch.type) ?? [];
      patches.push(patch);
      patchesByType.set(patch.type, patches);
    }
  }
  return patchesByType;
});

const viewsByType = new Map<RecordType, ReturnType<typeof createView>>();

function getView(type: RecordType) {
  const view = viewsByType.get(type) ?? createView();
  viewsByType.set(type, view);
  return view;
}

/** A view is recomputed only when its type's confirmed records or patches change. */
function createView() {
  return { getTable: createPatchApplier<object>(), getRows: lruMemoize(listRows<object>) };
}
