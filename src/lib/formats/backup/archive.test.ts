import { strToU8, unzipSync, zipSync } from 'fflate';

import { seededRandom } from '@/lib/music/random';

import { openArchive, writeArchive } from './archive';

const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 1500);

const sourceOf = (bytes) => ({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) });

async function gather(fill) {
  const pieces = [];
  await fill(async (bytes) => void pieces.push(bytes));
  return new Uint8Array(Buffer.concat(pieces));
}

function write(songs, take) {
  const takes = [{ fileName: 'one.wav', copyTo: (sink) => sink(take) }];
  return gather((sink) => writeArchive({ createdAt: 5, records: { songs, playlists: [] }, takes }, sink));
}

async function read(source) {
  const archive = await openArchive(source);
  const songs = [];
  await archive.readRecords('songs', async (page) => void songs.push(...page));
  return { songs, take: await gather((sink) => archive.copyTake('one.wav', sink)) };
}

const SONGS = [{ id: 'a', title: 'Añoranza 🎷' }, { id: 'b', title: '<b>&"../x' }];
const TAKE = strToU8('RIFF PK\x03\x04 audio that looks like a zip PK\x07\x08 PK\x01\x02 PK\x05\x06 and goes on');

function repacked(bytes, changes, level = 0) {
  return sourceOf(zipSync({ ...unzipSync(bytes), ...changes }, { level }));
}

test('records over many pages and a take come back exactly, and other programs can open the file', async () => {
  const songs = Array.from({ length: 3000 }, (_, id) => ({ id, title: 'é'.repeat(100) }));
  const bytes = await write(songs, TAKE);

  expect(await read(sourceOf(bytes))).toEqual({ songs, take: TAKE });
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'chord-chart-music.txt', 'records/songs/0.json', 'records/songs/1.json', 'records/songs/2.json',
    'takes/one.wav', 'manifest.json',
  ]);
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['text', strToU8('Autumn leaves '.repeat(50))],
  ['another zip file', zipSync({ 'manifest.json': strToU8('{}') })],
])('%s is not a backup', async (_, bytes) => {
  await expect(openArchive(sourceOf(bytes))).rejects.toThrow('not a Chord Chart Music backup');
});

test('a file that was cut short, changed or repacked is called damaged', async () => {
  const bytes = await write(SONGS, TAKE);
  const changed = bytes.slice();
  changed[Buffer.from(bytes).indexOf('audio')] ^= 1;

  await expect(read(sourceOf(bytes.subarray(0, -1)))).rejects.toThrow('damaged: a part of it is missing');
  await expect(read(sourceOf(changed))).rejects.toThrow('damaged: its contents have changed');
  await expect(read(repacked(bytes, {}, 6))).rejects.toThrow('damaged: another program has repacked it');
});

test('a newer format is refused', async () => {
  const source = repacked(await write(SONGS, TAKE), { 'manifest.json': strToU8('{"version":2}') });
  await expect(openArchive(source)).rejects.toThrow('newer version of the app');
});

test('a size that the file cannot hold is refused before anything is unpacked', async () => {
  const bytes = await write(SONGS, TAKE);
  const view = new DataView(bytes.buffer);
  view.setUint32(view.getUint32(bytes.length - 6, true) + 20, 2 ** 31, true);
  await expect(openArchive(sourceOf(bytes))).rejects.toThrow('it lists more than it holds');
});

test('a mutated archive is refused with a cause or reads as it was written', async () => {
  const original = await write(SONGS, TAKE);
  let refused = 0;
  for (let run = 0; run < FUZZ_RUNS; run++) {
    const random = seededRandom(run);
    const place = () => Math.floor(random() * original.length);
    const bytes = random() < 0.2 ? Buffer.concat([original.subarray(0, place()), original.subarray(place())]) : original.slice();
    for (let flips = 1 + (run % 3); flips > 0; flips--) bytes[place()] = random() < 0.3 ? 255 : random() * 256;
    const result = await read(sourceOf(bytes)).catch((error) => error);
    if (result instanceof Error) {
      refused++;
      expect(result.message).toMatch(/^This (backup is damaged|file is not a)/);
    } else {
      expect(result).toEqual({ songs: SONGS, take: TAKE });
    }
  }
  expect(refused).toBeGreaterThan(FUZZ_RUNS / 2);
});
