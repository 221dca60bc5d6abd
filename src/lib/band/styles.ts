import type { Part } from './sounds';

export const STYLE_FAMILIES = ['Jazz', 'Latin', 'Pop', 'Blues'] as const;
export type StyleFamily = (typeof STYLE_FAMILIES)[number];

export interface Style {
  id: string;
  name: string;
  description: string;
  family: StyleFamily;
  packId: string | null;
  tempo: number;
  defaultSounds: Record<Part, string | null>;
}

export const STYLE_PACKS = [{ id: 'brazil', name: 'Brazilian Roots' }, { id: 'blues', name: 'Roadhouse Blues' }];
export const DEFAULT_STYLE_ID = 'medium-swing';

function family(name: StyleFamily, packId: string | null, rows: [string, number, string, string][]): Style[] {
  return rows.map(([title, tempo, sounds, description]) => {
    const [chords, bass, drums, layer = null] = sounds.split(' ');
    const id = title.normalize('NFD').toLowerCase().replace(/[\u0300-\u036f]/g, '').replace(/[^a-z0-9]+/g, '-');
    return { id, name: title, description, family: name, packId, tempo, defaultSounds: { chords, layer, bass, drums } };
  });
}

const TRIO = 'grand-piano upright-bass jazz-kit';
const BRUSHES = 'mellow-piano upright-bass brush-kit';
const POP = 'bright-piano finger-bass studio-kit';

