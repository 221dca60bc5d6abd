import { bassOnChanges, harmonyFaults, mudFaults, noteFaults, repeatsInNextChorus, share, voiceMovements } from '@test/support/musicianship';
import { BLUES, chartOf, mean, perform, POP_SONG, setupOf, STANDARD } from '@test/support/performance';
import { beatsInBar, METERS } from '@/lib/music/meter';
import { mod12 } from '@/lib/music/pitch';
import { DRUMS } from './drum-keys';
import { STYLES, styleOf } from './styles';

const CHARTS = [STANDARD, POP_SONG, BLUES];
const slot = (beat, root, quality = '', bass = null) => ({ beat, root, quality, bass, noChord: root === null });
const onKey = (notes, ...drums) => notes.filter(({ part, key }) => part === 'drums' && drums.some((drum) => DRUMS[drum][0] === key));

/** Every meter in turn, each with a change between beats, a slash chord and a bar of N.C. */
const OBSTACLE_COURSE = {
  ...STANDARD,
  measures: METERS.flatMap((meter) => [
    { timeSigChange: meter, chords: [slot(1, 'D', '-7'), slot(beatsInBar(meter) - 0.5, 'G', '7b9')] },
    { chords: [slot(1, 'C', '', 'E')] },
    { chords: [slot(1, 'F', '^7'), slot(2, 'Ab', '13')] },
    { chords: [slot(1, 'E', '-7'), slot(Math.ceil(beatsInBar(meter) / 2) + 1, 'A', '7')] },
    { chords: [slot(1, null)] },
  ]),
};

describe.each(STYLES.map((style) => [style.name, style]))('%s', (_, style) => {
  const performances = CHARTS.map((chart) => perform(chart, style, { repeats: 4 }));

  test('states roots and slash basses, and voices every chord truly and clearly', () => {
    for (const performance of performances) {
      expect(bassOnChanges(performance).filter(({ isStated }) => !isStated)).toEqual([]);
      expect([...harmonyFaults(performance, 'chords'), ...mudFaults(performance, 'chords')]).toEqual([]);
    }
  });

  test.each([40, 300])('plays every meter, half-beat changes and N.C. at %i BPM', (tempo) => {
    const setup = setupOf(style, { layer: { soundId: style.defaultSounds.layer ?? 'vibraphone' } });
    const performance = perform(OBSTACLE_COURSE, style, { tempo }, setup);
    expect([...noteFaults(performance, setup), ...harmonyFaults(performance, 'chords')]).toEqual([]);
    expect(bassOnChanges(performance).filter(({ isStated }) => !isStated)).toEqual([]);
    for (const { bar, notes } of performance.bars) {
      const parts = new Set(notes.map(({ part }) => part));
      expect(bar.chords[0].harmony ? parts.has('drums') : [...parts].join() === 'drums').toBe(true);
    }
  });

  test('keyboard voices move 1.5 semitones or less on average', () => {
    const setup = setupOf(style, { chords: { soundId: 'grand-piano', density: 'busy' } });
    expect(mean(CHARTS.flatMap((chart) => voiceMovements(perform(chart, style, { repeats: 2 }, setup))))).toBeLessThanOrEqual(1.5);
  });

  test('fills lead into sections, the choruses build, and the ending rings', () => {
    const { bars } = performances[0];
    const drumsOf = ({ notes }) => notes.filter(({ part }) => part === 'drums');
    const lastBeats = (bar) => drumsOf(bar).filter(({ startPulse }) => startPulse > 1.9)
      .map(({ key, startPulse }) => `${key}@${Math.round(startPulse * 4)}`).sort().join();
    const sectionEnds = bars.filter(({ bar }) => bar.kind === 'form' && bar.barsLeftInSection === 0);
    expect(share(sectionEnds.map((end) => lastBeats(end) !== lastBeats(bars[end.bar.serial - 2])))).toBeGreaterThan(0.85);

    const loudness = (pass) => mean(performances[0].notes.bass.filter(({ bar }) => bar.pass === pass).map(({ velocity }) => velocity));
    expect(loudness(3)).toBeGreaterThan(loudness(0) * 1.08);

    const ending = bars.at(-1);
    expect(drumsOf(ending).length).toBeGreaterThan(0);
    for (const { part, end } of ending.notes) if (part !== 'drums') expect(((end - ending.start) * 60) / style.tempo).toBeGreaterThan(2.9);
    expect(ending.notes.filter(({ part }) => part === 'bass').map(({ key }) => mod12(key))).toEqual([0]);
  });

  test('timing is loose, but within 20 ms of the grid to the end', () => {
    const { notes } = perform(chartOf('C6 | F7 | Dm7 G7 | C6', '12/8'), style, { tempo: 60, repeats: 8 });
    const errors = Object.values(notes).flat().map(({ start }) => Math.abs(start - Math.round(start * 12) / 12));
    expect(Math.max(...errors)).toBeLessThan(0.02);
    expect(mean(errors)).toBeGreaterThan(0.001);
  });
});

