import { plainSetup } from '@/lib/band/band-setup';
import { styleOf } from '@/lib/band/styles';
import { EXERCISES } from '@/lib/music/exercises/exercises';
import { plainPlan } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import { createRenderer } from '@/lib/sampler/renderer';

import { nodeBank } from '../../../scripts/node-bank';
import { encodeAudio, estimateAudioBytes } from './audio-export';
import { pcmBytes, WAV_HEADER_BYTES } from './wav';

const bank = nodeBank();
const style = styleOf('medium-swing');
const twoBars = { ...EXERCISES[0], measures: EXERCISES[0].measures.slice(0, 2), tempo: 240 };

function arrangementOf(overrides?: Partial<PerformancePlan>) {
  return { plan: plainPlan(twoBars, overrides), style, setup: plainSetup(style.defaultSounds) };
}

test('a WAV holds what the band plays, as long as its header says, and ends in silence', () => {
  const file = Buffer.concat([...encodeAudio(bank, arrangementOf(), 'wav')].map(({ bytes }) => bytes));
  const played = new Int16Array(3 * 44100 * 2);
  createRenderer(bank, arrangementOf()).render(played);

  expect(file.readUInt32LE(40)).toBe(file.length - WAV_HEADER_BYTES);
  expect(played.some((sample) => sample > 1000)).toBe(true);
  expect(file.subarray(WAV_HEADER_BYTES, WAV_HEADER_BYTES + played.byteLength).equals(pcmBytes(played))).toBe(true);
  expect(file.readInt32LE(file.length - 4)).toBe(0);
});

test.each(['wav', 'aac'] as const)('%s comes in small pieces with rising progress, within the estimated size', (format) => {
  const pieces = [...encodeAudio(bank, arrangementOf(), format)];
  const progress = pieces.map((piece) => piece.progress);
  const sizes = pieces.map(({ bytes }) => bytes.length);

  expect(progress).toEqual([...new Set(progress)].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(16384);
  expect(sizes.reduce((sum, size) => sum + size) / estimateAudioBytes(arrangementOf().plan, format)).toBeLessThan(1.02);
});

test('an hour is taken, and two bars more is refused before anything is rendered', () => {
  // A loop has no ending, and at this tempo a bar's length is no exact number.
  const loopOf = (bars, repeats) => {
    const chart = { ...twoBars, measures: Array(bars).fill(twoBars.measures[0]) };
    return arrangementOf({ chart, tempo: 70, loop: { start: 0, end: bars - 1 }, repeats });
  };
  expect(() => encodeAudio(bank, loopOf(21, 50), 'aac')).not.toThrow();
  expect(() => encodeAudio(bank, loopOf(263, 4), 'aac')).toThrow('60 minutes at most');
});
