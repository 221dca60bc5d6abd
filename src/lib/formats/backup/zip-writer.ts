import { Zip, ZipPassThrough } from 'fflate';

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Adds one entry, whose bytes `fill` hands over piece by piece. */
  add(name: string, fill: (sink: ByteSink) => Promise<void>): Promise<void>;
  finish(): Promise<void>;
}

/** Zip dates run from 1980 to 2099 and nothing reads them, so a phone's wrong clock is kept out of them. */
const ENTRY_DATE = new Date(2000, 0, 1);

/** Entries are not compressed: audio hardly shrinks, and a phone would take ten times as long. */
export function createZipWriter(output: ByteSink): ZipWriter {
  const waiting: Uint8Array[] = [];
  let failure: Error | null = null;
  const zip = new Zip((error, bytes) => {
    if (error) failure = error;
    else waiting.push(bytes);
  });

  async function flush(): Promise<void> {
    if (failure) throw failure;
    for (const bytes of waiting.splice(0)) if (bytes.length > 0) await output(bytes);
  }

  return {
    async add(name, fill) {
      const entry = new ZipPassThrough(name);
      entry.mtime = ENTRY_DATE;
      zip.add(entry);
      await fill((bytes) => {
        entry.push(bytes);
        return flush();
      });
      entry.push(new Uint8Array(0), true);
      await flush();
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
