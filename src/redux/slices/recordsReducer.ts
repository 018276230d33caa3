import type { UnknownAction } from '@reduxjs/toolkit';
import { groupBy } from '../../domain/groupBy';
import type { Change, RecordType } from '../../domain/records';
import { updateTable, type RecordTable, type RecordTables } from '../../sync/recordTable';
import { replicaChanged, userDataRemoved } from '../actions';

const initialState: RecordTables = {};

/** A plain reducer, because Immer would traverse and freeze every record that is loaded. */
export function recordsReducer(tables = initialState, action: UnknownAction): RecordTables {
  if (replicaChanged.match(action) && action.payload.records?.length) {
    return applyChanges(tables, action.payload.records);
  }
  return userDataRemoved.match(action) ? initialState : tables;
}

function applyChanges(tables: RecordTables, changes: Change[]): RecordTables {
  const changedTables: Partial<Record<RecordType, RecordTable<object>>> = { ...tables };
  for (const [type, typeChanges] of groupBy(changes, ({ type }) => type)) {
    changedTables[type] = updateTable(changedTables[type], typeChanges, ({ record }) => record);
  }
  return changedTables as RecordTables;
}
