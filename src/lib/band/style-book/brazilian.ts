import type { StyleEntry } from '../style';
import { BOSSA_CLAVE, BOSSA_HANDS, BOSSA_IN_THREE, BOSSA_KICK, reversed } from './latin-figures';
import { PIANO_TRIO } from './swing-figures';

// Brazilian music is in 2/4, but most charts write it in 4/4 at twice the tempo: its sixteenths are eighths here.

export const BRAZILIAN: StyleEntry[] = [
  {
    name: 'Bossa Nova', tempo: 132, isCutTime: true, sounds: PIANO_TRIO,
    description: 'The jazz trio’s bossa, with a cross-stick clave',
    groove: {
      isLush: true, fills: 'soft',
      bass: ['R- -R v- -v', 'R- -R v- -a', 'R- -5 5- -a'],
      chords: ['x- -x -. .x> | -- x- -x -.', 'x- x- -x -x> | -- o- .x --', 'x- -x -- o. | .x -- x- ..'],
      drums: { closedHat: 'xs ss xs ss', sideStick: BOSSA_CLAVE, kick: BOSSA_KICK },
      hands: BOSSA_HANDS,
      inThree: { drums: BOSSA_IN_THREE },
    },
    lift: { drums: { ride: 'xs ss xs ss', sideStick: BOSSA_CLAVE, kick: BOSSA_KICK, pedalHat: '.. s. .. s.' } },
  },
  {
    name: 'Bossa Acoustic', tempo: 126, isCutTime: true, sounds: ['nylon-guitar', 'upright-bass', 'brush-kit'],
    description: 'Thumb and fingers on nylon strings',
    groove: {
      isLush: true, fills: 'soft',
      bass: ['R- -- v- --', 'R- -g v- -a', 'R- -- v- -g'],
      chords: ['x- c- 1c -- | 1c -- x- c-', 'x- c- 1c -x> | -- c- 1c --'],
      drums: { closedHat: 'xs sx xs sx', sideStick: 's. .s .. s. | .. s. .s ..', kick: 'o. .. s. ..' },
      hands: BOSSA_HANDS,
      inThree: { drums: BOSSA_IN_THREE },
    },
  },
  {
    name: 'Bossa Electric', tempo: 138, isCutTime: true, sounds: ['tine-piano', 'finger-bass', 'studio-kit'],
    description: 'Seventies Rio on electric piano',
    groove: {
      isLush: true, fills: 'eighths',
      bass: ['R- .R 5- .5 | R- .R 5- .a', 'R- .5 8- .a'],
      chords: ['x- x. .x -x> | -- .x -. x.', '.. x- .x -. | x- .x -- .x>'],
      drums: { closedHat: 'xs ss xs ss', sideStick: reversed(BOSSA_CLAVE), kick: 'x. .s x. .s', cabasa: '.. s. .. s.' },
      hands: { ...BOSSA_HANDS, woodBlock: '.. s. .s .. | s. .s .. s.' },
      inThree: { drums: BOSSA_IN_THREE },
    },
    lift: { drums: { ride: 'x. xs x. xs', sideStick: reversed(BOSSA_CLAVE), kick: 'x. .s x. .s', cabasa: 'so so so so' } },
  },
  {
    name: 'Samba', tempo: 200, isCutTime: true, sounds: ['nylon-guitar', 'finger-bass', 'studio-kit'],
    description: 'Surdo, shaker and a tamborim line',
    groove: {
      swing: 1.08, isLush: true, fills: 'eighths',
      bass: ['R. .. V- -R> | -. .g V- -.', 'R. .g V- .a'],
      chords: ['x- c. x- .x> | -c .c .c c.', 'x- c. xc .x> | -c .x -. c.'],
      drums: {
        closedHat: 'xs sx xs sx', sideStick: 'x. x. x. sx | .x .x .s x.', kick: 's. .o x. .o', lowTom: '.. .. s. ..',
      },
      hands: {
        shaker: 'xs sx xs sx', highBongo: 'x. x. x. sx | .x .x .s x.', mutedSurdo: 'x. .. .. .o', openSurdo: '.. .. X. ..',
      },
      inThree: {
        bass: ['R. .g V-', 'R. .g Va'],
        drums: { closedHat: 'xs sx xs', sideStick: 'x. x. sx | .x .x s.', kick: 's. .o x.', lowTom: '.. .. s.' },
        hands: { shaker: 'xs sx xs', highBongo: 'x. x. sx | .x .x s.', mutedSurdo: 'x. .. ..', openSurdo: '.. .. X.' },
      },
    },
    lift: {
      drums: {
        snare: 'so os so os', kick: 's. .o x. .o', pedalHat: '.. s. .. s.',
        highAgogo: 's. s. .. .s | .s .. .. ..', lowAgogo: '.. .. ss .. | .. .s s. s.',
      },
    },
  },
];

