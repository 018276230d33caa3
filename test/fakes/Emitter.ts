/** The listeners of one event of a fake service. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (value: Value) => {
    [...this.listeners].forEach((listener) => listener(value));
  };
}
