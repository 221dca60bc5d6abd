import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { copyZipEntry, DamagedZipError, readZipDirectory, startsWithEntry } from './zip-reader';
import type { ByteSource, ZipEntry } from './zip-reader';
import { createZipWriter } from './zip-writer';
import type { ByteSink } from './zip-writer';

const FORMAT_VERSION = 1;
/** The first entry, by which even a file that was cut short is known for a backup. */
const MARK_NAME = 'chord-chart-music.txt';
const MARK_TEXT = 'A backup of a Chord Chart Music songbook. Restore the zip file as it is, from Settings.\n';
const MANIFEST_NAME = 'manifest.json';
/** Small enough that a phone turns one into text without a visible pause. */
const PAGE_CHARACTERS = 128 * 2 ** 10;
const MAX_RECORD_MEGABYTES = 128;

const versionSchema = v.object({ version: v.number() });
const manifestSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  createdAt: v.number(),
  pages: v.record(v.string(), v.pipe(v.number(), v.integer())),
});

export interface ArchiveContents {
  createdAt: number;
  /** By record type. */
  records: Record<string, readonly unknown[]>;
  takes: { fileName: string; copyTo(sink: ByteSink): Promise<void> }[];
}

export interface Archive {
  createdAt: number;
  /** The records of one type, a page at a time and not yet validated. */
  readRecords(type: string, onPage: (records: unknown[]) => Promise<void>): Promise<void>;
  takeBytes(fileName: string): number;
  copyTake(fileName: string, sink: ByteSink): Promise<void>;
}

export function damagedBackupError(cause: string): Error {
  return new Error(`This backup is damaged: ${cause}.`);
}

const pageName = (type: string, page: number): string => `records/${type}/${page}.json`;
const takeName = (fileName: string): string => `takes/${fileName}`;

function* pagesOf(records: readonly unknown[]): Generator<string> {
  let page: string[] = [];
  let characters = 0;
  for (const record of records) {
    const text = JSON.stringify(record);
    page.push(text);
    characters += text.length;
    if (characters < PAGE_CHARACTERS) continue;
    yield `[${page.join(',\n')}]`;
    page = [];
    characters = 0;
  }
  if (page.length > 0) yield `[${page.join(',\n')}]`;
}

export async function writeArchive({ createdAt, records, takes }: ArchiveContents, output: ByteSink): Promise<void> {
  const zip = createZipWriter(output);
  const addText = (name: string, text: string): Promise<void> => zip.add(name, (sink) => sink(strToU8(text)));
  await addText(MARK_NAME, MARK_TEXT);
  const pages: Record<string, number> = {};
  for (const [type, list] of Object.entries(records)) {
    pages[type] = 0;
    for (const page of pagesOf(list)) await addText(pageName(type, pages[type]++), page);
  }
  for (const take of takes) await zip.add(takeName(take.fileName), take.copyTo);
  await addText(MANIFEST_NAME, JSON.stringify({ version: FORMAT_VERSION, createdAt, pages }));
  await zip.finish();
}

async function namingDamage<Result>(work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    throw error instanceof DamagedZipError ? damagedBackupError(error.message) : error;
  }
}

async function readJson(source: ByteSource, entry: ZipEntry): Promise<unknown> {
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  await namingDamage(copyZipEntry(source, entry, async (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  }));
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw damagedBackupError('a part of it cannot be read');
  }
}

async function readEntries(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const foreign = new Error('This file is not a Chord Chart Music backup.');
  const entries = await namingDamage(readZipDirectory(source)).catch(async (error: unknown) => {
    throw (await startsWithEntry(source, MARK_NAME)) ? error : foreign;
  });
  if (!entries.has(MARK_NAME)) throw foreign;
  let recordBytes = 0;
  for (const [name, { size }] of entries) if (!name.startsWith(takeName(''))) recordBytes += size;
  if (recordBytes > MAX_RECORD_MEGABYTES * 2 ** 20) {
    throw new Error(`This backup is too large: it holds over ${MAX_RECORD_MEGABYTES} MB besides its recordings.`);
  }
  return entries;
}

/** Refuses a foreign, damaged or too-new file. Entries are only ever looked up by names that the app builds. */
export async function openArchive(source: ByteSource): Promise<Archive> {
  const entries = await readEntries(source);
  const entryNamed = (name: string): ZipEntry => {
    const entry = entries.get(name);
    if (!entry) throw damagedBackupError('a part of it is missing');
    return entry;
  };

  const manifest = await readJson(source, entryNamed(MANIFEST_NAME));
  if (v.is(versionSchema, manifest) && manifest.version > FORMAT_VERSION) {
    throw new Error('This backup was made by a newer version of the app. Update the app, then restore it.');
  }
  if (!v.is(manifestSchema, manifest)) throw damagedBackupError('its list of contents is broken');

  return {
    createdAt: manifest.createdAt,
    async readRecords(type, onPage) {
      for (let page = 0; page < (manifest.pages[type] ?? 0); page++) {
        const records = await readJson(source, entryNamed(pageName(type, page)));
        if (!Array.isArray(records)) throw damagedBackupError('a part of it cannot be read');
        await onPage(records);
      }
    },
    takeBytes: (fileName) => entryNamed(takeName(fileName)).size,
    copyTake: async (fileName, sink) => namingDamage(copyZipEntry(source, entryNamed(takeName(fileName)), sink)),
  };
}
