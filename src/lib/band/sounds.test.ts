import { gripsFor } from '@/lib/music/fingering/grips';
import { share, voiceMovements } from '@test/support/musicianship';
import { mean, perform, POP_SONG, setupOf, STANDARD, strokesOf } from '@test/support/performance';

import { DENSITIES, REGISTERS } from './band-setup';
import { SOUNDS } from './sounds';
import { styleOf } from './styles';

const play = (styleId, changes, chart = STANDARD) => perform(chart, styleOf(styleId), {}, setupOf(styleOf(styleId), changes));
const soundsOf = (...techniques) => SOUNDS.filter(({ technique }) => techniques.includes(technique));
const keysOf = (notes) => notes.map(({ key }) => key);
const inForm = (notes) => notes.filter(({ bar }) => bar.kind === 'form');

test.each(soundsOf('keys'))('$id plays two-handed voicings that move by small steps', ({ id }) => {
  const performance = play('medium-swing', { chords: { soundId: id } });
  const chords = strokesOf(inForm(performance.notes.chords)).map(keysOf);
  expect(share(chords.map((keys) => keys.length >= 4 && Math.max(...keys) - Math.min(...keys) >= 12))).toBeGreaterThan(0.9);
  expect(mean(voiceMovements(performance))).toBeLessThan(2);
});

test.each(soundsOf('guitar'))('$id strums grips of its own neck, one string after another', ({ id, fretboard }) => {
  const strokes = strokesOf(inForm(play('slow-rock', { chords: { soundId: id } }, POP_SONG).notes.chords));
  expect(strokes.some(({ length }) => length >= 4)).toBe(true);
  for (const stroke of strokes) {
    const chords = stroke[0].bar.chords.flatMap(({ harmony }) => [harmony, { ...harmony, bass: null }]);
    const grips = chords.flatMap((chord) => gripsFor(fretboard, chord));
    expect(grips.some(({ keys }) => stroke.every(({ key }) => keys.includes(key)))).toBe(true);
    expect(new Set(stroke.map(({ start }) => start)).size).toBe(stroke.length);
  }
});

test.each(soundsOf('keys', 'guitar', 'mallets', 'sustain'))('$id as the layer leaves room for a piano', ({ id, technique }) => {
  const { chords, layer } = play('medium-swing', { layer: { soundId: id } }).notes;
  expect(mean(keysOf(layer)) - mean(keysOf(chords))).toBeGreaterThan(4);
  if (technique === 'sustain') expect(mean(layer.map(({ pulses }) => pulses))).toBeGreaterThan(2);
  else expect(share(layer.map(({ start }) => chords.some((note) => Math.abs(note.start - start) < 0.1)))).toBeLessThan(0.25);
});

describe.each(SOUNDS.flatMap((sound) => sound.parts.map((part) => ({ ...sound, part }))))('$id as the $part', ({ id, part, parts, fretboard }) => {
  const notesWith = (control) => play('medium-swing', { [part]: { soundId: id, ...control } }).notes[part];

  test('strikes fewer notes when sparse and more when busy', () => {
    const [sparse, normal, busy] = DENSITIES.map((density) => notesWith({ density }).filter(({ isTied }) => !isTied).length);
    expect(sparse).toBeLessThan(normal);
    expect(busy).toBeGreaterThan(normal);
  });

  if (parts.includes('chords')) {
    test('follows its register', () => {
      const [low, middle, high] = REGISTERS.map((register) => mean(keysOf(notesWith({ register }))));
      expect(high - middle).toBeGreaterThan(0.5);
      // A ukulele's or banjo's usual grips are already about its lowest.
      expect(middle - low).toBeGreaterThan(fretboard === 'ukulele' || fretboard === 'banjo' ? 0 : 0.5);
    });
  }
});
