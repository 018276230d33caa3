import { createSlice } from '@reduxjs/toolkit';
import { setRow, type RecordTable, type RecordTables } from '../../sync/recordTable';
import { replicaChanged, userDataRemoved } from '../actions';

const initialState: RecordTables = {};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(userDataRemoved, () => initialState)
      .addCase(replicaChanged, (tables, { payload }) => {
        for (const { type, id, record } of payload.records ?? []) {
          const table: RecordTable<object> = (tables[type] ??= {});
          setRow(table, id, record);
        }
      }),
});
