import { keepDraft } from '@/features/editor/drafts';
import { saveChart } from '@/features/editor/save-chart';
import { importSongs } from '@/features/import/import-songs';
import { deleteSong } from '@/features/library/delete-song';
import { playlistRecords } from '@/features/playlists/store';
import { practiceRecords, setPractice } from '@/features/practice/store';
import { recordingRecords } from '@/features/recordings/store';
import { startUp } from '@/features/shell/start-up';
import { getSong, songList } from '@/features/songs/store';

import { storage } from './doubles/async-storage';
import { disk } from './doubles/expo-file-system';
import { addTake, madeUpTune } from './support/songbook';
import { expectNothingDangling, fillSongbook, restart, songbook, wipe } from './support/stored-songbook';

const writePractice = () => practiceRecords.save((records) => records);

/** Two songs in a playlist, each with takes and practice settings, and a draft of the first. */
async function prepare() {
  await wipe();
  const [song, other] = await fillSongbook();
  await addTake(song.id);
  await addTake(other.id);
  await keepDraft(song.id, song);
  setPractice(other.id, { repeats: 2 });
  await writePractice();
  return { song, other, before: songbook() };
}

afterAll(wipe);

describe.each([['once', false], ['because the disk has filled up', true]])('whichever write fails %s', (_, staysFull) => {
  /** Fails each change to the store or the disk in turn, and checks after a restart. Returns how many there are. */
  async function failEachWrite(act, check) {
    for (let failing = 0; ; failing++) {
      const scene = await prepare();
      let writes = 0;
      storage.failsWrite = disk.failsWrite = () => (staysFull ? writes++ >= failing : writes++ === failing);
      disk.failsDelete = () => !staysFull && writes++ === failing;
      const hasFailed = await act(scene).then(writePractice).then(() => false, () => true);
      expect(hasFailed).toBe(writes > failing);
      await restart();
      await check(scene, hasFailed);
      if (!hasFailed) return failing;
    }
  }

  test('a new song is there whole or not at all, and nothing else changes', async () => {
    const writes = await failEachWrite(() => saveChart(madeUpTune('New'), undefined), ({ before }, hasFailed) => {
      expect(songbook()).toEqual({ ...before, songs: expect.objectContaining(before.songs) });
      expect(songList.get().filter(({ id }) => getSong(id).title === 'New')).toHaveLength(hasFailed ? 0 : 1);
    });
    expect(writes).toBe(1);
  });

  test('an edited song is the old one or the new one, and the rest stays', async () => {
    const keys = [];
    await failEachWrite(({ song }) => saveChart({ ...song, keyRoot: 'F' }, song), ({ song, other, before }) => {
      keys.push(getSong(song.id).keyRoot);
      expect(getSong(song.id).measures).toEqual(song.measures);
      expect(getSong(other.id)).toEqual(other);
      expect(songbook()).toEqual({ ...before, songs: expect.anything(), practice: expect.anything() });
      expect(practiceRecords.get()).toMatchObject({ [song.id]: { repeats: 5 }, [other.id]: { repeats: 2 } });
    });
    expect(keys).toEqual(['C', 'F', 'F']);
  });

  test.each([
    ['a playlist', ({ playlists }) => ({ id: playlists[0].id }), [5]],
    ['a new playlist', () => ({ newName: 'Friday' }), [2, 3]],
  ])('an import into %s loses nothing, and a retry finishes it', async (__, targetIn, playlistLengths) => {
    const linkSongs = ['One', 'Two', 'Three'].map((title) => ({ chart: madeUpTune(title), transposition: 2, repeats: null }));
    const run = ({ before }) => importSongs(linkSongs, targetIn(before), () => {});
    const writes = await failEachWrite(run, async (scene) => {
      const { songs, playlists, practice, ...rest } = scene.before;
      expect(songbook()).toMatchObject({ ...rest, songs, practice: expect.arrayContaining(practice) });
      expect(playlistRecords.get().find(({ id }) => id === playlists[0].id).songIds.slice(0, 2)).toEqual(playlists[0].songIds);
      expectNothingDangling();
      if (playlistRecords.get().flatMap(({ songIds }) => songIds).length < 5) await run(scene);
      expect(songList.get()).toHaveLength(5);
      expect(playlistRecords.get().map(({ songIds }) => songIds.length).sort()).toEqual(playlistLengths);
    });
    expect(writes).toBeGreaterThan(2);
  });

  test('a delete leaves the other song whole and nothing pointing at a missing one, and a retry finishes it', async () => {
    const writes = await failEachWrite(({ song }) => deleteSong(song.id), async ({ song, other, before }, hasFailed) => {
      await startUp();
      expect(getSong(song.id)).toEqual(hasFailed ? song : undefined);
      expectNothingDangling();
      await deleteSong(song.id);
      expect(songbook()).toMatchObject({
        playlists: [{ songIds: [other.id] }],
        recordings: [before.recordings[2]],
        takes: [before.takes[2]],
        practice: [{ songId: other.id, repeats: 2 }],
      });
      expect(songList.get().map(({ id }) => getSong(id))).toEqual([other]);
    });
    expect(writes).toBe(staysFull ? 7 : 11);
  });
});

test('a delete that stops after the takes’ records have gone leaves no sound behind at the next start', async () => {
  const { song, before } = await prepare();
  disk.failsDelete = () => {
    storage.failsWrite = () => true;
    return true;
  };
  await expect(deleteSong(song.id)).rejects.toThrow('Unable to delete');
  await restart();
  await startUp();
  expect(recordingRecords.get()).toEqual([before.recordings[2]]);
  expectNothingDangling();
});
