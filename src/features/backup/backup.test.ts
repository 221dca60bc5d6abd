import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importSongs } from '@/features/import/import-songs';
import { deleteSong } from '@/features/library/delete-song';
import { packRecords } from '@/features/packs/store';
import { createPlaylist, playlistRecords, renamePlaylist } from '@/features/playlists/store';
import { practiceRecords, setPractice } from '@/features/practice/store';
import { preferenceRecords, setPreferences } from '@/features/preferences/store';
import { recordingRecords, takeFileName } from '@/features/recordings/store';
import { RECORD_LOADERS } from '@/features/shell/load-records';
import { addSongs, getSong, saveSong, songList } from '@/features/songs/store';
import { setPart, stylePrefRecords } from '@/features/style-prefs/store';
import { seededRandom } from '@/lib/music/random';
import { storage } from '@test/doubles/async-storage';
import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { addTake, madeUpTune } from '@test/support/songbook';

import { backUp } from './back-up';
import { currentContents } from './contents';
import { restore } from './restore';

const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 100);
const UNWATCHED = { onProgress() {}, isCancelled: () => false };

const restoreFrom = (bytes, watcher = UNWATCHED) =>
  restore({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) }, watcher);

async function restart() {
  storage.restart();
  disk.failsWrite = () => false;
  await Promise.all(RECORD_LOADERS.map((load) => load()));
}

function wipe() {
  storage.reset();
  disk.reset();
  return restart();
}

function songbook() {
  const { songs, ...rest } = currentContents();
  const takes = [...disk.files].filter(([uri]) => !uri.includes('/outbox/')).map(([uri, bytes]) => [uri, bytes.toString('hex')]);
  return { ...rest, songs: Object.fromEntries(songs.map((song) => [song.id, song])), takes };
}

async function fillSongbook() {
  const songs = await addSongs([madeUpTune('Água Fria', 'Trad.'), madeUpTune('<b>&"../x')]);
  await createPlaylist('Gig', songs.map(({ id }) => id));
  await addTake(songs[0].id);
  setPractice(songs[0].id, { repeats: 5, transposition: 2 });
  setPart('bossa-nova', 'bass', { volume: 55 });
  setPreferences({ globalTransposition: 'Eb' });
  for (const store of [practiceRecords, stylePrefRecords, preferenceRecords]) await store.save((records) => records);
  return songs;
}

async function makeBackup() {
  expect((await backUp(UNWATCHED)).omissions).toEqual([]);
  return system.sharedFiles.pop().bytes;
}

function edited(backup, name, edit) {
  const entries = unzipSync(backup);
  return zipSync({ ...entries, [name]: strToU8(edit(entries[name] ? strFromU8(entries[name]) : '')) }, { level: 0 });
}

function expectNothingDangling() {
  const ids = new Set(songList.get().map(({ id }) => id));
  expect(playlistRecords.get().flatMap(({ songIds }) => songIds).filter((id) => !ids.has(id))).toEqual([]);
  expect(disk.namesIn('takes')).toEqual(recordingRecords.get().map(({ id }) => takeFileName(id)));
  expect(disk.namesIn('scratch')).toEqual([]);
}

beforeEach(wipe);
afterAll(wipe);

test('backup, wipe and restore gives the same songbook and takes, but no purchase', async () => {
  await fillSongbook();
  await packRecords.save(() => [{ id: 'pack', purchaseRef: null, updatedAt: 1 }]);
  const before = songbook();
  const backup = await makeBackup();
  await wipe();
  await restoreFrom(backup);
  await restart();
  expect(songbook()).toEqual(before);
  expect(packRecords.get()).toEqual([]);
  expect(disk.openHandles).toBe(0);
});

test('the newer copy wins either way, and a tie keeps the local one', async () => {
  const [first, second] = await fillSongbook();
  const older = await makeBackup();
  await saveSong({ ...first, title: 'Revised' }, first.id);
  await renamePlaylist(playlistRecords.get()[0].id, 'Friday');
  const newer = await makeBackup();

  await restoreFrom(edited(older, 'records/songs/0.json', (text) => text.replace('<b>', 'Tied')));
  expect([getSong(first.id).title, getSong(second.id).title]).toEqual(['Revised', second.title]);
  await wipe();
  await restoreFrom(older);
  expect(await restoreFrom(newer)).toMatchObject({ songs: { added: 0, updated: 1 }, playlists: { added: 0, updated: 1 } });
  expect([getSong(first.id).title, playlistRecords.get()[0].name]).toEqual(['Revised', 'Friday']);
});

test('a take whose sound is missing gets it back, and is reported', async () => {
  await fillSongbook();
  const before = songbook();
  const backup = await makeBackup();
  disk.files.clear();
  expect((await restoreFrom(backup)).recordings).toEqual({ added: 0, updated: 1 });
  expect(songbook()).toEqual(before);
});

