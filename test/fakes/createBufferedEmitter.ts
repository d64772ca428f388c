export interface BufferedEmitter<Value> {
  /** Without a subscriber, the value is kept for the first one, like the event that launches the app. */
  emitValue(value: Value): void;
  addListener(listener: (value: Value) => void): () => void;
}

export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];

  return {
    emitValue(value) {
      if (listeners.size === 0) bufferedValues.push(value);
      for (const listener of listeners) listener(value);
    },
    addListener(listener) {
      listeners.add(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => void listeners.delete(listener);
    },
  };
}
