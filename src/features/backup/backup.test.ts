import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { deleteSong } from '@/features/library/delete-song';
import { packRecords } from '@/features/packs/store';
import { playlistRecords, renamePlaylist } from '@/features/playlists/store';
import { getSong, saveSong, songList } from '@/features/songs/store';
import { seededRandom } from '@/lib/music/random';
import { storage } from '@test/doubles/async-storage';
import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { madeUpTune } from '@test/support/songbook';
import { expectNothingDangling, fillSongbook, restart, songbook, wipe } from '@test/support/stored-songbook';

import { backUp } from './back-up';
import { restore } from './restore';

const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 100);
const UNWATCHED = { onProgress() {}, isCancelled: () => false };

const restoreFrom = (bytes, watcher = UNWATCHED) =>
  restore({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) }, watcher);

async function makeBackup() {
  expect((await backUp(UNWATCHED)).omissions).toEqual([]);
  return system.sharedFiles.pop().bytes;
}

function edited(backup, name, edit) {
  const entries = unzipSync(backup);
  return zipSync({ ...entries, [name]: strToU8(edit(entries[name] ? strFromU8(entries[name]) : '')) }, { level: 0 });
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
