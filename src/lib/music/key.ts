import { accidentalOf, mod12, pitchClassOf, spellPitch, withMusicSigns } from './pitch';
import type { NoteName, Spelling } from './pitch';

export type KeyMode = 'major' | 'minor';

export interface Key {
  root: NoteName;
  mode: KeyMode;
}

/** The usual name of the key on each pitch class. */
export const KEY_ROOTS: Record<KeyMode, readonly NoteName[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** Sharps in the key signature; flats count as negative. */
export function keySignature({ root, mode }: Key): number {
  const sharpened = { '': 0, b: -7, '#': 7 }[accidentalOf(root)];
  return 'FCGDAEB'.indexOf(root[0]) - 1 + sharpened - (mode === 'minor' ? 3 : 0);
}

/** The twelve names along the line of fifths that suit a key: from ♭2 to ♯4 in major, and to the leading note in minor. */
export function spellingIn(key: Key, pitchClass: number): Spelling {
  const fifthsAboveC = mod12(pitchClass * 7);
  const sharpest = keySignature(key) + (key.mode === 'major' ? 6 : 8);
  return fifthsAboveC <= sharpest ? 'sharps' : 'flats';
}

export function transposeKey(key: Key, semitones: number): Key {
  if (mod12(semitones) === 0) return key;
  return { root: KEY_ROOTS[key.mode][mod12(pitchClassOf(key.root) + semitones)], mode: key.mode };
}

/** Moves a note, spelling it by the signature of the key that it arrives in. C and A minor have none, and use both. */
export function transposeNote(note: NoteName, semitones: number, targetKey: Key): NoteName {
  if (mod12(semitones) === 0) return note;
  const pitch = mod12(pitchClassOf(note) + semitones);
  const signature = keySignature(targetKey);
  if (signature === 0) return spellPitch(pitch, spellingIn(targetKey, pitch));
  return spellPitch(pitch, signature > 0 ? 'sharps' : 'flats');
}

export function keyLabel({ root, mode }: Key): string {
  return withMusicSigns(root) + (mode === 'minor' ? 'm' : '');
}
