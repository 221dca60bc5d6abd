import type { Groove, StyleEntry } from '../style';
import { BEMBE, BEMBE_IN_THREE, CASCARA, CONGA_TUMBAO, MAMBO_BELL, SON_CLAVE, TUMBAO } from './latin-figures';
import { BRUSHES_TRIO, PIANO_TRIO, SWING, SWING_KIT, TWO_AND_FOUR, WALK, WALTZ } from './swing-figures';

const MAMBO: Groove = {
  isLush: true, fills: 'latin',
  bass: TUMBAO,
  chords: ['x- -x -. .x> | -- .x -. x.', '.. x. .x -x> | -. .x -- ..', 'x. x. .x .. | .x -x -- .x!'],
  drums: {
    rideBell: 's. s. .s .s | .. s. s. .s',
    ride: '.. .. s. s. | .s .s .. s.',
    sideStick: '.. x. .. ..',
    highTom: '.. .. .. ss | .. .. .. ..',
    lowTom: '.. .. .. .. | .. .. .. ss',
    kick: '.. .s .. o.',
    pedalHat: TWO_AND_FOUR,
  },
  hands: { ...CONGA_TUMBAO, cowbell: MAMBO_BELL, claves: SON_CLAVE },
  inCompound: BEMBE,
};

export const JAZZ_STRAIGHT: StyleEntry[] = [
  {
    name: 'Ballad Even', tempo: 62, sounds: BRUSHES_TRIO,
    description: 'Straight eighths and broken chords',
    groove: {
      isImprovised: true, isLush: true, fills: 'soft',
      bass: ['R- -- w- --', 'R- -- -- -w', 'R- -R w- --', 'R- -- -- w-'],
      sparseBass: 'R- -- -- --',
      chords: [
        'x- -3 42 --', '12 34 o- --', 'x- -- 23 4-', 'x- -o -- 3-', '1c -- -4 3-', 'x- 4- o- -2', '13 c- -- o-', 'x- -- o- --',
      ],
      drums: { ride: ['so so so so', 's. so s. so', 'so s. so oo'], pedalHat: '.. s. .. s.', kick: 'o. .. .? ..' },
      inCompound: {
        chords: [
          'x-- 234 c-- 32-', '123 4-- o-- 34-', 'x-2 34- 1-3 c--', 'x-- --3 c-- 432', '1c- --4 x-- o--', 'x23 4-- 123 c--',
        ],
        drums: { ride: 'soo soo soo soo', pedalHat: '.. s. .. s.', kick: 'o. .. .. ..' },
      },
    },
  },
  {
    name: 'Even 8ths', tempo: 140, sounds: PIANO_TRIO,
    description: 'Open, straight and floating',
    groove: {
      isImprovised: true, isLush: true, fills: 'eighths',
      bass: [
        'R- -R 5- --', 'R- -5 -- 8-', 'R- -- -5 -a', 'R- -R -- 5-', 'R- -5 8- -a', 'R- -- 5- 3a', 'R- 5- -8 -5',
      ],
      chords: [
        'x- -x -- --', 'x- -- -x -x>', '.x -- o- --', 'x- -- -- o-', '1c -- -x --', '.. x- -o -x>', 'x- -o -- 43', 'x- -- .x -.',
        '.x -- -- -x>', 'x- 34 -o --',
      ],
      drums: {
        ride: ['x. xs x. xs', 'xs .s x. xs', 'x. xs .s x.', 'xs x. xs .s'],
        sideStick: ['.. .s .. ..', '.. .. .. s.', '.. s. .. .?', '.? .. .s ..'],
        kick: ['s. .o .. ..', 's. .. .o ..'],
        pedalHat: '.. s. .. s.',
      },
    },
  },
  {
    name: 'Even 16ths', tempo: 92, sounds: ['tine-piano', 'fretless-bass', 'jazz-kit'],
    description: 'Light fusion with a broken backbeat',
    groove: {
      isImprovised: true, isLush: true, fills: 'sixteenths',
      bass: [
        'R--R --5- --8- 5-a-', 'R--- -gR- 5--8 --a-', 'R--5 ---- R-g5 --a-', 'R--- --5- -8-- 5---', 'R-5- 8--- ---5 -3a-',
        'R--- ---R 5-8- 7-5-', 'R--8 --5- ---- R-aa',
      ],
      chords: [
        'x--x ---- ..o- -...', 'x--- --o- -... x-.x>', '..x- ---o ---- ....', 'x--- ...x ---- o-..', 'x-.o ..x- ---- ..x>-',
        '.x-- ---- o--x --..', 'x--- ---- .o.. x---', 'x--o ---. ..x- -o..',
      ],
      drums: {
        ride: ['x.so x.so x.so x.so', 'x.so xos. x.so xos.', 'xo.s x.so xo.s x.s.'],
        snare: ['.... s..? .?.. s...', '..?. s... .?.? ...s', '.... s..o .... s.?.'],
        kick: ['x..o .... ..s. ....', 'x... ..s. ...o ....'],
        pedalHat: '.. s. .. s.',
      },
    },
  },
  {
    name: 'Jazz Waltz', tempo: 150, sounds: PIANO_TRIO,
    description: 'A lilting three with cross-rhythms',
    groove: {
      ...SWING,
      // In four it keeps its lilt by phrasing in dotted quarters.
      bass: ['R- -w -- w-', WALK, WALK],
      chords: ['x- -x -- x-', '.x -- x- -x>', 'x- .x -. o.', '.. x- .x -.', 'x. .x .. .x!', '.x .. x. ..', 'x- -- -x --'],
      drums: { ...SWING_KIT, ride: ['x. xs x. xs', 'xs .x s. xs'] },
      inThree: { ...WALTZ, bass: ['R- w- w-', 'R- w- w-', 'R- w- w-', 'R- -w w-', 'R- -- w-'] },
    },
  },
  {
    name: 'Afro 12/8', tempo: 110, tempoInThree: 165, sounds: PIANO_TRIO,
    description: 'The bembé bell over rolling triplets',
    groove: { ...BEMBE, swing: 2, isLush: true, fills: 'triplets', inThree: BEMBE_IN_THREE, inCompound: BEMBE },
  },
  {
    name: 'Latin Jazz', tempo: 180, sounds: PIANO_TRIO,
    description: 'Mambo bell and tumbao under jazz voicings',
    groove: MAMBO,
    lift: { chords: '8- i8 -i -x> | -i -8 -i -8' },
  },
  {
    name: 'Latin/Swing', tempo: 170, sounds: PIANO_TRIO,
    description: 'Latin on the A sections, swing on the bridge',
    groove: {
      ...MAMBO,
      bass: ['R- -5 -- 8- | R- -5 -- a-', 'R- -5 8- 5-'],
      chords: ['x- -x -- .. | .x -. x- ..', 'x- -x -. .x> | -- -x -. x.'],
      drums: {
        ride: CASCARA, sideStick: '.. x. .. ..', highTom: '.. .. .. ss', kick: 's. .s .. ..', pedalHat: TWO_AND_FOUR,
      },
    },
    bridge: SWING,
  },
];
