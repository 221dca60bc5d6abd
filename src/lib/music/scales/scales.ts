import { degreeSemitones, parseDegree } from '../chord-table';
import { letterOf, LETTERS, mod12, pitchClassOf, spellPitch } from '../pitch';
import type { NoteName } from '../pitch';

/** Each scale's degrees above its first note. */
const DEGREES = {
  ionian: '2 3 4 5 6 7',
  dorian: '2 b3 4 5 6 b7',
  phrygian: 'b2 b3 4 5 b6 b7',
  lydian: '2 3 #4 5 6 7',
  mixolydian: '2 3 4 5 6 b7',
  aeolian: '2 b3 4 5 b6 b7',
  locrian: 'b2 b3 4 b5 b6 b7',
  'melodic minor': '2 b3 4 5 6 7',
  'lydian augmented': '2 3 #4 #5 6 7',
  'lydian dominant': '2 3 #4 5 6 b7',
  'mixolydian ♭6': '2 3 4 5 b6 b7',
  'locrian ♮2': '2 b3 4 b5 b6 b7',
  altered: 'b2 b3 3 b5 b6 b7',
  'phrygian dominant': 'b2 3 4 5 b6 b7',
  'Spanish phrygian': 'b2 b3 3 4 5 b6 b7',
  'whole tone': '2 3 #4 #5 b7',
  'half-whole diminished': 'b2 b3 3 #4 5 6 b7',
  'whole-half diminished': '2 b3 4 b5 b6 6 7',
};

export type ScaleName = keyof typeof DEGREES;

export function scaleHolds(scale: ScaleName, intervals: readonly number[]): boolean {
  const steps = DEGREES[scale].split(' ').map(degreeSemitones);
  return intervals.every((interval) => steps.includes(mod12(interval)));
}

/** The note takes the letter of its degree, unless that needs a double sharp or flat. */
export function spellDegree(root: NoteName, degree: string): NoteName {
  const pitch = pitchClassOf(root) + degreeSemitones(degree);
  const letter = LETTERS[(LETTERS.indexOf(letterOf(root)) + parseDegree(degree).step - 1) % 7];
  const shift = mod12(pitch - pitchClassOf(letter));
  if (shift === 0) return letter;
  if (shift === 1 || shift === 11) return `${letter}${shift === 1 ? '#' : 'b'}`;
  return spellPitch(pitch, shift < 6 ? 'sharps' : 'flats');
}

export function scaleNotes(root: NoteName, scale: ScaleName): NoteName[] {
  return [root, ...DEGREES[scale].split(' ').map((degree) => spellDegree(root, degree))];
}
