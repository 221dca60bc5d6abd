import { decodeSong, encodeSong } from '@/lib/formats/stored-song';
import type { SongSummary, StoredSong } from '@/lib/formats/stored-song';
import { createMeasuresCheck, encodeMeasures } from '@/lib/formats/stored-song-measures';
import { EXERCISES } from '@/lib/music/exercises/exercises';
import type { Chart, Song } from '@/lib/music/song';
import { newId } from '@/lib/state/ids';
import { createPacer } from '@/lib/state/pacing';
import { useStore } from '@/lib/state/store';
import type { ReadableStore } from '@/lib/state/store';

import { changeSongs, checkRoomFor, findStoredSong, storedSongs } from './shelves';

export type { SongSummary };

/** The user's songs, in no order. */
export const songList: ReadableStore<readonly SongSummary[]> = storedSongs;

const opened = new WeakMap<StoredSong, Song>();

export function useSongList(): readonly SongSummary[] {
  return useStore(songList);
}

function findExercise(id: string): Song | undefined {
  return EXERCISES.find((exercise) => exercise.id === id);
}

export function isExerciseId(id: string): boolean {
  return findExercise(id) !== undefined;
}

/** A song or an exercise, without the cost of decoding its measures. */
export function getSongSummary(id: string): SongSummary | undefined {
  return findStoredSong(id) ?? findExercise(id);
}

export function useSongSummaries(ids: readonly string[]): SongSummary[] {
  const songs = useStore(storedSongs);
  return ids.flatMap((id) => findStoredSong(id, songs) ?? findExercise(id) ?? []);
}

/** The same object until the song changes. Undefined where there is no such song or its measures are damaged. */
export function getSong(id: string): Song | undefined {
  const stored = findStoredSong(id);
  if (!stored) return findExercise(id);
  try {
    if (!opened.has(stored)) opened.set(stored, decodeSong(stored));
    return opened.get(stored);
  } catch {
    return undefined;
  }
}

export function useSong(id: string): Song | undefined {
  return useStore(songList, () => getSong(id));
}

function checked(song: StoredSong, isSound: (bars: string) => boolean): StoredSong {
  if (!isSound(song.bars)) throw new Error(`“${song.title}” holds a chord or sign that cannot be stored.`);
  return song;
}

/** Replaces the song with that id, or adds a new one. An exercise is never replaced: saving it makes a copy. */
export async function saveSong(chart: Chart, id?: string): Promise<Song> {
  const before = id === undefined ? undefined : findStoredSong(id);
  const now = Date.now();
  const song = checked(encodeSong(chart, before ?? { id: newId(), createdAt: now, updatedAt: now }), createMeasuresCheck());
  const isUnchanged = before && JSON.stringify(song) === JSON.stringify(encodeSong(decodeSong(before), before));
  if (!isUnchanged) {
    // Later than the copy that it replaces even if the clock was set back, since restoring goes by this.
    if (before) song.updatedAt = Math.max(now, before.updatedAt + 1);
    await changeSongs(new Map([[song.id, song]]));
  }
  return getSong(song.id) ?? decodeSong(song);
}

/** Adds all of the charts or none. Progress runs from 0 to 1. */
export async function addSongs(charts: readonly Chart[], onProgress?: (fraction: number) => void): Promise<Song[]> {
  checkRoomFor(charts.length);
  const now = Date.now();
  const pace = createPacer();
  const isSound = createMeasuresCheck();
  const changes = new Map<string, StoredSong>();
  const added: Song[] = [];
  for (const chart of charts) {
    const stamp = { id: newId(), createdAt: now, updatedAt: now };
    changes.set(stamp.id, checked(encodeSong(chart, stamp), isSound));
    added.push({ ...chart, ...stamp, isExercise: false });
    if (added.length % 50 > 0) continue;
    onProgress?.(added.length / charts.length / 2);
    await pace();
  }
  await changeSongs(changes, (fraction) => onProgress?.(0.5 + fraction / 2));
  return added;
}

/** Only the song itself: what refers to it is the caller's to remove first. */
export function removeSong(id: string): Promise<void> {
  return changeSongs(new Map([[id, null]]));
}

const titleIndexes = new WeakMap<readonly StoredSong[], Map<string, StoredSong[]>>();

function songsTitled(title: string): StoredSong[] {
  const songs = storedSongs.get();
  let index = titleIndexes.get(songs);
  if (!index) {
    titleIndexes.set(songs, (index = new Map()));
    for (const song of songs) {
      if (!index.has(song.title)) index.set(song.title, []);
      index.get(song.title)?.push(song);
    }
  }
  return index.get(title) ?? [];
}

/** The id of a song with this title, composer, key and music. Its style and tempo may differ. */
export function findSameSong(chart: Chart): string | undefined {
  const namesakes = songsTitled(chart.title);
  if (namesakes.length === 0) return undefined;
  const bars = encodeMeasures(chart.measures);
  const fields = ['composer', 'keyRoot', 'keyMode', 'timeSig'] as const;
  return namesakes.find((song) => song.bars === bars && fields.every((field) => song[field] === chart[field]))?.id;
}