export const BRAZILIAN_ROOTS: StyleEntry[] = [
  {
    name: 'Baião', tempo: 196, isCutTime: true, sounds: ['accordion', 'finger-bass', 'hand-percussion'],
    standInId: 'samba', description: 'Accordion, triangle and zabumba',
    groove: {
      fills: 'eighths', pulsedSounds: ['accordion'],
      bass: ['R- -5 -- ..', 'R- -5 -- 8-', 'R- -5 -- a-'],
      chords: ['x- .x -. u. | x- .x -u x.', 'xu ux uu xu'],
      drums: {
        closedHat: 'xs .s xs .s', openHat: '.. s. .. s.', kick: 'x. .X .. ..', sideStick: '.. s. .. x. | .s .. .s x.',
      },
      hands: {
        mutedTriangle: 'xs .s xs .s', openTriangle: '.. x. .. x.', mutedSurdo: 'x. .. .. ..', openSurdo: '.. .X .. ..',
        woodBlock: '.. o. .. s. | .o .. .o s.',
      },
    },
  },
  {
    name: 'Choro Carioca', tempo: 168, isCutTime: true, sounds: ['nylon-guitar', 'upright-bass', 'hand-percussion', 'ukulele'],
    standInId: 'samba', description: 'Pandeiro, cavaquinho and running bass lines',
    groove: {
      fills: 'soft',
      bass: ['R- -. v- -. | R- -. 5a aa', 'R- -5 3a aa'],
      chords: ['rc -c v- c.', 'rc -c vc -c'],
      layer: '.x .u .. xu',
      drums: { closedHat: 'xs sx xs sx', snare: '.o .o .. o.', kick: 'o. .. s. .o' },
      hands: { tambourine: 'so os so os', mutedConga: 's. .. .. ..', lowConga: '.. .. x. .o' },
    },
  },
  {
    name: 'Afoxé', tempo: 184, isCutTime: true, sounds: ['nylon-guitar', 'finger-bass', 'hand-percussion'],
    standInId: 'samba', description: 'The ijexá bells of Bahia',
    groove: {
      isLush: true, fills: 'eighths',
      bass: ['R- .. 5- 5- | R- .. 5- a-', 'R- .R 5- 8-'],
      chords: 'xu .x -u x. | x. u. x- u.',
      drums: {
        highAgogo: 'ss .. .. .. | s. s. .. ..', lowAgogo: '.. .s .s s. | .. .. s. s.',
        closedHat: 'x. ss x. ss', kick: 'x. .. x. ..', lowTom: '.. .. .. .. | .. .. s. s.',
      },
      hands: {
        highAgogo: 'xx .. .. .. | x. x. .. ..', lowAgogo: '.. .x .x x. | .. .. x. x.',
        cabasa: 'x. ss x. ss', mutedConga: 'x. .o .. ..', lowConga: '.. .. x. x.',
      },
    },
  },
];
