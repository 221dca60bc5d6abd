import { chartOf as linkChartOf } from '@test/support/links';

import { QUALITIES } from '../chord-table';
import { EXERCISES } from '../exercises/exercises';
import { measuresOf } from '../exercises/shorthand';
import { KEY_ROOTS } from '../key';
import { mod12, NOTE_NAMES, pitchClassOf } from '../pitch';
import type { NoteName } from '../pitch';
import type { Chord } from '../song';
import { transposeChart } from '../transpose';
import { chordSpansOf } from './chart-scales';
import { suggestScale } from './scale-rules';
import { scaleNotes } from './scales';

function chartOf(key: string, bars: string) {
  const keyMode = key.endsWith('m') ? 'minor' as const : 'major' as const;
  return { ...EXERCISES[0], keyRoot: key.replace('m', '') as NoteName, keyMode, measures: measuresOf(bars, '4/4') };
}

test.each([
  ['C', 'Dm7 | G7 | Cmaj7', 'dorian, mixolydian, ionian'],
  ['C', 'Cmaj7 | Em7 | Fmaj7 | Bø7 | Am7', 'ionian, phrygian, lydian, locrian, aeolian'],
  ['C', 'Em7 | A7 | Dm7 | A9 | Dm7', 'dorian, mixolydian ♭6, dorian, mixolydian ♭6, dorian'],
  ['Bb', 'Bb6 G7 | Cm7 F7 | Dø7 G7 | Cm7 D7 | Gm7', 'ionian, mixolydian ♭6, dorian, mixolydian, locrian, phrygian dominant, dorian, phrygian dominant, aeolian'],
  ['C', 'C | A | Dm | B7 | Em7', 'ionian, mixolydian ♭6, dorian, phrygian dominant, aeolian'],
  ['Bb', 'Eø7 | A7b9 | Cm7 | Bbm7 Eb7 | Fmaj7', 'locrian, phrygian dominant, dorian, dorian, mixolydian, ionian'],
  ['Ab', 'G7 | Cmaj7 | Cm7 | Fm7 | Bb7 | Ebmaj7 | Abmaj7 | Am7', 'mixolydian, ionian, aeolian, dorian, mixolydian, ionian, lydian, dorian'],
  ['C', 'C | Am7 | D7 | Gmaj7 | Dm7 G7', 'ionian, dorian, mixolydian, ionian, dorian, mixolydian'],
  ['Db', 'Db6 | Dm7 G7 | Em7', 'ionian, dorian, mixolydian, dorian'],
  ['Cm', 'Cm7 | Fm7 | Cm7 | Ab7 | Dø7 G7 | Cm7', 'dorian, dorian, dorian, lydian dominant, locrian, phrygian dominant, dorian'],
  ['Am', 'Am7 | Em7 | Am7 | Dm7', 'aeolian, phrygian, aeolian, dorian'],
  ['C', 'Dm7 | Db7 | Cmaj7 | Bb7 | C', 'dorian, lydian dominant, ionian, lydian dominant, ionian'],
  ['C', 'Fm7 | Bb7 | Ebmaj7 | Abmaj7', 'dorian, mixolydian, ionian, lydian'],
  ['C', 'G7alt | G7b9 | C | G7#5 | C | C#o7', 'altered, half-whole diminished, ionian, whole tone, ionian, whole-half diminished'],
  ['C', 'C | E | Am | D | G', 'ionian, phrygian dominant, aeolian, mixolydian, mixolydian'],
  ['C', 'G7/B | G7/D | C/E', 'mixolydian, mixolydian, ionian'],
  ['E', 'E | D | A | E | A | Bm', 'mixolydian, lydian, ionian, mixolydian, ionian, dorian'],
  ['G', 'G | F | C | G | C | D | G', 'mixolydian, lydian, ionian, ionian, lydian, mixolydian, ionian'],
  ['Am', 'Am | C | D | G', 'dorian, lydian, mixolydian, ionian'],
  ['Em', 'Em | C | G | D', 'aeolian, lydian, ionian, mixolydian'],
  ['F', 'F7 | Bb7 | F7 | C7 | Bb7', 'mixolydian, mixolydian, mixolydian, mixolydian, mixolydian'],
  ['Am', 'Bø7 | E7b9 | Am7 | Dm7 | Fmaj7', 'locrian, phrygian dominant, aeolian, dorian, lydian'],
  ['Am', 'Am6 | AmM7 | F7 | E7 | F | G', 'melodic minor, melodic minor, lydian dominant, phrygian dominant, lydian, mixolydian'],
  ['Dm', 'Dm7 | Ebm7 | Dm11', 'dorian, dorian, dorian'],
  ['C', 'C | Fm6 | E7#9 | Am', 'ionian, melodic minor, Spanish phrygian, aeolian'],
  ['Am', 'Bø9 | E7b9sus | E7#5 | Am', 'locrian ♮2, phrygian, altered, aeolian'],
])('in %s, %s takes %s', (key, bars, scales) => {
  expect(chordSpansOf(chartOf(key, bars)).map(({ scale }) => scale).join(', ')).toBe(scales);
});

