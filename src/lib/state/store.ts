import { useSyncExternalStore } from 'react';

export interface ReadableStore<T> {
  get: () => T;
  subscribe: (listener: () => void) => () => void;
}

export interface Store<T> extends ReadableStore<T> {
  set: (value: T) => void;
}

/** Immutable state outside React. */
export function createStore<T>(initial: T): Store<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Redraws only when the selected part changes, so `select` must not build a new object. */
export function useStore<T, Part = T>(store: ReadableStore<T>, select?: (value: T) => Part): Part {
  return useSyncExternalStore(store.subscribe, () => (select ? select(store.get()) : (store.get() as T & Part)));
}
