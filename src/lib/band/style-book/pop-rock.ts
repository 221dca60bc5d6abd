import type { Kit, StyleEntry } from '../style';
import {
  BACKBEAT, BALLAD_IN_SIX, BALLAD_IN_THREE, EIGHTHS, onTheRide, PIANO_BAND, ROCK_IN_SIX, ROCK_IN_THREE, TWELVE_EIGHT,
} from './backbeat-figures';

const POP_BEAT: Kit = { closedHat: EIGHTHS, snare: BACKBEAT, kick: ['X. .x x. ..', 'X. .x .x ..'] };
const ROCK_BEAT: Kit = { closedHat: 'Xx Xx Xx Xx', snare: BACKBEAT, kick: ['X. .. Xx ..', 'X. .x Xx ..', 'Xx .. Xx .x'] };
const SLOW_ROCK_BEAT: Kit = {
  closedHat: EIGHTHS, snare: '.... X..? .... X...', kick: ['X... ...s X.x. ....', 'X..s ..x. X... ..x.'],
};
const TWIST: Kit = { closedHat: EIGHTHS, snare: '.. Xx .. X.', kick: 'X. .. X. ..' };

export const POP_ROCK: StyleEntry[] = [
  {
    name: 'Pop', tempo: 108, sounds: PIANO_BAND,
    description: 'Pushed piano chords over a plain backbeat',
    groove: {
      fills: 'sixteenths',
      bass: ['R- -R R- --', 'R- -R R- 5a', 'R- -R -R -a'],
      chords: ['x- cb -c c- | x- cb -c -x>', 'x- -x -- x-'],
      drums: POP_BEAT,
      inThree: ROCK_IN_THREE,
      inCompound: ROCK_IN_SIX,
    },
    lift: { chords: ['xb cb xb cb', 'xb cb xb cx>'], drums: { ...POP_BEAT, tambourine: 'oo xo oo xo' } },
  },
  {
    name: 'Pop Ballad', tempo: 70, sounds: ['grand-piano', 'finger-bass', 'studio-kit', 'strings'],
    description: 'Broken chords, strings and a cross-stick',
    groove: {
      fills: 'soft',
      bass: ['R- -- -R --', 'R- -R 5- -a'],
      chords: ['x2 34 c2 32', '12 34 32 43'],
      drums: { closedHat: 'so so so so', sideStick: '.. x. .. x.', kick: 'x. .. .s ..' },
      inThree: BALLAD_IN_THREE,
      inCompound: BALLAD_IN_SIX,
    },
    lift: {
      fills: 'sixteenths',
      bass: ['R- -R R- --', 'R- -R 5- 8a'],
      chords: 'x- c1 x- c1',
      drums: { ride: 'xs xs xs xs', snare: '.. x. .. x.', kick: 'x. .s x. ..' },
    },
  },
  {
    name: 'Rock', tempo: 120, sounds: ['driven-guitar', 'pick-bass', 'rock-kit'],
    description: 'Power chords, driving eighths and a big backbeat',
    groove: {
      fills: 'sixteenths',
      bass: ['RR RR RR RR', 'RR RR RR 5a'],
      chords: ['P- gp pp gp | P- gp pP g-', 'Pp gP -p gp'],
      drums: ROCK_BEAT,
      inThree: { ...ROCK_IN_THREE, chords: 'P- pp gp' },
      inCompound: { ...ROCK_IN_SIX, chords: 'Ppp gpp Ppp gpp' },
    },
    lift: { chords: ['P- gP PP gP', 'P- -g P- gP'], drums: onTheRide(ROCK_BEAT) },
  },
  {
    name: 'Slow Rock', tempo: 74, sounds: ['steel-guitar', 'finger-bass', 'rock-kit'],
    description: 'A broad strum over a heavy beat',
    groove: {
      fills: 'sixteenths',
      bass: ['R--- ---R R-R- ----', 'R--- ---R R-5- 8-a-'],
      chords: ['x--- X--u x-o- X-ou', 'x-o- X-ou -uo- X-ou'],
      drums: SLOW_ROCK_BEAT,
      inThree: ROCK_IN_THREE,
      inCompound: ROCK_IN_SIX,
    },
    lift: { drums: onTheRide(SLOW_ROCK_BEAT) },
  },
  {
    name: 'Rock 12/8', tempo: 66, sounds: PIANO_BAND,
    description: 'Fifties triplets for a slow dance',
    groove: {
      swing: 2, fills: 'triplets',
      bass: ['R-- --R 3-- 5--', 'R-- --R 5-- 53a'],
      chords: 'xuu cuu xuu cuu',
      drums: TWELVE_EIGHT,
    },
    lift: { drums: onTheRide(TWELVE_EIGHT) },
  },
  {
    name: 'Rock ’n’ Roll', tempo: 164, sounds: ['bright-piano', 'upright-bass', 'studio-kit'],
    description: 'Pounding eighths and a boogie bass',
    groove: {
      swing: 1.15, fills: 'eighths',
      bass: 'R- 3- 5- 6- | 8- 6- 5- 3-',
      chords: ['xu Xu cu Xu', 'xu Xu cX .x>'],
      drums: TWIST,
    },
    lift: { drums: onTheRide(TWIST) },
  },
  {
    name: 'Country', tempo: 124, sounds: ['steel-guitar', 'finger-bass', 'studio-kit'],
    description: 'Boom-chick with walk-ups',
    groove: {
      swing: 1.2, fills: 'eighths',
      bass: ['R- -. v- -.', 'R- a- a- a-', 'R- -. a- a-'],
      chords: ['r- c- v- cu', 'r- cu vu cu'],
      drums: { closedHat: 'x. xs x. xs', sideStick: '.. X. .. X.', kick: 'x. .. x. ..' },
      inThree: { bass: ['R- -- .. | v- -- ..', 'R- a- a-'], chords: 'r- c- cu | v- c- cu' },
    },
    lift: { drums: { closedHat: EIGHTHS, snare: '.. X. .. X?', kick: 'X. .. X. ..' } },
  },
  {
    name: 'Bluegrass', tempo: 220, isCutTime: true, sounds: ['banjo', 'upright-bass', 'hand-percussion', 'steel-guitar'],
    description: 'Banjo rolls and an offbeat chop',
    groove: {
      fills: 'taps',
      bass: ['R- .. v- ..', 'R- .. a- a-', 'R- a- a- a-'],
      chords: ['23 42 34 24 | 13 42 34 32', '23 14 23 14'],
      layer: '.... X... .... X...',
      drums: { closedHat: 'o. xo o. xo' },
      inThree: { bass: 'R- .. .. | v- .. ..', chords: '23 42 34 | 13 42 34' },
    },
  },
  {
    name: 'Folk', tempo: 100, sounds: ['steel-guitar', 'upright-bass', 'hand-percussion'],
    description: 'Fingerpicking that opens into a strum',
    groove: {
      fills: 'soft',
      bass: ['R- -- v- --', 'R- -- v- a-'],
      chords: ['r- 24 v3 24', 'r4 23 v4 2-'],
      drums: { closedHat: 'so so so so', sideStick: '.. s. .. s.', kick: 's. .. s. ..' },
      hands: { shaker: 'so xo so xo', lowConga: 's. .. o. ..', tambourine: '.. .. .. s.' },
      inThree: { ...BALLAD_IN_THREE, bass: 'R- -- -- | v- -- --', chords: 'r2 34 32 | v2 34 32' },
      inCompound: { ...BALLAD_IN_SIX, hands: { shaker: 'xoo soo xoo soo', lowConga: 's. .. o. ..' } },
    },
    lift: { chords: 'x- xu -u xu', hands: { shaker: 'so xo so xo', lowConga: 's. .o o. ..', tambourine: '.. s. .. s.' } },
  },
];
