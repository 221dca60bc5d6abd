import { qualityOf } from '../chord-table';
import type { Key, KeyMode } from '../key';
import { mod12, pitchClassOf } from '../pitch';
import type { Chord } from '../song';
import type { ScaleName } from './scales';

/** The mode that begins on each note of a key, by its semitones from the tonic. */
export const KEY_MODES: Record<KeyMode, Record<number, ScaleName | undefined>> = {
  major: { 0: 'ionian', 2: 'dorian', 4: 'phrygian', 5: 'lydian', 7: 'mixolydian', 9: 'aeolian', 11: 'locrian' },
  minor: { 0: 'aeolian', 2: 'locrian', 3: 'ionian', 5: 'dorian', 7: 'phrygian', 8: 'lydian', 10: 'mixolydian' },
};

/** Semitones from the tonic to the root. */
export const stepOf = (chord: Chord, key: Key): number => mod12(pitchClassOf(chord.root) - pitchClassOf(key.root));

/** Semitones from the tonic to each tone. */
export function stepsOf(chord: Chord, key: Key): number[] {
  return [0, ...qualityOf(chord.quality).intervals].map((interval) => mod12(stepOf(chord, key) + interval));
}

export function isInKey(chord: Chord, key: Key): boolean {
  return stepsOf(chord, key).every((step) => KEY_MODES[key.mode][step] !== undefined);
}

function isDominantOf(chord: Chord | undefined, key: Key): boolean {
  return chord !== undefined && stepOf(chord, key) === 7 && [11, 5].every((step) => stepsOf(chord, key).includes(step));
}

/**
 * The key in which each chord is heard. A dominant seventh that resolves to a major seventh or sixth chord from outside
 * the song's key sets up a key of its own, which lasts both ways for as long as the chords fit it.
 */
export function localKeysOf(chords: readonly Chord[], home: Key): Key[] {
  const keys = chords.map(() => home);
  chords.forEach((tonic, at) => {
    const key: Key = { root: tonic.root, mode: 'major' };
    const { family, intervals } = qualityOf(tonic.quality);
    const isNewTonic = family === 'major' && intervals.length > 2 && stepOf(tonic, home) !== 0 && !isInKey(tonic, home);
    if (keys[at] !== home || !isNewTonic || !isDominantOf(chords[at - 1], key)) return;
    keys[at - 1] = keys[at] = key;
    for (let before = at - 2; keys[before] === home && stepOf(chords[before], home) !== 0 && isInKey(chords[before], key); before--) {
      keys[before] = key;
    }
    for (let after = at + 1; after < chords.length && isInKey(chords[after], key); after++) keys[after] = key;
  });
  return keys;
}
