import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import { DEVICE_VALUE_PREFIX, USER_VALUE_PREFIX } from '../../sync/storageFormat';
import { localValuesChanged } from '../slices/localValuesSlice';
import { writeFailed } from '../slices/syncSlice';
import type { AppThunk, RootState } from '../store';

/** A value that is stored on the device and never synced: a draft, a preference, a report. */
export interface LocalValue<Value> {
  key: string;
  selectValue(state: RootState): Value;
  /** Changes the value at once, then stores it. Null restores the default. */
  saveValue(value: Value | null): AppThunk<Promise<boolean>>;
}

interface LocalValueOptions<Value> {
  /** Part of the stored format: renaming it loses what users stored. */
  name: string;
  /** A stored value that does not match reads as `defaultValue`. */
  schema: v.GenericSchema<Value>;
  defaultValue: NoInfer<Value>;
  /** `user` values, the default, are removed at sign-out. `device` values stay. */
  scope?: 'user' | 'device';
}

export function defineLocalValue<Value>(options: LocalValueOptions<Value>): LocalValue<Value> {
  const key = getStorageKey(options);
  const defaultJson = JSON.stringify(options.defaultValue);
  return {
    key,
    selectValue: createSelector(
      [(state: RootState) => state.localValues[key]],
      (value) => (v.is(options.schema, value) ? value : options.defaultValue),
      // Returning a valid input unchanged is intended: the memoised work is the validation.
      { devModeChecks: { identityFunctionCheck: 'never' } },
    ),
    // The default needs no key, so an emptied draft leaves none.
    saveValue: (value) => saveLocalValue(key, JSON.stringify(value) === defaultJson ? null : value),
  };
}

/** Local values of one kind, each under its own id and storage key. */
export interface LocalCollection<Value> {
  getEntry(id: string): LocalValue<Value>;
  /** Returns the stored values by id. */
  selectEntries(state: RootState): Record<string, Value>;
}

export function defineLocalCollection<Value>(
  options: LocalValueOptions<Value>,
): LocalCollection<Value> {
  const prefix = `${getStorageKey(options)}/`;
  const entriesById = new Map<string, LocalValue<Value>>();
  return {
    getEntry(id) {
      const entry =
        entriesById.get(id) ?? defineLocalValue({ ...options, name: `${options.name}/${id}` });
      entriesById.set(id, entry);
      return entry;
    },
    selectEntries: createSelector(
      [(state: RootState) => state.localValues],
      (values) =>
        Object.fromEntries(
          Object.entries(values).flatMap(([key, value]) =>
            key.startsWith(prefix) && v.is(options.schema, value)
              ? [[key.slice(prefix.length), value]]
              : [],
          ),
        ),
      { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
    ),
  };
}

function getStorageKey({ name, scope }: { name: string; scope?: 'user' | 'device' }): string {
  return (scope === 'device' ? DEVICE_VALUE_PREFIX : USER_VALUE_PREFIX) + name;
}

function saveLocalValue(key: string, value: unknown): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(localValuesChanged({ [key]: value }));
    try {
      await storage.writeLocalValue(key, value);
      return true;
    } catch {
      dispatch(writeFailed());
      return false;
    }
  };
}