export const STYLES: readonly Style[] = [
  ...family('Jazz', null, [
    ['Medium Swing', 130, TRIO, 'Walking bass, ride cymbal and conversational comping'],
    ['Slow Swing', 88, TRIO, 'A lazy walk with deep triplets'],
    ['Medium Up Swing', 176, TRIO, 'Bright and on top of the beat'],
    ['Up Tempo Swing', 240, TRIO, 'Bebop: a flat ride and short jabs'],
    ['Swing Two/Four', 140, TRIO, 'In two for the head, walking for the solos'],
    ['Double Time Swing', 100, TRIO, 'The band doubles up while the chords keep their pace'],
    ['Ballad Swing', 62, BRUSHES, 'Brushes, half notes and a triplet lilt'],
    ['Ballad Even', 62, BRUSHES, 'Straight eighths and broken chords'],
    ['Ballad Double Time', 60, BRUSHES, 'A slow tune over a light, doubled swing'],
    ['Long Notes', 100, TRIO, 'Held chords and roots, for hearing the changes'],
    ['Hard Bop', 144, TRIO, 'A shuffling snare and bluesy riffs'],
    ['Guitar Trio', 136, 'jazz-guitar upright-bass brush-kit', 'Archtop comping over bass and brushes'],
    ['Gypsy Jazz', 190, 'steel-guitar upright-bass brush-kit', 'La pompe, with the bass in two'],
    ['Trad Jazz', 170, 'banjo tuba jazz-kit', 'Banjo, tuba and press rolls'],
    ['New Orleans Swing', 126, TRIO, 'Stride piano and the big four'],
    ['Second Line', 176, 'bright-piano tuba jazz-kit', 'A parade snare, halfway between straight and swung'],
    ['Even 8ths', 140, TRIO, 'Open, straight and floating'],
    ['Even 16ths', 92, 'tine-piano fretless-bass jazz-kit', 'Light fusion with a broken backbeat'],
    ['Jazz Waltz', 150, TRIO, 'A lilting three with cross-rhythms'],
    ['Afro 12/8', 110, TRIO, 'The bembé bell over rolling triplets'],
    ['Latin Jazz', 180, TRIO, 'Mambo bell and tumbao under jazz voicings'],
    ['Latin/Swing', 170, TRIO, 'Latin on the A sections, swing on the bridge'],
  ]),
  ...family('Latin', null, [
    ['Bossa Nova', 132, TRIO, 'The jazz trio’s bossa, with a cross-stick clave'],
    ['Bossa Acoustic', 126, 'nylon-guitar upright-bass brush-kit', 'Thumb and fingers on nylon strings'],
    ['Bossa Electric', 138, 'tine-piano finger-bass studio-kit', 'Seventies Rio on electric piano'],
    ['Samba', 200, 'nylon-guitar finger-bass studio-kit', 'Surdo, shaker and a tamborim line'],
    ['Bolero', 92, 'nylon-guitar upright-bass hand-percussion', 'Slow and romantic, with maracas and bongos'],
    ['Cha Cha Cha', 120, 'bright-piano upright-bass studio-kit', 'Cowbell, güiro and an offbeat piano'],
    ['Son Montuno 2-3', 176, 'bright-piano upright-bass hand-percussion', 'Piano montuno and tumbao in 2-3 clave'],
    ['Son Montuno 3-2', 168, 'steel-guitar upright-bass hand-percussion', 'A tres guajeo and bongos in 3-2 clave'],
    ['Tango', 120, 'accordion upright-bass brush-kit', 'Marcato in four, with the síncopa'],
  ]),
  ...family('Pop', null, [
    ['Pop', 108, POP, 'Pushed piano chords over a plain backbeat'],
    ['Pop Ballad', 70, 'grand-piano finger-bass studio-kit strings', 'Broken chords, strings and a cross-stick'],
    ['Rock', 120, 'driven-guitar pick-bass rock-kit', 'Driving eighths and a big backbeat'],
    ['Slow Rock', 74, 'steel-guitar finger-bass rock-kit', 'A broad strum over a heavy beat'],
    ['Rock 12/8', 66, POP, 'Fifties triplets for a slow dance'],
    ['Rock ’n’ Roll', 164, 'bright-piano upright-bass studio-kit', 'Pounding eighths and a boogie bass'],
    ['Soul', 104, 'tine-piano finger-bass studio-kit clean-guitar', 'A melodic bass, tambourine and guitar chips'],
    ['RnB', 82, 'tine-piano finger-bass electronic-kit', 'Lush chords on lazy, swung sixteenths'],
    ['Smooth', 94, 'fm-piano fretless-bass studio-kit', 'Glassy keys over a soft sixteenth groove'],
    ['Funk', 102, 'clean-guitar slap-bass studio-kit', 'Scratch guitar and ghost notes, on the one'],
    ['Disco', 118, 'clean-guitar finger-bass studio-kit strings', 'Four on the floor and an octave bass'],
    ['House', 124, 'bright-piano synth-bass electronic-kit', 'Piano stabs, claps and an offbeat bass'],
    ['Reggae', 144, 'clean-guitar finger-bass studio-kit drawbar-organ', 'One drop, skank and organ bubble'],
    ['Country', 124, 'steel-guitar finger-bass studio-kit', 'Boom-chick with walk-ups'],
    ['Bluegrass', 220, 'banjo upright-bass brush-kit', 'Banjo rolls over a train beat'],
    ['Folk', 100, 'steel-guitar upright-bass hand-percussion', 'Fingerpicking that opens into a strum'],
  ]),
  ...family('Blues', null, [
    ['Shuffle', 116, POP, 'The classic triplet shuffle with a boogie line'],
    ['Slow Blues', 58, POP, 'Late-night triplets'],
    ['Chicago Blues', 104, 'clean-guitar finger-bass studio-kit', 'A lumping guitar and a double shuffle'],
    ['Gospel', 84, 'grand-piano finger-bass studio-kit drawbar-organ', 'Church piano, organ and tambourine'],
  ]),
  ...family('Latin', 'brazil', [
    ['Baião', 196, 'accordion finger-bass hand-percussion', 'Accordion, triangle and zabumba'],
    ['Choro', 168, 'nylon-guitar upright-bass hand-percussion', 'Pandeiro and running bass lines'],
    ['Afoxé', 184, 'nylon-guitar finger-bass hand-percussion', 'The ijexá bells of Bahia'],
  ]),
  ...family('Blues', 'blues', [
    ['Boogie-Woogie', 160, 'bright-piano upright-bass jazz-kit', 'Eight to the bar'],
    ['Texas Shuffle', 128, 'driven-guitar finger-bass rock-kit', 'Upstrokes on every offbeat over a walking bass'],
    ['Funky Blues', 100, 'clean-guitar finger-bass studio-kit', 'A boogaloo beat with ninth-chord stabs'],
  ]),
];

export function styleOf(id: string): Style {
  return STYLES.find((style) => style.id === id) ?? STYLES[0];
}

/** What plays in place of a style whose pack is not owned. */
export function includedStyleFor(style: Style): Style {
  return style.packId ? styleOf(style.family === 'Latin' ? 'samba' : 'shuffle') : style;
}
