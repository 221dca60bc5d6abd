import type * as v from 'valibot';

import { messageOf } from './errors';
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
  /** Why the last load failed. While it is set, an empty value does not mean that there are no records. */
  readFailure: ReadableStore<string | null>;
  /** Writes, then shows the change. Rejects with a readable message and changes nothing on failure. */
  save: (change: Change<T>) => Promise<void>;
  /** Shows the change at once and writes soon after, for sliders and toggles. A failure goes to `writeFailure`. */
  adjust: (change: Change<T>) => void;
}

/** The latest write that failed with nobody waiting for it. */
export const writeFailure = createStore<Error | null>(null);

const waitingWrites = new Set<() => void>();

/** For when the app leaves the screen, after which it may be ended without notice. */
export function flushRecords(): void {
  waitingWrites.forEach((flush) => flush());
}

export function createRecordStore<T>(options: StoredValueOptions<T>): RecordStore<T> {
  const value = createStoredValue(options);
  const state = createStore(options.empty);
  const readFailure = createStore<string | null>(null);
  const inTurn = createTaskQueue();
  /** What is shown is `stored` with `unwritten` applied. */
  let stored = options.empty;
  let unwritten: Change<T>[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(records: T): void {
    stored = records;
    readFailure.set(null);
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

  function stopWaiting(): void {
    clearTimeout(timer);
    timer = undefined;
    waitingWrites.delete(flush);
  }

  function flush(): void {
    stopWaiting();
    save((current) => current).catch(writeFailure.set);
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    schema: options.schema,
    readFailure,
    save,
    load() {
      stopWaiting();
      return inTurn(async () => {
        unwritten = [];
        try {
          show(await value.read());
        } catch (error) {
          show(options.empty);
          readFailure.set(messageOf(error));
          throw error;
        }
      });
    },
    adjust(change) {
      unwritten.push(change);
      state.set(change(state.get()));
      waitingWrites.add(flush);
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
  };
}
