import type * as v from 'valibot';

import { createStore } from './store';
import type { ReadableStore } from './store';
import { createStoredValue } from './stored-value';
import type { StoredValueOptions } from './stored-value';
import { createTaskQueue } from './task-queue';

const WRITE_DELAY_MS = 250;

type Change<T> = (current: T) => T;

export interface RecordStore<T> extends ReadableStore<T> {
  schema: v.GenericSchema<unknown, T>;
  /** Rejects where the stored value cannot be read, which also bars all writes to it. */
  load: () => Promise<void>;
  /** Writes, then shows the change. Rejects with a readable message and changes nothing on failure. */
  save: (change: Change<T>) => Promise<void>;
  /** Shows the change at once and writes soon after, for sliders and toggles. A failure goes to `writeFailure`. */
  adjust: (change: Change<T>) => void;
}

/** The latest write that failed with nobody waiting for it. */
export const writeFailure = createStore<Error | null>(null);

export function createRecordStore<T>(options: StoredValueOptions<T>): RecordStore<T> {
  const value = createStoredValue(options);
  const state = createStore(options.empty);
  const inTurn = createTaskQueue();
  /** What is shown is `stored` with `unwritten` applied. */
  let stored = options.empty;
  let unwritten: Change<T>[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(records: T): void {
    stored = records;
    state.set(unwritten.reduce((current, change) => change(current), records));
  }

  function save(change: Change<T>): Promise<void> {
    return inTurn(async () => {
      const latest = await value.read();
      if (latest !== stored) show(latest);
      const included = unwritten.length;
      const records = change(state.get());
      if (records !== stored) await value.write(records);
      unwritten = unwritten.slice(included);
      show(records);
    });
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    schema: options.schema,
    save,
    load() {
      clearTimeout(timer);
      timer = undefined;
      return inTurn(async () => {
        unwritten = [];
        show(await value.read());
      });
    },
    adjust(change) {
      unwritten.push(change);
      state.set(change(state.get()));
      timer ??= setTimeout(() => {
        timer = undefined;
        save((current) => current).catch(writeFailure.set);
      }, WRITE_DELAY_MS);
    },
  };
}
