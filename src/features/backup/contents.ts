import * as v from 'valibot';

import { playlistRecords } from '@/features/playlists/store';
import type { Playlist } from '@/features/playlists/store';
import { practiceRecords } from '@/features/practice/store';
import type { PracticeRecord } from '@/features/practice/store';
import { preferenceRecords } from '@/features/preferences/store';
import type { Preferences } from '@/features/preferences/store';
import { recordingRecords } from '@/features/recordings/store';
import type { Recording } from '@/features/recordings/store';
import { songReadFailure, storedSongs } from '@/features/songs/shelves';
import { stylePrefRecords } from '@/features/style-prefs/store';
import type { StylePref } from '@/features/style-prefs/style-pref';
import { damagedBackupError } from '@/lib/formats/backup/archive';
import type { Archive } from '@/lib/formats/backup/archive';
import { storedSongSchema } from '@/lib/formats/stored-song';
import type { StoredSong } from '@/lib/formats/stored-song';
import { createMeasuresCheck } from '@/lib/formats/stored-song-measures';

export type SongPractice = PracticeRecord & { songId: string };

/** Everything that a backup holds. Purchases are not among it, so that a restore never grants one. */
export type Contents = {
  songs: readonly StoredSong[];
  playlists: readonly Playlist[];
  recordings: readonly Recording[];
  practice: readonly SongPractice[];
  sounds: readonly StylePref[];
  preferences: readonly Preferences[];
};

export function practiceList(records: Record<string, PracticeRecord>): SongPractice[] {
  return Object.entries(records).map(([songId, record]) => ({ songId, ...record }));
}

export function practiceBySong(list: readonly SongPractice[]): Record<string, PracticeRecord> {
  return Object.fromEntries(list.map(({ songId, ...record }) => [songId, record]));
}

export function currentContents(): Contents {
  return {
    songs: storedSongs.get(),
    playlists: playlistRecords.get(),
    recordings: recordingRecords.get(),
    practice: practiceList(practiceRecords.get()),
    sounds: stylePrefRecords.get(),
    preferences: [preferenceRecords.get()],
  };
}

/** A message for each kind of record that could not be read when the app started. */
export function readFailures(): string[] {
  const stores = [playlistRecords, recordingRecords, practiceRecords, stylePrefRecords, preferenceRecords];
  return [songReadFailure, ...stores.map((store) => store.readFailure)].flatMap((failure) => failure.get() ?? []);
}

/** Ids end up in file names and routes, so only those that the app itself makes are let in. */
const ownIdsSchema = v.array(v.object({ id: v.pipe(v.string(), v.uuid()) }));
const practiceRowsSchema = v.array(v.looseObject({ songId: v.string(), updatedAt: v.number() }));

function parsed<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  return v.parse(schema, input, { abortEarly: true });
}

function withOwnIds<Items>(items: Items): Items {
  v.assert(ownIdsSchema, items);
  return items;
}

/** Reads and validates every record, changing nothing. `afterPage` may wait, or throw to stop. */
export async function readContents(archive: Archive, afterPage: () => Promise<void>): Promise<Contents> {
  async function read<Item>(type: keyof Contents, parsePage: (page: unknown[]) => readonly Item[]): Promise<Item[]> {
    const pages: (readonly Item[])[] = [];
    await archive.readRecords(type, (page) => {
      try {
        // As it would be stored: 1e999 reads as a number, but is written as null.
        pages.push(parsePage(JSON.parse(JSON.stringify(page))));
      } catch {
        throw damagedBackupError(`some of its ${type === 'practice' ? 'practice settings' : type} cannot be read`);
      }
      return afterPage();
    });
    return pages.flat();
  }

  const isSound = createMeasuresCheck();
  const songsSchema = v.pipe(v.array(storedSongSchema), v.everyItem(({ bars }) => isSound(bars)));
  return {
    songs: await read('songs', (page) => withOwnIds(parsed(songsSchema, page))),
    playlists: await read('playlists', (page) => withOwnIds(parsed(playlistRecords.schema, page))),
    recordings: await read('recordings', (page) => withOwnIds(parsed(recordingRecords.schema, page))),
    practice: await read('practice', (page) =>
      practiceList(parsed(practiceRecords.schema, practiceBySong(parsed(practiceRowsSchema, page)))),
    ),
    sounds: await read('sounds', (page) => parsed(stylePrefRecords.schema, page)),
    preferences: await read('preferences', (page) => parsed(v.array(preferenceRecords.schema), page)),
  };
}
