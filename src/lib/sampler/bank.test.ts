import { readFileSync, statSync } from 'node:fs';

import { COUNT_IN_KEY, DRUMS } from '@/lib/band/drum-keys';
import { SOUNDS } from '@/lib/band/sounds';

import { bankFilePath, nodeBank } from '../../../scripts/node-bank';
import { createBank } from './bank';
import { decodeClip } from './clip';

const keysOf = ({ parts, range: [lowest, highest] }) =>
  parts.includes('drums')
    ? [COUNT_IN_KEY, ...Object.values(DRUMS).map(([key]) => key)]
    : Array.from({ length: highest - lowest + 1 }, (_, step) => lowest + step);

test('holds at least 36 sounds in 25 MB', () => {
  expect(SOUNDS.length).toBeGreaterThanOrEqual(36);
  expect(SOUNDS.reduce((bytes, { id }) => bytes + statSync(bankFilePath(id)).size, 0)).toBeLessThan(25e6);
});

test('has every key of every sound, and keeps under 64 MB when all have been tried', () => {
  const bank = nodeBank();
  let askedBytes = 0;
  for (const sound of SOUNDS) {
    for (const key of keysOf(sound))
      for (const velocity of [1, 127]) askedBytes += bank.clip(sound.id, key, velocity).pcm.byteLength;
    expect(bank.decodedBytes()).toBeLessThan(64e6);
  }
  expect(askedBytes).toBeGreaterThan(300e6);
});

test('drops the clip that has waited longest', () => {
  const bank = nodeBank();
  const [favourite, forgotten] = [60, 61].map((key) => bank.clip('tuba', key - 20, 90));
  for (const sound of SOUNDS.slice(0, 8)) {
    for (const key of keysOf(sound)) bank.clip(sound.id, key, 90);
    expect(bank.clip('tuba', 40, 90) === favourite).toBe(true);
  }
  expect(bank.clip('tuba', 41, 90) === forgotten).toBe(false);
});

test('decodes only as far as a note has played, and the same in steps as at once', () => {
  const [stepped, whole] = [nodeBank(), nodeBank()].map((bank) => bank.clip('grand-piano', 61, 90));
  expect(stepped.decodedFrames).toBe(0);
  decodeClip(stepped, 1000);
  expect(stepped.decodedFrames).toBeLessThan(1500);
  for (const clip of [stepped, whole]) decodeClip(clip, clip.pcm.length);
  expect(Buffer.from(stepped.pcm.buffer).equals(Buffer.from(whole.pcm.buffer))).toBe(true);
});

test('names a sound that is not loaded', () => {
  expect(() => createBank(() => undefined).clip('tuba', 40, 90)).toThrow('“Tuba” is not loaded');
});

test.each([0, 5, 1000])('refuses a file cut to %i bytes', (length) => {
  expect(() => createBank((id) => readFileSync(bankFilePath(id)).subarray(0, length)).sound('tuba')).toThrow('damaged');
});
