import { keepableSongIds, playlistRecords } from '@/features/playlists/store';
import { practiceRecords } from '@/features/practice/store';
import { preferenceRecords } from '@/features/preferences/store';
import { recordingRecords, takeFileName } from '@/features/recordings/store';
import type { Recording } from '@/features/recordings/store';
import { changeSongs, storedSongs } from '@/features/songs/shelves';
import { getSongSummary } from '@/features/songs/store';
import { stylePrefRecords } from '@/features/style-prefs/store';
import { files } from '@/lib/device/files';
import type { RecordStore } from '@/lib/state/record-store';

import { practiceBySong, practiceList } from './contents';
import type { Contents } from './contents';
import { idOf, mergeRecords } from './merge';
import type { Tally } from './merge';

export type RestoreReport = Record<keyof Contents, Tally>;

/** Lets a store of any shape be merged as a list. */
interface Shape<Stored, Item> {
  keyOf: (item: Item) => string;
  asList: (stored: Stored) => readonly Item[];
  fromList: (list: Item[]) => Stored;
}

async function mergeInto<Stored, Item extends { updatedAt: number }>(
  store: RecordStore<Stored>,
  incoming: readonly Item[],
  { keyOf, asList, fromList }: Shape<Stored, Item>,
): Promise<Tally> {
  let tally = { added: 0, updated: 0 };
  await store.save((stored) => {
    const { added, updated, merged } = mergeRecords(asList(stored), incoming, keyOf);
    tally = { added, updated };
    return added + updated === 0 ? stored : fromList(merged);
  });
  return tally;
}

function mergeList<Item extends { updatedAt: number }>(
  store: RecordStore<Item[]>,
  incoming: readonly Item[],
  keyOf: (item: NoInfer<Item>) => string,
): Promise<Tally> {
  return mergeInto(store, incoming, { keyOf, asList: (list) => list, fromList: (list) => list });
}

/** A take that gets back only its sound counts as updated too. */
async function mergeRecordings(incoming: readonly Recording[], stagedTakes: ReadonlySet<string>): Promise<Tally> {
  const { winners } = mergeRecords(recordingRecords.get(), incoming, idOf);
  const repaired = incoming.filter(({ id }) => !winners.has(id) && stagedTakes.has(takeFileName(id)));
  const { added, updated } = await mergeList(recordingRecords, incoming, idOf);
  return { added, updated: updated + repaired.length };
}

/** Songs and the takes waiting in `scratch` go first, so that wherever this is cut short no record lacks its subject. */
export async function mergeContents(
  contents: Contents,
  stagedTakes: ReadonlySet<string>,
  onProgress: (fraction: number) => void,
): Promise<RestoreReport> {
  const { added, updated, winners } = mergeRecords(storedSongs.get(), contents.songs, idOf);
  await changeSongs(winners, onProgress);
  for (const name of stagedTakes) await files.move('scratch', 'takes', name);
  const playlists = contents.playlists.map((playlist) => ({ ...playlist, songIds: keepableSongIds(playlist.songIds) }));
  return {
    songs: { added, updated },
    recordings: await mergeRecordings(contents.recordings, stagedTakes),
    playlists: await mergeList(playlistRecords, playlists, idOf),
    practice: await mergeInto(practiceRecords, contents.practice.filter(({ songId }) => getSongSummary(songId)), {
      keyOf: ({ songId }) => songId,
      asList: practiceList,
      fromList: practiceBySong,
    }),
    sounds: await mergeList(stylePrefRecords, contents.sounds, ({ styleId }) => styleId),
    preferences: await mergeInto(preferenceRecords, contents.preferences, {
      keyOf: () => '',
      asList: (preferences) => [preferences],
      fromList: ([preferences]) => preferences,
    }),
  };
}
