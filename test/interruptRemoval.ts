import type { FakeStorage } from './fakes/FakeStorage';

/** Models a kill: runs `startOperation`, and resolves at a `removeMany` call that never completes. */
export function interruptRemoval(
  storage: FakeStorage,
  startOperation: () => unknown,
  { completedRemovalCount = 0 } = {},
): Promise<void> {
  const removeMany = storage.removeMany.bind(storage);
  let callCount = 0;
  return new Promise((resolve) => {
    storage.removeMany = (keys) =>
      callCount++ === completedRemovalCount ? new Promise(() => resolve()) : removeMany(keys);
    startOperation();
  });
}
