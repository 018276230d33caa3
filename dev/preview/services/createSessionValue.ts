import type { Unsubscribe } from '../../../src/services/unsubscribe';
import { createEmitter } from '../../createEmitter';

export interface SessionValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  onChange(listener: () => void): Unsubscribe;
}

/** An observable part of the simulated phone's state, which survives a restart of the app. */
export function createSessionValue<Value>(key: string, initialValue: Value): SessionValue<Value> {
  const changes = createEmitter<void>();
  const json = sessionStorage.getItem(key);
  let currentValue: Value = json === null ? initialValue : JSON.parse(json);
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      sessionStorage.setItem(key, JSON.stringify(value));
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
