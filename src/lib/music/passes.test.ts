import { randomChart } from '@test/support/random-chart';
import { writtenChart } from '@test/support/written-chart';

import { pulsesInBar } from './meter';
import { carryOver, firstBar, nextBar, plainPlan, playedBars } from './passes';
import { spellPitch } from './pitch';
import { seededRandom } from './random';

const EIGHT = writtenChart('[A] C | A7 | Dm7 | G7 | [B] Em7 | A7 | Dm7 G7 | C');
const NO_CHORD = { chords: [{ beat: 1, root: null, quality: '', bass: null, noChord: true }] };

const barsOf = (chart, overrides?) => [...playedBars(plainPlan(chart, overrides))];
const measuresOf = (bars) => bars.filter(({ kind }) => kind === 'form').map(({ measureIndex }) => measureIndex + 1).join(' ');
const passStarts = (overrides) => barsOf(EIGHT, overrides).filter(({ barInPass }) => barInPass === 0);
const nameOf = ({ harmony }) => (harmony ? spellPitch(harmony.root, 'flats') + harmony.quality : 'N.C.');

/** The bars that follow the bar with this serial, once the plan has changed. */
function afterChange(chart, overrides, serial, change) {
  const plan = plainPlan(chart, overrides);
  const changed = { ...plan, ...change };
  const bars = [];
  let bar = carryOver([...playedBars(plan)].find((played) => played.serial === serial), plan, changed);
  while ((bar = nextBar(changed, bar))) bars.push(bar);
  return bars;
}

describe('passes', () => {
  test('count in, go through the form and end', () => {
    const bars = barsOf(writtenChart('Dm7 G7 | C'), { repeats: 2, countIn: true });
    expect(bars.map(({ kind, serial, pass }) => `${kind} ${serial} ${pass}`)).toEqual([
      'count-in -1 0', 'form 0 0', 'form 1 0', 'form 2 1', 'form 3 1', 'ending 4 1',
    ]);
    expect(bars[1].chords.map((chord) => [nameOf(chord), chord.startPulse, chord.pulses])).toEqual([['D-7', 0, 2], ['G7', 2, 2]]);
  });

  test('end on the tonic of the bar marked END, and not on the turnaround after it', () => {
    const bars = barsOf(writtenChart('Dm7 G7 | C6 Ebdim7 | Dm7 | G7', {}, { 2: { end: true } }));
    expect(bars.map(({ chords }) => chords.map(nameOf).join(' '))).toEqual(['D-7 G7', 'C6 Ebo7', 'C6']);
  });

  test('count two bars at a fast tempo', () => {
    expect(barsOf(EIGHT, { countIn: true, tempo: 240 }).slice(0, 3).map(({ kind }) => kind)).toEqual(['count-in', 'count-in', 'form']);
  });

  test('count loop passes while a loop is set, and stop without an ending', () => {
    const bars = barsOf(EIGHT, { loop: { start: 4, end: 7 }, repeats: 2 });
    expect(measuresOf(bars)).toBe('5 6 7 8 5 6 7 8');
    expect(bars).toHaveLength(8);
    expect(measuresOf(barsOf(EIGHT, { loop: { start: 2, end: 2 }, repeats: 3 }))).toBe('3 3 3');
  });

  test('start from any measure, in the last pass if only that one has it', () => {
    expect(measuresOf(barsOf(EIGHT, { startMeasure: 6, repeats: 2, countIn: true }))).toBe('7 8 1 2 3 4 5 6 7 8');
    const withCoda = writtenChart('C | F | G7 | Db7 | C', {}, { 2: { toCoda: true }, 4: { coda: true } });
    expect(measuresOf(barsOf(withCoda, { repeats: 2 }))).toBe('1 2 3 1 2 4 5');
    expect(measuresOf(barsOf(withCoda, { repeats: 2, startMeasure: 3 }))).toBe('4 5');
  });

  test('tell the band of sections, the bridge and breaks', () => {
    expect(barsOf(EIGHT).slice(3, 5)).toMatchObject([
      { sectionInPass: 0, barInSection: 3, barsLeftInSection: 0, isBridge: false },
      { sectionInPass: 1, barInSection: 0, barsLeftInSection: 3, isBridge: true },
    ]);
    expect(firstBar(plainPlan(EIGHT, { loop: { start: 5, end: 6 } })).isBridge).toBe(true);
    const abac = barsOf(writtenChart('[A] C | [B] F | [A] C | [C] G7'));
    expect(abac.slice(0, 4).map(({ isBridge }) => isBridge)).toEqual([false, true, false, true]);
    const withBreak = writtenChart('C | C | C | F', {}, { 2: { texts: ['Break'] }, 3: NO_CHORD });
    expect(barsOf(withBreak).map(({ isBreak }) => isBreak)).toEqual([false, true, true, false, false]);
  });

  test('fill every bar of any chart with chords, and come to an end', () => {
    for (let seed = 0; seed < 100; seed++) {
      const bars = barsOf(randomChart(seededRandom(seed)), { repeats: 2, keyChange: 'random', seed });
      const unfilled = bars.filter(({ chords, meter }) => (
        chords.some(({ pulses }) => pulses <= 0) || Math.abs(chords.reduce((sum, { pulses }) => sum + pulses, 0) - pulsesInBar(meter)) > 1e-9
      ));
      expect(unfilled).toEqual([]);
      expect(bars.at(-1).kind).toBe('ending');
    }
  });
});

