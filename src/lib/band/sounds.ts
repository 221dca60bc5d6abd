export const PARTS = ['chords', 'layer', 'bass', 'drums'] as const;
export type Part = (typeof PARTS)[number];

export type ChordTechnique = 'keys' | 'guitar' | 'sustain' | 'mallets';
export type BassTechnique = 'plucked' | 'held';
export type DrumTechnique = 'sticks' | 'brushes' | 'hands';
export type Technique = ChordTechnique | BassTechnique | DrumTechnique;

export type SoundFamily =
  | 'Pianos' | 'Electric keys' | 'Organs' | 'Mallets' | 'Strings and reeds' | 'Acoustic guitars' | 'Electric guitars'
  | 'Acoustic basses' | 'Electric basses' | 'Keyboard basses' | 'Kits' | 'Percussion';

export interface Sound {
  id: string;
  name: string;
  description: string;
  family: SoundFamily;
  parts: readonly Part[];
  technique: Technique;
  /** General MIDI bank and program, from 0; kits are in bank 128. */
  bank: number;
  program: number;
  /** The lowest and highest MIDI note that the band may play and the bank holds. */
  range: readonly [number, number];
  /** The neck that its grips must fit. */
  fretboard?: 'guitar' | 'ukulele' | 'banjo';
  /** Several detuned voices sound at once, so its pitch is broader. */
  isEnsemble?: true;
}

type Entry = [id: string, name: string, description: string, program: number, extra?: Partial<Sound>];

function group(family: SoundFamily, parts: Part[], technique: Technique, range: [number, number], entries: Entry[]): Sound[] {
  const bank = parts[0] === 'drums' ? 128 : 0;
  return entries.map(([id, name, description, program, extra]) => (
    { id, name, description, family, parts, technique, bank, program, range, ...extra }
  ));
}

const CHORDAL: Part[] = ['chords', 'layer'];
const GUITAR = { fretboard: 'guitar' } as const;

export const SOUNDS: readonly Sound[] = [
  ...group('Pianos', CHORDAL, 'keys', [40, 88], [
    ['grand-piano', 'Grand piano', 'Full and even, at home in any style', 0],
    ['mellow-piano', 'Mellow piano', 'Soft hammers for ballads', 0, { bank: 8 }],
    ['bright-piano', 'Bright piano', 'Cuts through a loud band', 1],
  ]),
  ...group('Electric keys', CHORDAL, 'keys', [40, 88], [
    ['tine-piano', 'Tine piano', 'Warm, bell-like seventies keys', 4],
    ['fm-piano', 'FM piano', 'Glassy eighties ballad keys', 5],
    ['electric-grand', 'Electric grand', 'A wiry stage piano', 2],
    ['clavinet', 'Clavinet', 'Snappy and funky', 7],
  ]),
  ...group('Organs', CHORDAL, 'sustain', [46, 88], [
    ['drawbar-organ', 'Drawbar organ', 'Smooth tonewheels for jazz and soul', 16],
    ['percussive-organ', 'Percussive organ', 'A click at the front of each chord', 17],
    ['rock-organ', 'Rock organ', 'Gritty, with a spinning speaker', 18, { isEnsemble: true }],
  ]),
  ...group('Mallets', CHORDAL, 'mallets', [53, 89], [
    ['vibraphone', 'Vibraphone', 'Cool metal bars that ring on', 11],
    ['marimba', 'Marimba', 'Round, woody and short', 12, { range: [48, 89] }],
  ]),
  ...group('Strings and reeds', CHORDAL, 'sustain', [46, 88], [
    ['strings', 'Strings', 'A bowed section behind the tune', 48, { isEnsemble: true }],
    ['warm-pad', 'Warm pad', 'A soft synthesizer bed', 89, { isEnsemble: true }],
    ['accordion', 'Accordion', 'Reeds for tango and musette', 21, { isEnsemble: true }],
  ]),
  ...group('Acoustic guitars', CHORDAL, 'guitar', [40, 81], [
    ['nylon-guitar', 'Nylon guitar', 'Gentle, the voice of bossa nova', 24, GUITAR],
    ['steel-guitar', 'Steel-string guitar', 'Bright strumming for folk and pop', 25, GUITAR],
    ['twelve-string', 'Twelve-string guitar', 'Wide and shimmering', 25, { ...GUITAR, bank: 8, isEnsemble: true }],
    ['ukulele', 'Ukulele', 'Small, high and cheerful', 24, { bank: 8, fretboard: 'ukulele', range: [60, 84] }],
    ['banjo', 'Banjo', 'Twang for trad jazz and bluegrass', 105, { fretboard: 'banjo', range: [48, 79] }],
  ]),
  ...group('Electric guitars', CHORDAL, 'guitar', [40, 81], [
    ['jazz-guitar', 'Jazz guitar', 'A dark, round archtop', 26, GUITAR],
    ['clean-guitar', 'Clean guitar', 'Clear single coils for soul and funk', 27, GUITAR],
    ['muted-guitar', 'Muted guitar', 'Palm-damped and tight', 28, GUITAR],
    ['driven-guitar', 'Driven guitar', 'A hot amplifier for rock and blues', 29, GUITAR],
  ]),
  ...group('Acoustic basses', ['bass'], 'plucked', [28, 55], [
    ['upright-bass', 'Upright bass', 'Woody, made for walking', 32],
    ['tuba', 'Tuba', 'The street band’s bottom end', 58, { technique: 'held', range: [29, 53] }],
  ]),
  ...group('Electric basses', ['bass'], 'plucked', [28, 57], [
    ['finger-bass', 'Finger bass', 'Round and solid', 33],
    ['pick-bass', 'Pick bass', 'A hard edge for rock', 34],
    ['fretless-bass', 'Fretless bass', 'Singing and smooth', 35],
    ['slap-bass', 'Slap bass', 'Thumb and pop', 36],
  ]),
  ...group('Keyboard basses', ['bass'], 'held', [28, 55], [
    ['synth-bass', 'Synth bass', 'Punchy, for the dance floor', 38],
    ['organ-bass', 'Organ pedals', 'The organist’s left foot', 16, { range: [31, 55] }],
  ]),
  ...group('Kits', ['drums'], 'sticks', [27, 87], [
    ['jazz-kit', 'Jazz kit', 'Small drums and a singing ride', 32],
    ['brush-kit', 'Brushes', 'Stirs and taps on the snare', 40, { technique: 'brushes' }],
    ['studio-kit', 'Studio kit', 'Tight and all-purpose', 0],
    ['rock-kit', 'Rock kit', 'Big drums in a big room', 16],
    ['electronic-kit', 'Electronic kit', 'A classic drum machine', 25],
  ]),
  ...group('Percussion', ['drums'], 'hands', [27, 87], [
    ['hand-percussion', 'Hand percussion', 'Congas, bongos and shaker', 0],
  ]),
];

const BY_ID = new Map(SOUNDS.map((sound) => [sound.id, sound]));

export function findSound(id: string): Sound | undefined {
  return BY_ID.get(id);
}

export function soundOf(id: string): Sound {
  const sound = BY_ID.get(id);
  if (!sound) throw new Error(`Unknown sound "${id}"`);
  return sound;
}
