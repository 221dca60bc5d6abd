import { currentContents } from '@/features/backup/contents';
import { createPlaylist, playlistRecords } from '@/features/playlists/store';
import { practiceRecords, setPractice } from '@/features/practice/store';
import { preferenceRecords, setPreferences } from '@/features/preferences/store';
import { recordingRecords, takeFileName } from '@/features/recordings/store';
import { RECORD_LOADERS } from '@/features/shell/load-records';
import { addSongs, songList } from '@/features/songs/store';
import { setPart, stylePrefRecords } from '@/features/style-prefs/store';

import { storage } from '../doubles/async-storage';
import { disk } from '../doubles/expo-file-system';
import { addTake, madeUpTune } from './songbook';

export async function restart() {
  storage.restart();
  disk.failsWrite = disk.failsDelete = () => false;
  await Promise.all(RECORD_LOADERS.map((load) => load()));
}

export function wipe() {
  storage.reset();
  disk.reset();
  return restart();
}

export function songbook() {
  const { songs, ...rest } = currentContents();
  const takes = [...disk.files].filter(([uri]) => !uri.includes('/outbox/')).map(([uri, bytes]) => [uri, bytes.toString('hex')]);
  return { ...rest, songs: Object.fromEntries(songs.map((song) => [song.id, song])), takes };
}

export async function fillSongbook() {
  const songs = await addSongs([madeUpTune('Água Fria', 'Trad.'), madeUpTune('<b>&"../x')]);
  await createPlaylist('Gig', songs.map(({ id }) => id));
  await addTake(songs[0].id);
  setPractice(songs[0].id, { repeats: 5, transposition: 2 });
  setPart('bossa-nova', 'bass', { volume: 55 });
  setPreferences({ globalTransposition: 'Eb' });
  for (const store of [practiceRecords, stylePrefRecords, preferenceRecords]) await store.save((records) => records);
  return songs;
}

export function expectNothingDangling() {
  const ids = new Set(songList.get().map(({ id }) => id));
  expect(playlistRecords.get().flatMap(({ songIds }) => songIds).filter((id) => !ids.has(id))).toEqual([]);
  expect(disk.namesIn('takes').sort()).toEqual(recordingRecords.get().map(({ id }) => takeFileName(id)).sort());
  expect(disk.namesIn('scratch')).toEqual([]);
}
