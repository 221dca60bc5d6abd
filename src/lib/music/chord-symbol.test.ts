import { randomChart } from '@test/support/random-chart';

import { chordText, measureText, qualityParts } from './chord-symbol';
import { QUALITIES } from './chord-table';
import { pitchClassOf } from './pitch';
import { seededRandom } from './random';
import { keyOf } from './song';
import { transposeChart } from './transpose';

const chord = (root, quality = '', bass = null) => ({ beat: 1, root, quality, bass, noChord: false });
const C_MAJOR = { root: 'C', mode: 'major' };

test.each([
  [chord('Bb', '-7b5', 'E'), 'B♭m7♭5/E'],
  [chord('F#', '^7#11'), 'F♯Δ7♯11'],
  [chord('B', 'h7'), 'Bø7'],
  [chord(null, '', 'Ab'), '/A♭'],
  [chord(null), '/'],
  [{ ...chord(null), noChord: true }, 'N.C.'],
  [{ ...chord('G', '7'), writtenQuality: 'blues (b9)' }, 'Gblues (♭9)'],
])('%j reads %s', (slot, text) => {
  expect(chordText(slot)).toBe(text);
});

test('a quality splits into parts that lose nothing', () => {
  expect(qualityParts(chord('C', '-7b5'))).toEqual({ minor: 'm', extension: '7', alterations: ['♭5'] });
  expect(qualityParts(chord('C', '7b9sus'))).toEqual({ minor: '', extension: '7', alterations: ['♭9', 'sus'] });
  expect(qualityParts({ ...chord('C', '^7'), writtenQuality: 'maj7' }).minor).toBe('');
  for (const { id } of QUALITIES) {
    const { minor, extension, alterations } = qualityParts(chord('C', id));
    expect(`C${minor}${extension}${alterations.join('')}`).toBe(chordText(chord('C', id)));
  }
});

describe('number notation', () => {
  const numbers = (key, ...chords) => measureText({ chords }, key);

  test('Dm7 G7 C in C is 2m7 57 1', () => {
    expect(numbers(C_MAJOR, chord('D', '-7'), chord('G', '7'), chord('C'))).toBe('2m7 57 1');
  });

  test('a minor key counts from its own tonic', () => {
    const chords = [chord('A', '-'), chord('C'), chord('F'), chord('G', '', 'B')];
    expect(numbers({ root: 'A', mode: 'minor' }, ...chords)).toBe('1m ♭3 ♭6 ♭7/2');
  });

  test('chromatic roots keep their direction, and misspelt ones take the plain degree', () => {
    expect(numbers(C_MAJOR, chord('C#', 'o7'), chord('Db', '7'), chord('Cb'), chord('Fb'))).toBe('♯1°7 ♭27 7 3');
    expect(numbers({ root: 'Db', mode: 'major' }, chord('F#'), chord('G'))).toBe('4 ♯4');
  });

  test('in a flat key, a natural is a lowered degree unless it leads upwards', () => {
    expect(numbers({ root: 'Eb', mode: 'minor' }, chord('B', '7'), chord('E', '7'), chord('Db', '7', 'B'))).toBe('♭67 ♭27 ♭77/♭6');
    expect(numbers({ root: 'Bb', mode: 'major' }, chord('B', 'o7'), chord('B', 'h7'), chord('G', '7', 'B'))).toBe('♯1°7 ♯1ø7 67/♯1');
  });
});

test('C and A minor, which have no signature, take sharps for the notes that lead upwards', () => {
  const moved = (keyRoot, keyMode, ...chords) => measureText(transposeChart({ keyRoot, keyMode, measures: [{ chords }] }, 2).measures[0]);
  expect(moved('Bb', 'major', chord('E', 'h7'), chord('Ab', '7'), chord('Gb', '7'))).toBe('F♯ø7 B♭7 A♭7');
  expect(moved('G', 'minor', chord('D', '7', 'F#'), chord('Ab', '7'))).toBe('E7/G♯ B♭7');
  expect(moved('Bb', 'major', chord('B', 'o7'), chord('B', '7'), chord('G', '7', 'B'), chord('Db', 'o7'))).toBe('C♯°7 D♭7 A7/C♯ E♭°7');
  expect(moved('G', 'minor', chord('Gb', '7'), chord('F#', 'o7'), chord('Eb', '-', 'Gb'))).toBe('A♭7 G♯°7 Fm/A♭');
});

test('transposing there and back keeps every pitch, sign and diatonic number', () => {
  const pitches = (chart) =>
    JSON.stringify(chart, (name, value) => (/^(root|bass|keyRoot)$/.test(name) && value ? pitchClassOf(value) : value));
  const diatonicNumbers = (chart) =>
    chart.measures.flatMap(({ chords }) => chords.map(({ root }) => chordText(chord(root), keyOf(chart)).replace(/[♭♯].*/, '')));
  for (let seed = 0; seed < Number(process.env.FUZZ_RUNS ?? 150); seed++) {
    const chart = randomChart(seededRandom(seed));
    const before = JSON.stringify(chart);
    const semitones = 1 + (seed % 11);
    const there = transposeChart(chart, semitones);
    const back = transposeChart(there, -semitones);
    expect(pitches(there)).not.toBe(pitches(chart));
    expect(pitches(back)).toBe(pitches(chart));
    expect(diatonicNumbers(there)).toEqual(diatonicNumbers(chart));
    expect(transposeChart(back, semitones)).toEqual(there);
    expect(JSON.stringify(chart)).toBe(before);
  }
});
