import * as v from 'valibot';

import { storedSongSchema } from '@/lib/formats/stored-song';
import type { StoredSong } from '@/lib/formats/stored-song';
import { messageOf } from '@/lib/state/errors';
import { createPacer } from '@/lib/state/pacing';
import { createStore } from '@/lib/state/store';
import type { ReadableStore } from '@/lib/state/store';
import { createStoredValue } from '@/lib/state/stored-value';
import { createTaskQueue } from '@/lib/state/task-queue';

import { countOf } from './describe';

const MAX_SONGS = 20_000;
/** Songs are spread over this many keys, so that a save rewrites few of them. Part of the stored format. */
const SHELF_COUNT = 64;

type Shelf = readonly StoredSong[];

function shelfOf(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - 4); index < id.length; index++) hash = hash * 17 + id.charCodeAt(index);
  return hash % SHELF_COUNT;
}

const values = Array.from({ length: SHELF_COUNT }, (_, index) =>
  createStoredValue<Shelf>({
    key: `songs/${index}`,
    label: 'songs',
    schema: v.pipe(v.array(storedSongSchema), v.everyItem(({ id }) => shelfOf(id) === index)),
    empty: [],
  }),
);
const shelves: Shelf[] = values.map(() => []);
const songs = createStore<Shelf>([]);
const inTurn = createTaskQueue();
const indexes = new WeakMap<Shelf, Map<string, StoredSong>>();

export const storedSongs: ReadableStore<Shelf> = songs;

/** Why some songs could not be loaded. While it is set, an empty list is not an empty library. */
export const songReadFailure = createStore<string | null>(null);

export function findStoredSong(id: string, among = songs.get()): StoredSong | undefined {
  let index = indexes.get(among);
  if (!index) {
    indexes.set(among, (index = new Map()));
    for (const song of among) index.set(song.id, song);
  }
  return index.get(id);
}

function publish(): void {
  songs.set(([] as Shelf).concat(...shelves));
}

/** Rejects where any shelf cannot be read. The songs on the others are there all the same. */
export function loadSongs(): Promise<void> {
  return inTurn(async () => {
    const failures: unknown[] = [];
    await Promise.all(values.map(async (value, index) => {
      shelves[index] = await value.read().catch((error: unknown) => {
        failures.push(error);
        return [];
      });
    }));
    publish();
    songReadFailure.set(failures.length > 0 ? messageOf(failures[0]) : null);
    if (failures.length > 0) throw failures[0];
  });
}

export function checkRoomFor(added: number): void {
  const room = Math.max(0, MAX_SONGS - songs.get().length);
  if (added <= room) return;
  const remaining = room === 0 ? 'it is full' : `there is room for ${countOf(room, 'more song')}`;
  throw new Error(`The library holds at most ${countOf(MAX_SONGS, 'song')}, and ${remaining}.`);
}

/** By id: the song to store, or null to remove it. */
export type SongChanges = ReadonlyMap<string, StoredSong | null>;

async function planShelves(changes: SongChanges): Promise<Map<number, Shelf>> {
  const planned = new Map<number, StoredSong[]>();
  let added = 0;
  for (const [id, song] of changes) {
    const index = shelfOf(id);
    if (!planned.has(index)) {
      shelves[index] = await values[index].read();
      const kept = shelves[index].filter((other) => !changes.has(other.id));
      added -= shelves[index].length - kept.length;
      planned.set(index, kept);
    }
    if (!song) continue;
    planned.get(index)?.push(song);
    added++;
  }
  checkRoomFor(added);
  return planned;
}

async function writeShelf(index: number, shelf: Shelf): Promise<void> {
  await values[index].write(shelf);
  shelves[index] = shelf;
}

/** All of the changes or, where a write fails, none: the shelves already written are put back. */
export function changeSongs(changes: SongChanges, onProgress?: (fraction: number) => void): Promise<void> {
  return inTurn(async () => {
    const planned = await planShelves(changes);
    const pace = createPacer();
    const replaced = new Map<number, Shelf>();
    try {
      for (const [index, shelf] of planned) {
        const before = shelves[index];
        await writeShelf(index, shelf);
        replaced.set(index, before);
        onProgress?.(replaced.size / planned.size);
        await pace();
      }
    } catch (error) {
      for (const [index, before] of replaced) await writeShelf(index, before).catch(() => undefined);
      throw error;
    } finally {
      publish();
    }
  });
}
