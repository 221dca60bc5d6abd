import { qualityOf } from './chord-table';
import type { Key } from './key';
import { accidentalOf, LETTERS, letterOf, mod12, pitchClassOf, withMusicSigns } from './pitch';
import type { NoteName } from './pitch';
import type { ChordSlot, Measure } from './song';

export type ChordName = Omit<ChordSlot, 'beat'>;

/** A letter, or in number notation a degree, whose accidental then goes in front. */
export interface NoteSymbol {
  name: string;
  accidental: string;
  isDegree: boolean;
}

/** `m7♭5` is the minor sign, the extension `7` and the alteration `♭5`. */
export interface QualityParts {
  minor: string;
  extension: string;
  alterations: string[];
}

const DEGREES = ['1', 'b2', '2', 'b3', '3', '4', '#4', '5', 'b6', '6', 'b7', '7'];
const ALTERATION = /[♭♯]\d+|sus|add\d/g;
const QUALITY = /^(m(?=add|[^a-z]|$))?(.*?)((?:[♭♯]\d+|sus|add\d){0,2})$/s;

/**
 * Counted from the tonic's major scale. A chromatic note keeps its spelling: C♯ in C is ♯1, D♭ is ♭2. But charts
 * write B for C♭ and A for B double flat, so a natural counts as a raised degree only where it leads upwards.
 */
function degreeOf(note: NoteName, key: Key, leadsUp: boolean): string {
  const semitones = mod12(pitchClassOf(note) - pitchClassOf(key.root));
  const usual = DEGREES[semitones];
  if (usual.length === 1) return usual;
  const step = String(((LETTERS.indexOf(letterOf(note)) - LETTERS.indexOf(letterOf(key.root)) + 7) % 7) + 1);
  if (step === DEGREES[semitones - 1] && (leadsUp || accidentalOf(note))) return `#${step}`;
  return step === DEGREES[semitones + 1] ? `b${step}` : usual;
}

function noteSymbol(note: NoteName, numberKey: Key | undefined, leadsUp: boolean): NoteSymbol {
  if (!numberKey) return { name: letterOf(note), accidental: withMusicSigns(accidentalOf(note)), isDegree: false };
  const degree = degreeOf(note, numberKey, leadsUp);
  return { name: degree.slice(-1), accidental: withMusicSigns(degree.slice(0, -1)), isDegree: true };
}

function noteText({ name, accidental, isDegree }: NoteSymbol): string {
  return isDegree ? accidental + name : name + accidental;
}

/** `numberKey`, here and below, turns on number notation in that key. */
export function rootSymbol(root: NoteName, quality: string, numberKey?: Key): NoteSymbol {
  return noteSymbol(root, numberKey, qualityOf(quality).family === 'diminished');
}

/** `/E`, or nothing. */
export function bassText({ root, bass }: ChordName, numberKey?: Key): string {
  if (!bass) return '';
  const isMajorThird = root !== null && mod12(pitchClassOf(bass) - pitchClassOf(root)) === 4;
  return `/${noteText(noteSymbol(bass, numberKey, isMajorThird))}`;
}

function qualityText({ quality, writtenQuality }: ChordName): string {
  return (writtenQuality ?? qualityOf(quality).symbol).replace(/[b#](?=\d)/g, withMusicSigns);
}

export function qualityParts(chord: ChordName): QualityParts {
  const [, minor = '', extension = '', tail = ''] = QUALITY.exec(qualityText(chord)) ?? [];
  return { minor, extension, alterations: tail.match(ALTERATION) ?? [] };
}

/** The symbol on one line: `B♭m7♭5/E`, `57`, `N.C.`, or `/` where the previous chord goes on. */
export function chordText(chord: ChordName, numberKey?: Key): string {
  if (chord.noChord) return 'N.C.';
  const root = chord.root ? noteText(rootSymbol(chord.root, chord.quality, numberKey)) : '';
  return root + qualityText(chord) + bassText(chord, numberKey) || '/';
}

export function measureText({ chords, repeatBar }: Measure, numberKey?: Key): string {
  if (repeatBar) return repeatBar === 1 ? '%' : '%%';
  return chords.map((slot) => chordText(slot, numberKey)).join(' ') || 'empty';
}
