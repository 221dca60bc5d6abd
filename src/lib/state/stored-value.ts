import * as v from 'valibot';

import { readValue, writeValue } from '@/lib/device/storage';

import { messageOf } from './errors';

const FORMAT_VERSION = 1;
const DAMAGED = 'the data is damaged.';

export interface StoredValueOptions<T> {
  key: string;
  /** What a musician calls these records: "playlists". */
  label: string;
  schema: v.GenericSchema<unknown, T>;
  empty: T;
}

/** The records under one key. Read before each write: that is what keeps an unreadable value from being replaced. */
export interface StoredValue<T> {
  /** Gives the very same records as last time unless something else, such as a second browser tab, has written. */
  read: () => Promise<T>;
  /** Refuses records that would not read back. */
  write: (records: T) => Promise<void>;
}

const envelopeSchema = v.object({ version: v.number(), records: v.unknown() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createStoredValue<T>({ key, label, schema, empty }: StoredValueOptions<T>): StoredValue<T> {
  let known: { text: string | null; records: T } = { text: null, records: empty };

  function parse(text: string): T {
    const envelope = parseJson(text);
    if (!v.is(envelopeSchema, envelope)) throw new Error(DAMAGED);
    if (envelope.version > FORMAT_VERSION) throw new Error('a newer version of the app wrote them. Update the app.');
    const result = v.safeParse(schema, envelope.records, { abortEarly: true });
    if (!result.success) throw new Error(DAMAGED);
    return result.output;
  }

  return {
    async read() {
      try {
        const text = await readValue(key);
        if (text !== known.text) known = { text, records: text === null ? empty : parse(text) };
        return known.records;
      } catch (error) {
        throw new Error(`Your ${label} could not be read: ${messageOf(error)}`);
      }
    },
    async write(records) {
      try {
        const text = JSON.stringify({ version: FORMAT_VERSION, records });
        const before = known.text ?? JSON.stringify({ version: FORMAT_VERSION, records: empty });
        // No change needs no room, so a song can still be deleted from a store that is full.
        if (text === before) {
          known = { ...known, records };
          return;
        }
        parse(text);
        await writeValue(key, text).catch(async (error: unknown) => {
          // iOS would go on answering reads with the value that it failed to write.
          await writeValue(key, before).catch(() => undefined);
          throw error;
        });
        known = { text, records };
      } catch (error) {
        throw new Error(`Your ${label} could not be saved: ${messageOf(error)}`);
      }
    },
  };
}
