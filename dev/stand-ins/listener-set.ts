import type { Unsubscribe } from '@/services';

export function createListenerSet<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify(value: Value): void {
      listeners.forEach((listener) => listener(value));
    },
  };
}
