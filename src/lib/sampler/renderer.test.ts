import { between, centsFromKey, channelOf, levelDb } from '@test/support/audio-measures';
import { writtenChart } from '@test/support/written-chart';

import { plainSetup } from '@/lib/band/band-setup';
import { styleOf } from '@/lib/band/styles';
import { barSeconds, plainPlan, playedBars } from '@/lib/music/passes';
import { seededRandom } from '@/lib/music/random';

import { nodeBank } from '../../../scripts/node-bank';
import { SAMPLE_RATE } from './audio-format';
import { createRenderer } from './renderer';

const bank = nodeBank();
const style = styleOf('medium-swing');
const setup = plainSetup(style.defaultSounds);
const chart = writtenChart('Dm7 | G7 | C6');
const arrangement = (plan = {}, band = setup) => ({ plan: plainPlan(chart, plan), style, setup: band });
const bytesOf = (pcm) => Buffer.from(pcm.buffer, pcm.byteOffset, pcm.byteLength);

function take(renderer, frames = 20 * SAMPLE_RATE) {
  const pcm = new Int16Array(2 * frames);
  return pcm.subarray(0, 2 * renderer.render(pcm));
}

function alone(part, soundId) {
  const band = plainSetup({ ...style.defaultSounds, [part]: soundId });
  for (const [name, seat] of Object.entries(band.parts)) Object.assign(seat, { room: 0, volume: name === part ? 80 : 0 });
  return band;
}

test('gives the same stream however it is cut, and stops once the ending has rung out', () => {
  const whole = take(createRenderer(bank, arrangement({ countIn: true })));
  const renderer = createRenderer(bank, arrangement({ countIn: true }));
  const random = seededRandom(1);
  const pieces = [];
  do pieces.push(bytesOf(take(renderer, 1 + Math.floor(random() * 9000))));
  while (pieces.at(-1).length > 0);
  expect(Buffer.concat(pieces).equals(bytesOf(whole))).toBe(true);
  expect([...playedBars(arrangement({ countIn: true }).plan)].reduce((seconds, bar) => seconds + barSeconds(bar), 0)).toBe(10);
  expect(whole.length / 2).toBeGreaterThan(10 * SAMPLE_RATE);
  expect(Math.max(...whole.subarray(-200).map(Math.abs))).toBeLessThan(30);
});

test('goes back to a snapshot exactly, also past a change', () => {
  const renderer = createRenderer(bank, arrangement());
  take(renderer, 50_001);
  const snapshot = renderer.snapshot();
  const first = take(renderer, 60_000);
  renderer.change(arrangement({ tempo: 200, transposition: 3 }));
  take(renderer, 9000);
  renderer.restore(snapshot);
  expect(bytesOf(take(renderer, 60_000)).equals(bytesOf(first))).toBe(true);
});

test('neither drops nor doubles a note at a change that leaves the music alone', () => {
  const whole = take(createRenderer(bank, arrangement()), 30 * 7350);
  const renderer = createRenderer(bank, arrangement());
  const pieces = Array.from({ length: 30 }, () => (renderer.change(arrangement()), bytesOf(take(renderer, 7350))));
  expect(Buffer.concat(pieces).equals(bytesOf(whole))).toBe(true);
});

test('keeps its place in the bar through a change of tempo', () => {
  const marks = [];
  const renderer = createRenderer(bank, arrangement(), ({ frame, bar }) => marks.push([frame / SAMPLE_RATE, bar.measureIndex, bar.tempo]));
  take(renderer, 0.5 * SAMPLE_RATE);
  renderer.change(arrangement({ tempo: 60 }));
  take(renderer, 4 * SAMPLE_RATE);
  expect(marks).toEqual([[0, 0, 120], [0.5, 0, 60], [3.5, 1, 60]]);
});

test('puts every barline on the frame nearest its true time', () => {
  const frames = [];
  take(createRenderer(bank, arrangement({ tempo: 293, repeats: 4 }), ({ frame }) => frames.push(frame)));
  expect(frames).toEqual(Array.from({ length: 13 }, (_, bar) => Math.round((bar * 4 * 60 * SAMPLE_RATE) / 293)));
});

test('hands a held chord to a new sound on the next beat', () => {
  const renderer = createRenderer(bank, arrangement({ startMeasure: 2 }, alone('chords', 'drawbar-organ')));
  take(renderer, 2.2 * SAMPLE_RATE);
  const snapshot = renderer.snapshot();
  const organ = channelOf(take(renderer, SAMPLE_RATE), 0);
  renderer.restore(snapshot);
  renderer.change(arrangement({ startMeasure: 2 }, alone('chords', 'grand-piano')));
  const piano = channelOf(take(renderer, SAMPLE_RATE), 0);
  expect(levelDb(between(piano, 0.2, 0.29))).toBeLessThan(levelDb(between(organ, 0.2, 0.29)) - 20);
  expect(levelDb(between(piano, 0.3, 0.5))).toBeGreaterThan(levelDb(between(organ, 0.3, 0.5)) - 10);
});

test('moves a held note to a new key on the next beat', () => {
  const band = alone('bass', 'organ-bass');
  const renderer = createRenderer(bank, arrangement({ startMeasure: 2 }, band));
  take(renderer, 2.2 * SAMPLE_RATE);
  renderer.change(arrangement({ startMeasure: 2, transposition: 2 }, band));
  const note = between(channelOf(take(renderer, SAMPLE_RATE), 0), 0.4, 1);
  expect(Math.abs(centsFromKey(note, 38))).toBeLessThan(10);
});