test('a first ending leads back to the top, and not on to the second', () => {
  const spans = chordSpansOf(linkChartOf('{D-7 |G7 |N1C^7 |A7 }N2C6 Z'));
  expect(spans.map(({ chord, scale }) => `${chord.root} ${scale}`)).toEqual(['D dorian', 'G mixolydian', 'C ionian', 'A mixolydian ♭6', 'C ionian']);
});

test('a chart with too many repeats to play still has its scales', () => {
  expect(chordSpansOf(linkChartOf('{D-7 |G7<2501x> }')).map(({ scale }) => scale)).toEqual(['dorian', 'mixolydian']);
});

test('an exercise in dorian modes gets dorian throughout', () => {
  const spans = EXERCISES.filter(({ title }) => title === 'Shifting Dorian Modes').flatMap(chordSpansOf);
  expect(new Set(spans.map(({ scale }) => scale))).toEqual(new Set(['dorian']));
});

test('a chord that lasts is listed once, with the measures that it covers', () => {
  const spans = chordSpansOf(chartOf('C', 'C | % | C G7 | G7'));
  expect(spans.map((span) => [span.chord.root, span.measureIndex, span.lastMeasureIndex])).toEqual([['C', 0, 2], ['G', 2, 3]]);
});

test('a suggested scale holds its chord, whatever the key and the neighbours', () => {
  const chord = (root: NoteName, quality: string): Chord => ({ root, quality, bass: null });
  const nexts = [null, chord('F', '-7'), chord('F', '^7'), chord('F', '7'), chord('B', '7')];
  const misses: string[] = [];
  for (const { id, intervals } of QUALITIES) {
    for (const mode of ['major', 'minor'] as const) {
      for (const root of KEY_ROOTS[mode]) {
        for (const next of nexts) {
          const scale = suggestScale(chord('C', id), { key: { root, mode }, tuneMode: next ? 'plain' : 'modal', previous: next && chord('G', '7'), next });
          const pitches = scaleNotes('C', scale).map(pitchClassOf);
          if (!intervals.every((interval) => pitches.includes(mod12(interval)))) misses.push(`C${id} in ${root} ${mode}`);
        }
      }
    }
  }
  expect(misses).toEqual([]);
});

test('transposing a chart keeps its scales', () => {
  for (const exercise of EXERCISES) {
    const scalesAt = (semitones: number) => chordSpansOf(transposeChart(exercise, semitones)).map(({ scale }) => scale);
    expect(scalesAt(3)).toEqual(scalesAt(0));
  }
});

test('notes are spelled by their degree', () => {
  expect(scaleNotes('Eb', 'dorian').join(' ')).toBe('Eb F Gb Ab Bb C Db');
  expect(scaleNotes('F#', 'ionian').join(' ')).toBe('F# G# A# B C# D# E#');
  expect(scaleNotes('Db', 'altered').join(' ')).toBe('Db D Fb F G A Cb');
  for (const root of NOTE_NAMES) {
    const steps = scaleNotes(root, 'altered').map((note) => mod12(pitchClassOf(note) - pitchClassOf(root)));
    expect(steps).toEqual([0, 1, 3, 4, 6, 8, 10]);
  }
});
