import { PARTS, SOUNDS } from '@/lib/band/sounds';
import { styleOf } from '@/lib/band/styles';
import { firstBar, plainPlan } from '@/lib/music/passes';
import { channelOf, loudnessLufs } from '@test/support/audio-measures';
import { chartOf, setupOf } from '@test/support/performance';
import { bank, withPart } from '@test/support/play-notes';

import { hertzOf, powerSpectrum } from '../../../scripts/bake/signal';
import { measureRoomGain } from '../../../scripts/room-gain';
import { createRenderer } from './renderer';
import ROOM_GAINS from './room-gains.json';
import { trimsFor } from './trims';

const style = styleOf('medium-swing');
const BAND = setupOf(style, { layer: { soundId: 'vibraphone' } });
const CHART = chartOf('Dm7 | G7 | C6 | A7', '4/4', { tempo: 200 });
const OTHER_SOUNDS = { chords: 'tine-piano', layer: 'strings', bass: 'tuba', drums: 'brush-kit' };

/** The band with the parts that are not wanted at volume 0. */
function heard(parts, setup = BAND, chart = CHART) {
  const muted = PARTS.reduce((band, part) => (parts.includes(part) ? band : withPart(band, part, { volume: 0 })), setup);
  const pcm = new Int16Array(2 * 44_100 * 4);
  createRenderer(bank, { plan: plainPlan(chart), style, setup: muted }).render(pcm);
  return pcm;
}

describe.each(PARTS)('levelling the %s', (part) => {
  test('leaves the other parts as they were when its sound and playing change', () => {
    const others = PARTS.filter((other) => other !== part);
    const changed = withPart(BAND, part, { soundId: OTHER_SOUNDS[part], density: 'busy', register: 'high' });
    expect(Buffer.from(heard(others, changed).buffer).equals(Buffer.from(heard(others).buffer))).toBe(true);
  });

  test('undoes neither its volume nor how busy it is', () => {
    const [soft, sparse, usual, busy] = [{ volume: 40 }, { density: 'sparse' }, {}, { density: 'busy' }].map((patch) => (
      loudnessLufs(heard([part], withPart(BAND, part, patch)))
    ));
    expect(usual - soft).toBeCloseTo(12, 0);
    expect(busy).toBeGreaterThan(sparse);
  });
});

/** The mean key of all that sounds. Each key counts by its amplitude, so that no one loud note decides it. */
function meanPitch(pcm) {
  const size = 2 ** 18;
  const powers = powerSpectrum(channelOf(pcm, 0), size);
  const keys = Array.from({ length: 61 }, (_, step) => 36 + step);
  const binOf = (key) => Math.round((hertzOf(key) * size) / 44_100);
  const amplitudes = keys.map((key) => Math.sqrt(powers.subarray(binOf(key - 0.5), binOf(key + 0.5)).reduce((sum, power) => sum + power)));
  return keys.reduce((sum, key, step) => sum + key * amplitudes[step], 0) / amplitudes.reduce((sum, amplitude) => sum + amplitude);
}

test.each(['chords', 'layer'])('each register of the %s is heard at least a semitone above the one before', (part) => {
  const [low, middle, high] = ['low', 'middle', 'high'].map((register) => (
    meanPitch(heard([part], withPart(BAND, part, { register })))
  ));
  expect(middle - low).toBeGreaterThan(1);
  expect(high - middle).toBeGreaterThan(1);
});

test('an organ’s tied notes count for as long as they are held', () => {
  const chart = chartOf('Cmaj7 | Am7 | Fmaj7 | Am7 | Cmaj7 | Am7 | Fmaj7 | Am7 | Cmaj7 | Am7 | Fmaj7 | Am7', '4/4', { tempo: 40 });
  const setup = setupOf(style, { chords: { soundId: 'accordion' } });
  const [short, long] = [2, 12].map((bars) => {
    const plan = plainPlan({ ...chart, measures: chart.measures.slice(0, bars) });
    return trimsFor(bank, { plan, style, setup }, firstBar(plan)).chords;
  });
  expect(Math.abs(20 * Math.log10(long / short))).toBeLessThan(0.7);
});

