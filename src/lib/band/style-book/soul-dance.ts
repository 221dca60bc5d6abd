import type { Kit, StyleEntry } from '../style';
import {
  BACKBEAT, BALLAD_IN_SIX, BALLAD_IN_THREE, EIGHTHS, FOUR_ON_THE_FLOOR, onTheRide, SIXTEENTHS, TWELVE_EIGHT,
} from './backbeat-figures';

const SOUL_BEAT: Kit = {
  closedHat: EIGHTHS, snare: '.... X..? .?.. X...', kick: ['X. .x x. ..', 'X. .x .x .x'], tambourine: '.. s. .. s.',
};
const SMOOTH_BEAT: Kit = { closedHat: 'sooo sooo sooo sooo', sideStick: '.. X. .. X.', kick: 'x... ...s x... ..o.' };
const DISCO_BEAT: Kit = {
  kick: FOUR_ON_THE_FLOOR, snare: BACKBEAT, closedHat: 'xo.. xo.. xo.. xo..', openHat: '.s .s .s .s',
};
const HOUSE_BEAT: Kit = {
  kick: FOUR_ON_THE_FLOOR, clap: '.. x. .. x.', openHat: '.x .x .x .x', closedHat: 's..o s..o s..o so.o',
};

export const SOUL_DANCE: StyleEntry[] = [
  {
    name: 'Soul', tempo: 104, sounds: ['tine-piano', 'finger-bass', 'studio-kit', 'clean-guitar'],
    description: 'A melodic bass, tambourine and guitar chips',
    groove: {
      fills: 'sixteenths',
      bass: ['R--- ..5- 8-5- 6-5a', 'R--R ..3- 5--8 -5a-', 'R--- -gR- 5-6- 8-a-'],
      chords: ['-- -x -- .. | x- -x -- .x>', 'x- -. .x -o'],
      layer: '.... X... .... X...',
      drums: SOUL_BEAT,
      inCompound: { ...BALLAD_IN_SIX, drums: TWELVE_EIGHT },
    },
    lift: { drums: { ...SOUL_BEAT, snare: 'x. X. x. X.', tambourine: 'so xo so xo' } },
  },
  {
    name: 'RnB', tempo: 82, sounds: ['tine-piano', 'finger-bass', 'electronic-kit'],
    description: 'Lush chords on lazy, swung sixteenths',
    groove: {
      sixteenthSwing: 1.45, isLush: true, fills: 'soft',
      bass: ['R--- ...R ..R- -.5a', 'R--R .... 5-8- ..a-'],
      chords: ['---- ---o ---- ..o. | x--- --.. o--- -.x>-', 'x--- -..x --.. 234-'],
      drums: {
        closedHat: ['x.s. x.so x.s. x.so', 'x.so x.s. xoso x.so'], clap: '.. x. .. x.', kick: 'X... ...s ..x. ....',
      },
      inThree: BALLAD_IN_THREE,
      inCompound: BALLAD_IN_SIX,
    },
  },
  {
    name: 'Smooth', tempo: 94, sounds: ['fm-piano', 'fretless-bass', 'studio-kit'],
    description: 'Glassy keys over a soft sixteenth groove',
    groove: {
      isLush: true, fills: 'soft',
      bass: ['R--- ---R 5--- --a-', 'R--- --5- 8--5 --a-'],
      chords: ['---- --x- ---- o--- | x--- ---o ---- --x>-', 'x--- 2-3- c--- --o-'],
      drums: SMOOTH_BEAT,
      inThree: BALLAD_IN_THREE,
      inCompound: BALLAD_IN_SIX,
    },
    lift: { fills: 'sixteenths', drums: { ...onTheRide(SMOOTH_BEAT), ride: EIGHTHS, shaker: 'sooo sooo sooo sooo' } },
  },
  {
    name: 'Funk', tempo: 102, sounds: ['clean-guitar', 'slap-bass', 'studio-kit'],
    description: 'Scratch guitar and ghost notes, on the one',
    groove: {
      sixteenthSwing: 1.1, isLush: true, hasSmallGrips: true, fills: 'sixteenths',
      bass: ['R-.g 8..R ..R. 7.8g | R-.g 8..R .g5. 7.a.', 'R-.R .g8. R.g5 .78.'],
      chords: ['X.mu m.x. mu.m X.m. | X.mu m.x. .mx- ..mu', 'X-.. mux. mu.u X.mu'],
      drums: {
        closedHat: SIXTEENTHS,
        snare: ['.... X..o .o.. X..?', '.... X..o .o.o X.o.'],
        kick: ['X..s .... ..x. .s..', 'X.x. ...s ..x. ....'],
      },
    },
  },
  {
    name: 'Disco', tempo: 118, sounds: ['clean-guitar', 'finger-bass', 'studio-kit', 'strings'],
    description: 'Four on the floor and an octave bass',
    groove: {
      isLush: true, hasSmallGrips: true, fills: 'sixteenths',
      bass: ['R8 R8 R8 R8', 'R-88 R-88 R-88 R-a-'],
      chords: ['x.mu X.m. mux. X.mu', 'x.mu X.mu .ux- ..mu'],
      drums: DISCO_BEAT,
    },
    lift: { drums: { ...DISCO_BEAT, clap: '.. x. .. x.', tambourine: 'soso soso soso soso' } },
  },
  {
    name: 'House', tempo: 124, sounds: ['bright-piano', 'synth-bass', 'electronic-kit'],
    description: 'Piano stabs, claps and an offbeat bass',
    groove: {
      sixteenthSwing: 1.2, isLush: true, fills: 'eighths',
      bass: ['R.R- ..R- ..R- ..R-', 'R.R- ..R- ..R8 ..a-'],
      chords: ['X-.x -.x- ..x- .x-.', 'X-.x -.x- .x-. x-x!.'],
      drums: HOUSE_BEAT,
    },
    lift: { drums: { ...HOUSE_BEAT, shaker: 'soxo soxo soxo soxo' } },
  },
  {
    name: 'Reggae', tempo: 144, sounds: ['clean-guitar', 'finger-bass', 'studio-kit', 'drawbar-organ'],
    description: 'One drop, skank and organ bubble',
    groove: {
      // Charts at half this tempo have the skank on the offbeat eighths.
      doublesUpTo: 100,
      swing: 1.5, waitsForChanges: true, hasSmallGrips: true, fills: 'latin',
      pulsedSounds: ['drawbar-organ', 'percussive-organ', 'rock-organ'],
      bass: ['R- -R 5- 3. | R- .. vv R.', 'RR .. 35 -a'],
      chords: ['.... X... .... X...', '.. Xu .. X.'],
      layer: '.o .o .o .o',
      drums: { closedHat: ['ss xs ss xs', 'ss xs ss xos'], kick: '.. .. X. ..', sideStick: ['.. .. X. ..', '.. .s X. .s'] },
      inThree: { drums: { closedHat: 'ss xs xs', kick: '.. .. X.', sideStick: '.. .. X.' } },
    },
    lift: { drums: { closedHat: 'ss xs ss xs', kick: 'x. .. X. ..', sideStick: '.. .. X. .. | .s .. X. s.' } },
  },
];
