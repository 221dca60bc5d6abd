import { qualityOf } from '../chord-table';
import type { Quality, QualityFamily } from '../chord-table';
import type { Key, KeyMode } from '../key';
import { mod12, pitchClassOf } from '../pitch';
import type { Chord } from '../song';
import { scaleHolds } from './scales';
import type { ScaleName } from './scales';

export interface Surroundings {
  key: Key;
  previous: Chord | null;
  next: Chord | null;
}

/** What a chord is and does in its key. */
interface Role {
  quality: Quality;
  mode: KeyMode;
  /** Semitones from the tonic to the root. */
  step: number;
  /** The chord that follows, where its root lies a fifth below. */
  target: Quality | null;
  fallsASemitone: boolean;
  followsItsDominant: boolean;
  /** The chord before or after it is built on a note of the key and holds the key's flat sixth. */
  isBesideFlatSixth: boolean;
}

/** `key` stands for the key's own scale, begun on the chord's root. */
type Choice = ScaleName | 'key';
type Rule = [applies: (role: Role) => boolean, choices: Choice[]];

const KEY_MODES: Record<KeyMode, Record<number, ScaleName | undefined>> = {
  major: { 0: 'ionian', 2: 'dorian', 4: 'phrygian', 5: 'lydian', 7: 'mixolydian', 9: 'aeolian', 11: 'locrian' },
  minor: { 0: 'aeolian', 2: 'locrian', 3: 'ionian', 5: 'dorian', 7: 'phrygian', 8: 'lydian', 10: 'mixolydian' },
};

const always = (): boolean => true;
const has = (quality: Quality | null, degree: string): boolean => quality?.degrees.includes(degree) ?? false;
const isDominant = (quality: Quality | null): boolean => has(quality, 'b7') && !has(quality, 'b3');
const hasAlteredFifth = ({ quality }: Role): boolean => has(quality, '#5') || has(quality, 'b5');
const isTriad = ({ quality }: Role): boolean => quality.id === '';

/** It resolves to a minor chord, or would by its place in the key: V of a minor key, III of a major one. */
function aimsAtMinor({ target, mode, step }: Role): boolean {
  return target ? has(target, 'b3') : step === (mode === 'minor' ? 7 : 4);
}

/** It stands for the dominant a tritone away, or comes in by the back door. */
function isSubstitute({ target, fallsASemitone, mode, step }: Role): boolean {
  const isOutsideKey = KEY_MODES[mode][step] === undefined;
  return !target && (isOutsideKey || (fallsASemitone && step !== 0 && step !== 7));
}

/** Read from the top: the first scale that holds every tone of the chord, in a rule that applies. */
const RULES: Record<QualityFamily, Rule[]> = {
  major: [
    [hasAlteredFifth, ['whole tone', 'lydian augmented']],
    [always, ['key']],
    [(role) => isTriad(role) && aimsAtMinor(role), ['phrygian dominant']],
    [(role) => isTriad(role) && KEY_MODES[role.mode][role.step] !== undefined && role.step !== 0, ['mixolydian']],
    [({ followsItsDominant, step }) => followsItsDominant || step === 0, ['ionian']],
    [always, ['lydian']],
  ],
  minor: [
    [({ target }) => isDominant(target), ['dorian']],
    [({ quality, mode, step }) => has(quality, '6') && (step === 0 || (mode === 'major' && step === 5)), ['melodic minor']],
    [({ quality, step, isBesideFlatSixth }) => step === 0 && has(quality, 'b7') && !isBesideFlatSixth, ['dorian']],
    [always, ['key', 'dorian', 'melodic minor', 'aeolian']],
  ],
  dominant: [
    [(role) => hasAlteredFifth(role) && aimsAtMinor(role), ['altered']],
    [hasAlteredFifth, ['whole tone']],
    [aimsAtMinor, ['phrygian dominant', 'mixolydian ♭6']],
    [isSubstitute, ['lydian dominant']],
    [always, ['mixolydian', 'lydian dominant']],
  ],
  altered: [
    [hasAlteredFifth, ['altered']],
    [aimsAtMinor, ['phrygian dominant', 'Spanish phrygian']],
    [always, ['half-whole diminished', 'mixolydian ♭6', 'altered']],
  ],
  suspended: [
    [({ quality }) => !has(quality, 'b7'), ['key']],
    [({ mode, step }) => mode === 'minor' && step === 7, ['phrygian']],
    [always, ['mixolydian', 'mixolydian ♭6', 'phrygian']],
  ],
  diminished: [
    [({ quality }) => has(quality, 'b7'), ['locrian', 'locrian ♮2']],
    [({ quality }) => quality.id === 'o', ['key']],
    [always, ['whole-half diminished']],
  ],
};

function holdsFlatSixth(chord: Chord | null, key: Key): boolean {
  if (!chord) return false;
  const step = mod12(pitchClassOf(chord.root) - pitchClassOf(key.root));
  const tones = [0, ...qualityOf(chord.quality).intervals];
  return KEY_MODES[key.mode][step] !== undefined && tones.some((interval) => mod12(step + interval) === 8);
}

function roleOf(chord: Chord, { key, previous, next }: Surroundings): Role {
  const root = pitchClassOf(chord.root);
  const above = (other: Chord | null): number | null => other && mod12(pitchClassOf(other.root) - root);
  return {
    quality: qualityOf(chord.quality),
    mode: key.mode,
    step: mod12(root - pitchClassOf(key.root)),
    target: next && above(next) === 5 ? qualityOf(next.quality) : null,
    fallsASemitone: above(next) === 11,
    followsItsDominant: previous !== null && above(previous) === 7 && isDominant(qualityOf(previous.quality)),
    isBesideFlatSixth: holdsFlatSixth(previous, key) || holdsFlatSixth(next, key),
  };
}

/** The scale to improvise with over a chord. A slash bass makes no difference. */
export function suggestScale(chord: Chord, surroundings: Surroundings): ScaleName {
  const role = roleOf(chord, surroundings);
  const scale = RULES[role.quality.family]
    .flatMap(([applies, choices]) => (applies(role) ? choices : []))
    .map((choice) => (choice === 'key' ? KEY_MODES[role.mode][role.step] : choice))
    .find((choice) => choice && scaleHolds(choice, role.quality.intervals));
  if (!scale) throw new Error(`No scale holds the chord quality "${chord.quality}"`);
  return scale;
}