test('room-gains.json is up to date (npx tsx scripts/measure-room.ts)', () => {
  SOUNDS.filter(({ parts }) => parts.includes('layer')).forEach(({ id, parts, range: [lowest, highest] }, index) => {
    for (const part of parts) expect(ROOM_GAINS[`${part} ${id}`]).toHaveLength(highest - lowest + 1);
    const part = parts[index % 2];
    const measured = measureRoomGain(bank, part, id, lowest + index);
    expect(Math.abs(ROOM_GAINS[`${part} ${id}`][index] - measured)).toBeLessThanOrEqual(1);
  });
});

describe('while the band plays', () => {
  const ballad = styleOf('pop-ballad');
  const planned = (plan) => ({ plan: plainPlan(CHART, plan), style: ballad, setup: setupOf(ballad) });
  const decibels = (trims) => PARTS.map((part) => 20 * Math.log10(trims[part]));
  const largestGap = (a, b) => Math.max(...a.map((level, part) => Math.abs(level - b[part])));
  const goalOf = (wanted) => decibels(trimsFor(bank, wanted, firstBar(wanted.plan)));

  /** The gains before a change in the first bar, straight after it, and in each later bar. */
  function gainsThrough(opening, changed, bars) {
    const renderer = createRenderer(bank, opening);
    const gainsAfter = (seconds) => {
      renderer.render(new Int16Array(2 * Math.round(44_100 * seconds)));
      return decibels(renderer.snapshot().mixer.trims);
    };
    const before = gainsAfter(0.5);
    renderer.change(changed);
    return [before, gainsAfter(0), ...Array.from({ length: bars }, () => gainsAfter(240 / changed.plan.tempo))];
  }

  test.each([
    ['number of repeats', { repeats: 5 }],
    ['tempo', { tempo: 300, repeats: 12 }],
    ['loop', { repeats: 10, loop: { start: 0, end: 1 } }],
  ])('a new %s moves a part by half a decibel a bar, to the level that an export has', (_, plan) => {
    const gains = gainsThrough(planned({}), planned(plan), 19);
    expect(largestGap(gains[0], goalOf(planned(plan)))).toBeGreaterThan(1);
    expect(largestGap(gains[0], gains[1])).toBeCloseTo(0);
    gains.slice(1).forEach((now, bar) => expect(largestGap(now, gains[bar])).toBeLessThan(0.501));
    expect(gains.at(-1)).toEqual(goalOf(planned(plan)));
  });

  test('a new sound has its own gain at once', () => {
    const organ = { ...planned({}), setup: setupOf(ballad, { chords: { soundId: 'drawbar-organ' } }) };
    expect(gainsThrough(planned({}), organ, 0)[1]).toEqual(goalOf(organ));
  });

  test('a dragged tempo is not rehearsed until it has come to rest', () => {
    const renderer = createRenderer(bank, planned({ repeats: 9 }));
    const levellingAfter = (seconds) => (renderer.render(new Int16Array(2 * 44_100 * seconds)), renderer.snapshot().place.levelling);
    const opening = levellingAfter(0.5);
    for (let tempo = 200; tempo > 160; tempo--) {
      renderer.change(planned({ repeats: 9, tempo }));
      expect(levellingAfter(0.1)).toBe(opening);
    }
    expect(levellingAfter(4)).not.toBe(opening);
  });

  test('a step of 5 BPM or a semitone moves no part by a decibel', () => {
    const tempos = Array.from({ length: 53 }, (_, step) => goalOf(planned({ tempo: 40 + 5 * step })));
    const keys = Array.from({ length: 12 }, (_, transposition) => goalOf(planned({ transposition })));
    for (const steps of [tempos, keys]) {
      steps.slice(1).forEach((now, step) => expect(largestGap(now, steps[step])).toBeLessThan(1));
    }
  });
});

test('a song with no chords leaves the drums at their level', () => {
  const silent = { ...CHART, measures: CHART.measures.map(() => ({ chords: [{ beat: 1, root: null, quality: '', bass: null, noChord: true }] })) };
  expect(heard(['chords', 'layer', 'bass'], BAND, silent).some(Boolean)).toBe(false);
  expect(Math.abs(loudnessLufs(heard(PARTS, BAND, silent)) - loudnessLufs(heard(['drums'])))).toBeLessThan(2);
});
