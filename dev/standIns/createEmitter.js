/** An event source for stand-ins: the app subscribes, and a test or the dev console emits. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}

/** An emitter that also holds its last value. */
export function createValueEmitter(initialValue) {
  const emitter = createEmitter();
  let currentValue = initialValue;
  emitter.subscribe(value => {
    currentValue = value;
  });
  return { ...emitter, getCurrent: () => currentValue };
}