test.each(STYLES.filter(({ groove }) => groove.isImprovised).map(({ id }) => id))('%s seldom repeats itself', (id) => {
  const style = styleOf(id);
  const performances = CHARTS.map((chart) => perform(chart, style, { repeats: 6 }));
  const repeated = (part) => share(performances.flatMap((performance) => repeatsInNextChorus(performance, part)));
  expect(repeated('chords')).toBeLessThanOrEqual(0.2);
  expect(repeated('bass')).toBeLessThanOrEqual(0.1);
});

test.each(['rock', 'bossa-nova', 'funk', 'reggae', 'shuffle'])('%s stays steady, with small variations', (id) => {
  const repeated = share(repeatsInNextChorus(perform(STANDARD, styleOf(id), { repeats: 4 }), 'bass'));
  expect(repeated).toBeGreaterThan(0.5);
  expect(repeated).toBeLessThan(1);
});

test.each([
  ['over the form', { repeats: 3 }],
  ['round a loop', { repeats: 12, loop: { start: 1, end: 3 } }],
  ['into new keys', { repeats: 24, loop: { start: 2, end: 2 }, keyChange: 'random', keyEvery: 1 }],
])('a walking line steps and approaches the next chord %s', (_, plan) => {
  const line = perform(STANDARD, styleOf('medium-swing'), plan).notes.bass.filter(({ velocity, bar }) => velocity > 70 && bar.kind === 'form');
  const moves = line.slice(1).map((note, before) => ({ note, step: note.key - line[before].key }));
  const arrivals = moves.filter(({ note }) => note.startPulse < 0.1).map(({ step }) => Math.abs(step));
  expect(share(arrivals.map((step) => [1, 2, 5, 7].includes(step)))).toBeGreaterThan(0.95);
  expect(share(moves.map(({ step }) => step !== 0 && Math.abs(step) <= 4))).toBeGreaterThan(0.65);
});

test.each([50, 130])('a walking line at %i BPM moves on through the bar and takes another way next chorus', (tempo) => {
  const performance = perform(STANDARD, styleOf('medium-swing'), { tempo, repeats: 8 });
  const lines = performance.bars.map(({ notes }) => notes.filter(({ part, velocity }) => part === 'bass' && velocity > 72).map(({ key }) => key));
  expect(share(lines.map(([one, two, three, four]) => one === three || two === four))).toBeLessThan(0.2);
  expect(share(repeatsInNextChorus(performance, 'bass'))).toBeLessThanOrEqual(0.1);
});

test.each([[116, 2.6], [141, 2.55], [182, 2.2], [218, 1.85], [257, 1.45], [289, 1.3]])('the ride at %i BPM swings %d to 1', (tempo, ratio) => {
  const ride = onKey(perform(STANDARD, styleOf('medium-swing'), { tempo }).notes.drums, 'ride');
  const offbeat = mean(ride.map(({ startPulse }) => startPulse % 1).filter((share) => share > 0.4 && share < 0.9));
  expect(offbeat / (1 - offbeat)).toBeCloseTo(ratio, 1);
});

test.each([
  ['son-montuno-2-3', 'claves', [2, 3]], ['son-montuno-3-2', 'claves', [3, 2]], ['bossa-nova', 'sideStick', [3, 2]],
])('%s keeps its two-bar phase round a form of odd length', (id, drum, sides) => {
  const bars = perform(chartOf('C | F | G | C | G'), styleOf(id), { repeats: 4 }).bars.slice(0, -1);
  expect(bars.map(({ notes }) => onKey(notes, drum).length)).toEqual(bars.map((_, index) => sides[index % 2]));
});

test('the drums rest for a break, and the count-in clicks every beat alone', () => {
  const measures = BLUES.measures.map((measure, index) => (index === 1 ? { ...measure, texts: ['Break'] } : measure));
  const { bars } = perform({ ...BLUES, measures }, styleOf('shuffle'), { countIn: true });
  expect(bars[0].notes.map(({ key, startPulse }) => [key, startPulse])).toEqual([[31, 0], [31, 1], [31, 2], [31, 3]]);
  expect(new Set(bars[2].notes.map(({ part }) => part))).toEqual(new Set(['bass', 'chords']));
});
