import type { Kit, StyleEntry } from '../style';
import { BACKBEAT, EIGHTHS, onTheRide, PIANO_BAND, TRIPLETS } from './backbeat-figures';
import { TWO_FEEL, WALK } from './swing-figures';

const SHUFFLE_BEAT: Kit = {
  closedHat: EIGHTHS, snare: ['.. X. .. X.', '.? X. .? Xo'], kick: ['X. .. X. ..', 'X. .s X. .s'],
};
const DOUBLE_SHUFFLE: Kit = { closedHat: EIGHTHS, snare: 'oo Xo oo Xo', kick: 'x. .. x. ..' };

export const BLUES: StyleEntry[] = [
  {
    name: 'Shuffle', tempo: 116, sounds: PIANO_BAND,
    description: 'The classic triplet shuffle with a boogie line',
    groove: {
      swing: 2, isLush: true, fills: 'triplets',
      bass: ['R- 3- 5- 6- | 7- 6- 5- 3-', 'R- 3- 5- 6- | 7- 6- 5- a-'],
      chords: ['x- .x -. .. | x- .x -. .x>', 'bc bc bc bc', '.x .. x- uuu'],
      drums: SHUFFLE_BEAT,
    },
    lift: { chords: ['bc bc bc bc', 'Xuu xuu x- .x>'], drums: onTheRide(SHUFFLE_BEAT) },
  },
  {
    name: 'Slow Blues', tempo: 58, sounds: ['grand-piano', 'finger-bass', 'studio-kit'],
    description: 'Late-night triplets',
    groove: {
      swing: 2, isLush: true, fills: 'triplets',
      bass: ['R-R 3-- 5-- 6-5', 'R-- --R 5-- 5aa', 'R-R 3-3 5-5 8-a'],
      chords: ['x-- --o --- 234 | x-- o.. x-u uuu', 'x-- -34 c-- --x>'],
      drums: {
        ride: ['xoo xoo xoo xoo', 'xoo xoo xoo xos'], snare: '... x.. ... x.?', kick: 'x.. ..s x.. ..o', pedalHat: '.. s. .. s.',
      },
    },
    lift: { chords: 'xuu Xuu xuu Xuu', drums: { ride: TRIPLETS, snare: BACKBEAT, kick: 'X.s ..s X.s ..s' } },
  },
  {
    name: 'Chicago Blues', tempo: 104, sounds: ['clean-guitar', 'finger-bass', 'studio-kit'],
    description: 'A low boogie guitar and a double shuffle',
    groove: {
      swing: 2.2, fills: 'triplets',
      bass: ['RR 88 77 55', 'RR 88 77 5a'],
      chords: ['Pp ss pp ss', 'Pp ss pp uuu'],
      drums: DOUBLE_SHUFFLE,
    },
    lift: { drums: onTheRide(DOUBLE_SHUFFLE) },
  },
  {
    name: 'Gospel', tempo: 84, sounds: ['grand-piano', 'finger-bass', 'studio-kit', 'drawbar-organ'],
    description: 'Church piano, organ and tambourine',
    groove: {
      swing: 2, isLush: true, fills: 'triplets',
      bass: ['R-- --- 5-6 8-5 | R-- --- 3-5 aaa', 'R-- 3-- 5-- aaa'],
      chords: ['X-b c-- x-b c-u', 'X-- 234 x-- c-x>'],
      drums: { closedHat: 'x. xs x. xs', snare: '.. x. .. X.', kick: 'X. .s x. ..', tambourine: '.. x. .. xs' },
      inThree: { bass: ['R-- --- 5-a', 'R-- 3-- 5-a'] },
    },
    lift: {
      drums: { ride: EIGHTHS, snare: BACKBEAT, clap: '.. x. .. x.', kick: 'X. .s X. .s', tambourine: 'soo xoo soo xoo' },
    },
  },
];

export const ROADHOUSE_BLUES: StyleEntry[] = [
  {
    name: 'Boogie-Woogie', tempo: 160, sounds: ['bright-piano', 'upright-bass', 'jazz-kit'], standInId: 'shuffle',
    description: 'Eight to the bar',
    groove: {
      swing: 1.7, isLush: true, fills: 'march',
      bass: 'R8 33 55 65 | 78 66 55 3a',
      chords: ['Xp sX -p ss | Xp ss uuu X.', 'xuu xuu Xp .X>'],
      drums: { snare: 'so xo so xo', kick: 's. s. s. s.', pedalHat: '.. x. .. x.' },
    },
    lift: { drums: { ride: 'x. xs x. xs', snare: '.o X. .o X.', kick: 'x. s. x. s.' } },
  },
  {
    name: 'Texas Shuffle', tempo: 128, sounds: ['driven-guitar', 'finger-bass', 'rock-kit'], standInId: 'shuffle',
    description: 'Upstrokes on every offbeat over a walking bass',
    groove: {
      swing: 2.3, isLush: true, fills: 'triplets',
      bass: WALK,
      sparseBass: TWO_FEEL,
      chords: ['bc mu bc mu', 'bc mu bc uuu'],
      drums: { ride: 'x. x. x. x.', snare: 'os Xs os Xs', kick: 'x. x. x. x.' },
    },
  },
  {
    name: 'Funky Blues', tempo: 100, sounds: ['clean-guitar', 'finger-bass', 'studio-kit', 'percussive-organ'],
    standInId: 'chicago-blues',
    description: 'A boogaloo beat with ninth-chord stabs',
    groove: {
      isLush: true, hasSmallGrips: true, fills: 'sixteenths',
      bass: ['R--R ..5- 7-8- .75.', 'R--R ..3- 5-7- 8.a-'],
      chords: ['X-.. x..u ..x- -.m. | X-.. x..u .m.. X-mu', 'X-.. ..x- -... xux.'],
      drums: {
        closedHat: EIGHTHS, snare: '.... X..s .s.. ..X. | .o.. X..s .s.. X..?', kick: 'X.x. .... ..x. .... | X.x. .... ..xs ..s.',
      },
    },
  },
];
