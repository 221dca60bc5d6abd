import { PARTS } from '@/lib/band/sounds';
import { styleOf } from '@/lib/band/styles';
import { firstBar, plainPlan } from '@/lib/music/passes';
import { brightnessHertz, channelOf, loudnessLufs } from '@test/support/audio-measures';
import { chartOf, setupOf } from '@test/support/performance';
import { bank, withPart } from '@test/support/play-notes';

import { createRenderer } from './renderer';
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

test.each(['chords', 'layer'])('the register of the %s is heard from low to high', (part) => {
  const [low, middle, high] = ['low', 'middle', 'high'].map((register) => (
    brightnessHertz(channelOf(heard([part], withPart(BAND, part, { register })), 0))
  ));
  expect([low < middle, middle < high]).toEqual([true, true]);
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

test('a song with no chords leaves the drums at their level', () => {
  const silent = { ...CHART, measures: CHART.measures.map(() => ({ chords: [{ beat: 1, root: null, quality: '', bass: null, noChord: true }] })) };
  expect(heard(['chords', 'layer', 'bass'], BAND, silent).some(Boolean)).toBe(false);
  expect(Math.abs(loudnessLufs(heard(PARTS, BAND, silent)) - loudnessLufs(heard(['drums'])))).toBeLessThan(2);
});
