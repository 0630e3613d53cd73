export type Unsubscribe = () => void;

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value: Value) {
      for (const listener of [...listeners]) {
        listener(value);
      }
    },
    getListenerCount: () => listeners.size,
  };
}
