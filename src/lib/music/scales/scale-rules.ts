import { qualityOf } from '../chord-table';
import type { Quality, QualityFamily } from '../chord-table';
import type { Key, KeyMode } from '../key';
import { mod12, pitchClassOf } from '../pitch';
import type { Chord } from '../song';
import { scaleHolds } from './scales';
import type { ScaleName } from './scales';

export interface Surroundings {
  key: Key;
  /** See `isModal`. */
  isInModalTune: boolean;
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
  /** What the key's own scale is when begun on the root, the likeliest first. */
  keyScales: (ScaleName | undefined)[];
}

/** `key` stands for the key's own scale, begun on the chord's root. */
type Choice = ScaleName | 'key';
type Rule = [applies: (role: Role) => boolean, choices: Choice[]];

const KEY_MODES: Record<KeyMode, Record<number, ScaleName | undefined>> = {
  major: { 0: 'ionian', 2: 'dorian', 4: 'phrygian', 5: 'lydian', 7: 'mixolydian', 9: 'aeolian', 11: 'locrian' },
  minor: { 0: 'aeolian', 2: 'locrian', 3: 'ionian', 5: 'dorian', 7: 'phrygian', 8: 'lydian', 10: 'mixolydian' },
};

/** Mixolydian and dorian differ from major and minor by one note. Each begins on a step of some major scale. */
const MODAL_KEYS: Record<KeyMode, { plainNote: number; modalNote: number; stepInMajor: number }> = {
  major: { plainNote: 11, modalNote: 10, stepInMajor: 7 },
  minor: { plainNote: 8, modalNote: 9, stepInMajor: 2 },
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

const stepOf = (chord: Chord, key: Key): number => mod12(pitchClassOf(chord.root) - pitchClassOf(key.root));

function holdsNote(chord: Chord, key: Key, step: number): boolean {
  return [0, ...qualityOf(chord.quality).intervals].some((interval) => mod12(stepOf(chord, key) + interval) === step);
}

function holdsFlatSixth(chord: Chord | null, key: Key): boolean {
  return chord !== null && KEY_MODES[key.mode][stepOf(chord, key)] !== undefined && holdsNote(chord, key, 8);
}

/** The chords make a major key mixolydian or a minor one dorian: they hold the mode's note, and never the plain one. */
export function isModal(chords: readonly Chord[], key: Key): boolean {
  const { plainNote, modalNote } = MODAL_KEYS[key.mode];
  return chords.some((chord) => holdsNote(chord, key, modalNote)) && !chords.some((chord) => holdsNote(chord, key, plainNote));
}

/** A major chord on the flat seventh, which brings mixolydian to its neighbours even in a tune with a V. */
function isFlatSeven(chord: Chord | null, key: Key): boolean {
  return chord !== null && key.mode === 'major' && stepOf(chord, key) === 10 && qualityOf(chord.quality).family === 'major';
}

function roleOf(chord: Chord, { key, isInModalTune, previous, next }: Surroundings): Role {
  const step = stepOf(chord, key);
  const soundsModal = isInModalTune || isFlatSeven(previous, key) || isFlatSeven(next, key);
  const modalScale = soundsModal ? KEY_MODES.major[mod12(step + MODAL_KEYS[key.mode].stepInMajor)] : undefined;
  const root = pitchClassOf(chord.root);
  const above = (other: Chord | null): number | null => other && mod12(pitchClassOf(other.root) - root);
  return {
    quality: qualityOf(chord.quality),
    mode: key.mode,
    step,
    target: next && above(next) === 5 ? qualityOf(next.quality) : null,
    fallsASemitone: above(next) === 11,
    followsItsDominant: previous !== null && above(previous) === 7 && isDominant(qualityOf(previous.quality)),
    isBesideFlatSixth: holdsFlatSixth(previous, key) || holdsFlatSixth(next, key),
    keyScales: [modalScale, KEY_MODES[key.mode][step]],
  };
}

/** The scale to improvise with over a chord. A slash bass makes no difference. */
export function suggestScale(chord: Chord, surroundings: Surroundings): ScaleName {
  const role = roleOf(chord, surroundings);
  const scale = RULES[role.quality.family]
    .flatMap(([applies, choices]) => (applies(role) ? choices : []))
    .flatMap((choice) => (choice === 'key' ? role.keyScales : [choice]))
    .find((choice) => choice && scaleHolds(choice, role.quality.intervals));
  if (!scale) throw new Error(`No scale holds the chord quality "${chord.quality}"`);
  return scale;
}
