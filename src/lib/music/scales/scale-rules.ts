import { qualityOf } from '../chord-table';
import type { Quality, QualityFamily } from '../chord-table';
import type { Key, KeyMode } from '../key';
import { mod12, pitchClassOf } from '../pitch';
import type { Chord } from '../song';
import { isInKey, KEY_MODES, stepOf, stepsOf } from './local-keys';
import { scaleHolds } from './scales';
import type { ScaleName } from './scales';

/** `modal` is mixolydian in a major key and dorian in a minor one. */
export type TuneMode = 'plain' | 'modal' | 'natural minor';

export interface Surroundings {
  key: Key;
  tuneMode: TuneMode;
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
  /** The chord before, where its root lies a fifth above. */
  source: Quality | null;
  /** Semitones up to the next root. */
  motion: number | null;
  followsItsBackDoor: boolean;
  isInNaturalMinor: boolean;
  /** What the key's own scale is when begun on the root, the likeliest first. */
  keyScales: (ScaleName | undefined)[];
}

/** `key` stands for the key's own scale, begun on the chord's root. */
type Choice = ScaleName | 'key';
type Rule = [applies: (role: Role) => boolean, choices: Choice[]];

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
const isMinorTwo = (quality: Quality | null): boolean => quality?.family === 'diminished' && has(quality, 'b7');

/** It is the V of a minor ii–V, resolves to a minor chord, or would as V of a minor key or III of a major one. */
function aimsAtMinor({ source, target, mode, step }: Role): boolean {
  return isMinorTwo(source) || (target ? has(target, 'b3') : step === (mode === 'minor' ? 7 : 4));
}

/** The key has its natural ninth and not its flat one, and no half-diminished ii has just sounded the flat one. */
function keepsItsNinth({ source, mode, step }: Role): boolean {
  const [flat, natural] = [1, 2].map((ninth) => KEY_MODES[mode][mod12(step + ninth)] !== undefined);
  return natural && !flat && !isMinorTwo(source);
}

/** It stands for the dominant a tritone away, or comes in by the back door. */
function isSubstitute({ source, target, motion, mode, step }: Role): boolean {
  if (target || step === 0 || step === 7) return false;
  const isOutsideKey = KEY_MODES[mode][step] === undefined;
  const isPlainTwoFive = source?.family === 'minor' && motion !== 2 && step !== 10;
  return motion === 11 || (mode === 'minor' && step === 8) || (isOutsideKey && !isPlainTwoFive);
}

/** Read from the top: the first scale that holds every tone of the chord, in a rule that applies. */
const RULES: Record<QualityFamily, Rule[]> = {
  major: [
    [hasAlteredFifth, ['whole tone', 'lydian augmented']],
    [always, ['key']],
    [(role) => isTriad(role) && aimsAtMinor(role) && keepsItsNinth(role), ['mixolydian ♭6']],
    [(role) => isTriad(role) && aimsAtMinor(role), ['phrygian dominant']],
    [(role) => isTriad(role) && KEY_MODES[role.mode][role.step] !== undefined && role.step !== 0, ['mixolydian']],
    [({ source, followsItsBackDoor, step }) => isDominant(source) || followsItsBackDoor || step === 0, ['ionian']],
    [always, ['lydian']],
  ],
  minor: [
    [({ target }) => isDominant(target), ['dorian']],
    [({ quality, mode, step }) => has(quality, '6') && (step === 0 || (mode === 'major' && step === 5)), ['melodic minor']],
    [({ quality, step, isInNaturalMinor }) => step === 0 && has(quality, 'b7') && !isInNaturalMinor, ['dorian']],
    [({ source, keyScales }) => isDominant(source) && keyScales.includes('phrygian'), ['aeolian']],
    [always, ['key', 'dorian', 'melodic minor', 'aeolian']],
  ],
  dominant: [
    [(role) => hasAlteredFifth(role) && aimsAtMinor(role), ['altered']],
    [hasAlteredFifth, ['whole tone']],
    [(role) => aimsAtMinor(role) && keepsItsNinth(role), ['mixolydian ♭6']],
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

/**
 * A tune is modal where its chords hold the mode's note and never the plain one. It is in natural minor where it keeps
 * to that scale or has a major chord on the flat sixth.
 */
export function tuneModeOf(chords: readonly Chord[], key: Key): TuneMode {
  const { plainNote, modalNote } = MODAL_KEYS[key.mode];
  const steps = new Set(chords.flatMap((chord) => stepsOf(chord, key)));
  if (!steps.has(plainNote)) return steps.has(modalNote) ? 'modal' : 'plain';
  const hasFlatSix = chords.some((chord) => stepOf(chord, key) === 8 && qualityOf(chord.quality).family === 'major');
  return key.mode === 'minor' && (hasFlatSix || chords.every((chord) => isInKey(chord, key))) ? 'natural minor' : 'plain';
}

/** A major chord on the flat seventh, which brings mixolydian to its neighbours even in a tune with a V. */
function isFlatSeven(chord: Chord | null, key: Key): boolean {
  return chord !== null && key.mode === 'major' && stepOf(chord, key) === 10 && qualityOf(chord.quality).family === 'major';
}

function roleOf(chord: Chord, { key, tuneMode, previous, next }: Surroundings): Role {
  const step = stepOf(chord, key);
  const soundsModal = tuneMode === 'modal' || isFlatSeven(previous, key) || isFlatSeven(next, key);
  const modalScale = soundsModal ? KEY_MODES.major[mod12(step + MODAL_KEYS[key.mode].stepInMajor)] : undefined;
  const root = pitchClassOf(chord.root);
  const above = (other: Chord | null): number | null => other && mod12(pitchClassOf(other.root) - root);
  return {
    quality: qualityOf(chord.quality),
    mode: key.mode,
    step,
    target: next && above(next) === 5 ? qualityOf(next.quality) : null,
    source: previous && above(previous) === 7 ? qualityOf(previous.quality) : null,
    motion: above(next),
    followsItsBackDoor: previous !== null && above(previous) === 10 && isDominant(qualityOf(previous.quality)),
    isInNaturalMinor: tuneMode === 'natural minor',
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
