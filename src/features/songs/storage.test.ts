import { Platform } from 'react-native';
import * as v from 'valibot';

import { seededRandom } from '@/lib/music/random';
import { createRecordStore } from '@/lib/state/record-store';
import { storage } from '@test/doubles/async-storage';
import { randomChart } from '@test/support/random-chart';

import { searchSongs, sortSongs } from './search';
import { loadSongs, songReadFailure } from './shelves';
import { addSongs, findSameSong, getSong, saveSong, songList } from './store';

const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 300);

const tune = (title, composer = '') => ({
  title, composer, styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig: '4/4',
  measures: [{ chords: [{ beat: 1, root: 'C', quality: '7', bass: null, noChord: false }] }],
});
const tunes = (count) => Array.from({ length: count }, (_, index) => tune(`Tune ${index}`));
const titles = (songs = songList.get()) => songs.map(({ title }) => title);
const notes = () => createRecordStore({ key: 'notes', label: 'notes', schema: v.array(v.string()), empty: [] });

function restart() {
  storage.restart();
  return loadSongs();
}

beforeEach(restart);

test('whatever the Editor can make is the same after a restart, and is recognised when it comes again', async () => {
  const charts = Array.from({ length: 60 }, (_, seed) => randomChart(seededRandom(seed)));
  const added = await addSongs(charts);
  await restart();
  expect(added.map(({ id }) => getSong(id))).toEqual(added);
  expect(charts.map(findSameSong)).toEqual(added.map(({ id }) => id));
  expect(findSameSong({ ...charts[0], measures: tune('').measures })).toBeUndefined();
});

test('a save rewrites one key, and none where nothing changed', async () => {
  const [song] = await addSongs(tunes(200));
  await restart();
  await saveSong(song, song.id);
  expect(storage.writtenKeys).toEqual([]);
  const saved = await saveSong({ ...song, tempo: 90 }, song.id);
  expect(storage.writtenKeys).toHaveLength(1);
  expect(saved.updatedAt).toBeGreaterThan(song.updatedAt);
});

test('the library takes its 20,000th song and refuses the next', async () => {
  await addSongs(tunes(19_999));
  await expect(addSongs(tunes(2))).rejects.toThrow('at most 20,000 songs, and there is room for 1 more song');
  const last = await saveSong(tune('Last'));
  await expect(saveSong(tune('Too many'))).rejects.toThrow('at most 20,000 songs, and it is full');
  await saveSong(tune('Renamed'), last.id);
  await restart();
  expect(songList.get()).toHaveLength(20_000);
  expect(getSong(last.id).title).toBe('Renamed');
});

test('an import or save whose write fails, whichever it is, says so and changes nothing', async () => {
  const [kept] = await addSongs([tune('Kept')]);
  for (let failing = 1; failing <= 20; failing++) {
    storage.failsWrite = (count) => count === failing;
    storage.writtenKeys = [];
    await expect(addSongs(tunes(100))).rejects.toThrow('could not be saved: this device’s storage is full');
    expect(titles()).toEqual(['Kept']);
    await restart();
    expect(titles()).toEqual(['Kept']);
  }
  storage.capacityBytes = storage.usedBytes();
  await expect(saveSong(tune('A longer title'), kept.id)).rejects.toThrow('storage is full');
  await loadSongs();
  expect(titles()).toEqual(['Kept']);
});

test('songs that cannot be read are reported, and their key is not written', async () => {
  const song = await saveSong(tune('Kept'));
  storage.failsRead = () => true;
  await expect(loadSongs()).rejects.toThrow('Your songs could not be read');
  expect(songReadFailure.get()).toMatch('could not be read');
  await expect(addSongs(tunes(300))).rejects.toThrow('could not be read');
  await restart();
  expect(getSong(song.id)).toEqual(song);
});

test('a mutated value either loads or is refused and left as it is', async () => {
  const { id } = await saveSong(randomChart(seededRandom(1)));
  const [[key, original]] = storage.values;
  const signs = '"{}[],:|\\ 09-e.nC#$@';
  for (let run = 0; run < FUZZ_RUNS; run++) {
    const random = seededRandom(run);
    const at = Math.floor(random() * original.length);
    const text = original.slice(0, at) + signs[Math.floor(random() * signs.length)] + original.slice(at + Math.floor(random() * 4));
    storage.values.set(key, text);
    const failure = await restart().catch((error) => error);
    if (failure) expect(failure.message).toMatch(/^Your songs could not be read: (the data is damaged|a newer version)/);
    else expect(getSong(id)?.measures.length ?? 1).toBeGreaterThan(0);
    expect(storage.values.get(key)).toBe(text);
  }
}, 120_000 + FUZZ_RUNS * 5);

test('records of any size read back, past what Android holds in one value', async () => {
  const store = notes();
  const long = [`x${'🎷'.repeat(900_000)}`];
  await store.save(() => long);
  const reopened = notes();
  await reopened.load();
  expect(reopened.get()[0] === long[0]).toBe(true);
  expect(storage.values.size > 1).toBe(Platform.OS === 'android');
  await reopened.save(() => ['short']);
  expect(storage.usedBytes()).toBeLessThan(100);
});

test('a record store keeps what another tab wrote, and replaces nothing that it cannot read', async () => {
  const [store, otherTab] = [notes(), notes()];
  await otherTab.save(() => ['theirs']);
  await store.save((list) => [...list, 'ours']);
  expect(store.get()).toEqual(['theirs', 'ours']);
  await expect(store.save(() => [5])).rejects.toThrow('could not be saved');

  storage.values.set('notes', '{"version":2,"records":[]}');
  await expect(store.save(() => [])).rejects.toThrow('newer version');
  expect(storage.values.get('notes')).toBe('{"version":2,"records":[]}');
});

test('search ignores case, accents and punctuation; sorting ignores articles', () => {
  const songs = [tune('The Étude 10', 'Søren'), tune('etude 2'), tune('Don’t Wait', 'Ana')].map((song, updatedAt) => ({ ...song, updatedAt }));
  expect(titles(searchSongs(songs, 'soren ETUDE'))).toEqual(['The Étude 10']);
  expect(titles(searchSongs(songs, "don't"))).toEqual(['Don’t Wait']);
  expect(titles(sortSongs(songs, 'title'))).toEqual(['Don’t Wait', 'etude 2', 'The Étude 10']);
  expect(titles(sortSongs(songs, 'composer'))).toEqual(['Don’t Wait', 'The Étude 10', 'etude 2']);
  expect(titles(sortSongs(songs, 'date'))).toEqual(['Don’t Wait', 'etude 2', 'The Étude 10']);
});
