export interface Emitter<Value> {
  /** Returns the unsubscribe function. */
  readonly subscribe: (listener: (value: Value) => void) => () => void;
  readonly emit: (value: Value) => void;
  readonly hasListeners: () => boolean;
  readonly removeListeners: () => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
    removeListeners: () => listeners.clear(),
  };
}
