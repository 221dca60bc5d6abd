export const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;

export type Letter = (typeof LETTERS)[number];
export type Accidental = '' | 'b' | '#';
/** A note as it is spelled, so that an untransposed chord shows as written. */
export type NoteName = `${Letter}${Accidental}`;
/** 0 to 11, with C at 0. */
export type PitchClass = number;
export type Spelling = 'sharps' | 'flats';

const NATURAL_PITCHES = [0, 2, 4, 5, 7, 9, 11];
const ACCIDENTAL_SHIFTS: Record<Accidental, number> = { '': 0, b: -1, '#': 1 };

const NAMES: Record<Spelling, readonly NoteName[]> = {
  sharps: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'],
  flats: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
};

export function mod12(semitones: number): PitchClass {
  return ((semitones % 12) + 12) % 12;
}

const PITCH_CLASSES = Object.fromEntries(
  LETTERS.flatMap((letter, index) =>
    Object.entries(ACCIDENTAL_SHIFTS).map(([sign, shift]) => [letter + sign, mod12(NATURAL_PITCHES[index] + shift)]),
  ),
) as Record<NoteName, PitchClass>;

export const NOTE_NAMES = Object.keys(PITCH_CLASSES) as NoteName[];

export function isNoteName(text: string): text is NoteName {
  return Object.hasOwn(PITCH_CLASSES, text);
}

export function pitchClassOf(note: NoteName): PitchClass {
  return PITCH_CLASSES[note];
}

export function spellPitch(semitones: number, spelling: Spelling): NoteName {
  return NAMES[spelling][mod12(semitones)];
}

export function letterOf(note: NoteName): Letter {
  return note[0] as Letter;
}

export function accidentalOf(note: NoteName): Accidental {
  return note.slice(1) as Accidental;
}

export function accidentalShift(note: NoteName): number {
  return ACCIDENTAL_SHIFTS[accidentalOf(note)];
}

/** Replaces the typed `b` and `#` of a note, degree or alteration with true signs. */
export function withMusicSigns(text: string): string {
  return text.replace(/b/g, '♭').replace(/#/g, '♯');
}