test('a bad record, a path for an id, low storage and Cancel each change nothing', async () => {
  await fillSongbook();
  const backup = await makeBackup();
  await wipe();
  const empty = songbook();
  const badChord = edited(backup, 'records/songs/0.json', (text) => text.replace('G7', 'H7'));
  const badId = edited(backup, 'records/recordings/0.json', (text) => text.replace(/"id":"[^"]+"/, '"id":"../../x"'));
  await expect(restoreFrom(badChord)).rejects.toThrow('some of its songs cannot be read');
  await expect(restoreFrom(badId)).rejects.toThrow('some of its recordings cannot be read');
  await expect(restoreFrom(backup, { ...UNWATCHED, isCancelled: () => disk.namesIn('scratch').length > 0 })).rejects.toThrow();
  disk.freeBytes = 100;
  await expect(restoreFrom(backup)).rejects.toThrow('recordings need 1 MB');
  expect(songbook()).toEqual(empty);
  expect(storage.writtenKeys).toEqual([]);
});

test.each([['storage', storage], ['file', disk]])('whichever %s write of a restore fails, nothing is lost and a retry finishes', async (_, device) => {
  await fillSongbook();
  const backup = await makeBackup();
  let failing = 0;
  for (let hasFailed = true; hasFailed; failing++) {
    await wipe();
    const own = await saveSong(madeUpTune('Own'));
    let writes = 0;
    device.failsWrite = () => writes++ === failing;
    hasFailed = await restoreFrom(backup).then(() => false, () => true);
    await restart();
    expect(getSong(own.id)).toEqual(own);
    expectNothingDangling();
    await restoreFrom(backup);
    expect([songList.get().length, playlistRecords.get().length, disk.namesIn('takes').length]).toEqual([3, 1, 1]);
  }
  expect(failing).toBeGreaterThan(3);
});

test('whichever write of an import into a playlist fails, nothing is lost and a retry finishes', async () => {
  const linkSongs = ['One', 'Two', 'Three'].map((title) => ({ chart: madeUpTune(title), transposition: 0, repeats: null }));
  let failing = 0;
  for (let hasFailed = true; hasFailed; failing++) {
    await wipe();
    await fillSongbook();
    const before = songbook();
    const run = () => importSongs(linkSongs, { id: before.playlists[0].id }, () => {});
    let writes = 0;
    storage.failsWrite = () => writes++ === failing;
    hasFailed = await run().then(() => false, () => true);
    await restart();
    expect(songbook().songs).toMatchObject(before.songs);
    expectNothingDangling();
    await run();
    expect([songList.get().length, playlistRecords.get()[0].songIds.length]).toEqual([5, 5]);
  }
  expect(failing).toBeGreaterThan(2);
});

test('whichever write of a delete fails, no playlist points at a missing song', async () => {
  let failing = 0;
  for (let hasFailed = true; hasFailed; failing++) {
    await wipe();
    const [song, other] = await fillSongbook();
    let writes = 0;
    storage.failsWrite = () => writes++ === failing;
    hasFailed = await deleteSong(song.id).then(() => false, () => true);
    await restart();
    expect(getSong(song.id) !== undefined).toBe(hasFailed);
    expect(playlistRecords.get()[0].songIds).toContain(other.id);
    expectNothingDangling();
  }
  expect(failing).toBe(5);
});

test('a song can be deleted from a store that is full', async () => {
  const song = await saveSong(madeUpTune('Last Straw'));
  storage.capacityBytes = storage.usedBytes();
  await deleteSong(song.id);
  expect(songList.get()).toEqual([]);
});

test('an archive with mutated records is refused whole, or leaves a songbook that loads and opens', async () => {
  await fillSongbook();
  const backup = await makeBackup();
  const names = Object.keys(unzipSync(backup)).filter((name) => name.endsWith('.json'));
  const signs = '"{}[],:|\\ 09-e.nC#$@/';
  for (let run = 0; run < FUZZ_RUNS; run++) {
    const random = seededRandom(run);
    const upTo = (count) => Math.floor(random() * count);
    await wipe();
    const mutated = edited(backup, names[upTo(names.length)], (text) => {
      const at = upTo(text.length);
      return text.slice(0, at) + signs[upTo(signs.length)] + text.slice(at + upTo(3));
    });
    const result = await restoreFrom(mutated).catch((error) => error);
    if (result instanceof Error) {
      expect(result.message).toMatch(/^This backup (is damaged|was made by a newer).*\nNothing was changed/);
      expect([storage.writtenKeys, disk.files.size]).toEqual([[], 0]);
    } else {
      await restart();
      expect(songList.get().filter(({ id }) => !getSong(id))).toEqual([]);
      expectNothingDangling();
    }
  }
}, 120_000 + FUZZ_RUNS * 20);

test('the version 1 store and archive still read, and agree', async () => {
  storage.values = new Map(Object.entries(JSON.parse(readFileSync('test/fixtures/store-v1.json', 'utf8'))));
  await restart();
  const stored = songbook();
  expect(songList.get().map(({ id }) => getSong(id).title).sort()).toEqual(['<b>&"../x', 'Every Sign', 'Água Fria']);
  await wipe();
  await restoreFrom(readFileSync('test/fixtures/backup-v1.zip'));
  expect(songbook()).toEqual({ ...stored, takes: [[expect.any(String), expect.stringMatching(/^52494646/)]] });
});