describe('automatic steps', () => {
  const tempos = (overrides) => passStarts({ tempo: 100, ...overrides }).map(({ tempo }) => tempo);
  const keys = (overrides) => passStarts(overrides).map(({ key }) => key.root);

  test('raise the tempo up to the ceiling, which never slows it', () => {
    expect(tempos({ repeats: 4, tempoStep: 5, tempoMax: 110 })).toEqual([100, 105, 110, 110]);
    expect(tempos({ repeats: 5, tempoStep: 20, tempoEvery: 2, tempoMax: 130 })).toEqual([100, 100, 120, 120, 130]);
    expect(tempos({ repeats: 2, tempoStep: 5, tempoMax: 80 })).toEqual([100, 100]);
  });

  test('change the key and the chords with it', () => {
    expect(keys({ repeats: 4, keyChange: 'fourth-up' })).toEqual(['C', 'F', 'Bb', 'Eb']);
    expect(keys({ repeats: 4, keyChange: 'half-down', keyEvery: 2 })).toEqual(['C', 'C', 'B', 'B']);
    expect(passStarts({ repeats: 2, keyChange: 'half-up', transposition: 2 }).map(({ chords }) => nameOf(chords[0]))).toEqual(['D', 'Eb']);
  });

  test('visit all other keys at random before any comes again', () => {
    const orders = [1, 2, 3].map((seed) => keys({ repeats: 30, keyChange: 'random', transposition: -3, seed }));
    for (const order of orders) {
      for (let start = 0; start + 12 <= order.length; start++) expect(new Set(order.slice(start, start + 12)).size).toBe(12);
    }
    expect(new Set(orders.map(String)).size).toBe(3);
  });
});

test.each([
  ['a turnaround goes home', 'C6 | C6 A7 | Dm7 G7', {}, {}, 'C6'],
  ['a blues ends on its seventh', 'F7 | Bb7 | F7 | Gm7 C7', { keyRoot: 'F' }, {}, 'F7'],
  ['a minor tune ends in minor', 'Cm7 | C7 | Fm7 | Dm7b5 G7', { keyMode: 'minor' }, {}, 'C-7'],
  ['a last tonic is held as written', 'C6 | C6 | G7 | Cmaj7#11', {}, {}, 'C^7#11'],
  ['a tonic seventh that leads on is resolved', 'F | C6 | C6 | C7', {}, {}, 'C6'],
  ['a cadence in another key is held', 'Fm7 | Bbm7 Eb7 | Abmaj7', { keyRoot: 'F', keyMode: 'minor' }, {}, 'Ab^7'],
  ['END is held', 'C | G7 | C', {}, { 2: { end: true } }, 'G7'],
  ['Fine is held', 'C | F | G7', {}, { 2: { fine: true }, 3: { jump: { from: 'D.C.', to: 'fine' } } }, 'F'],
  ['a coda is held', 'C | G7 | Db7', {}, { 1: { toCoda: true }, 3: { coda: true } }, 'Db7'],
  ['a coda that turns around goes home', 'C | F | Dm7 G7', {}, { 1: { toCoda: true }, 3: { coda: true } }, 'C'],
  ['no chords end on none', 'C', {}, { 1: NO_CHORD }, 'N.C.'],
])('the ending: %s', (_name, bars, fields, signs, chord) => {
  expect(barsOf(writtenChart(bars, fields, signs)).at(-1).chords.map(nameOf)).toEqual([chord]);
});

describe('a plan changed while playing', () => {
  test('goes to a new loop at the barline, or stays in it, and counts its passes afresh', () => {
    const loop = { start: 4, end: 6 };
    expect(measuresOf(afterChange(EIGHT, { repeats: 2 }, 9, { loop }))).toBe('5 6 7 5 6 7');
    expect(measuresOf(afterChange(EIGHT, { repeats: 2 }, 5, { loop }))).toBe('7 5 6 7');
    expect(measuresOf(afterChange(EIGHT, { loop }, 1, { loop: null }))).toBe('7 8');
  });

  test('finishes the pass when the repeats drop below it', () => {
    const bars = afterChange(EIGHT, { repeats: 5 }, 21, { repeats: 1 });
    expect(measuresOf(bars)).toBe('7 8');
    expect(bars.at(-1)).toMatchObject({ kind: 'ending', pass: 2, passCount: 3 });
  });

  test('steps on from a chosen tempo, and keeps a stepped one otherwise', () => {
    const steps = { tempo: 100, tempoStep: 10, repeats: 3 };
    const tempos = (change) => [...new Set(afterChange(EIGHT, steps, 9, change).map(({ tempo }) => tempo))];
    expect(tempos({ tempo: 80 })).toEqual([80, 90]);
    expect(tempos({ tempoRevision: 1 })).toEqual([100, 110]);
    expect(tempos({ tempoStep: 1 })).toEqual([110, 111]);
  });

  test('goes on when the playing measure is deleted', () => {
    expect(measuresOf(afterChange(EIGHT, { repeats: 2 }, 6, { chart: writtenChart('F | C') }))).toBe('1 2');
  });
});
