import type { Groove, Kit, StyleEntry } from '../style';

export const PIANO_BAND: StyleEntry['sounds'] = ['bright-piano', 'finger-bass', 'studio-kit'];

export const BACKBEAT = '.. X. .. X.';
export const EIGHTHS = 'xs xs xs xs';
export const SIXTEENTHS = 'xoso xoso xoso xoso';
export const TRIPLETS = 'xss xss xss xss';
export const FOUR_ON_THE_FLOOR = 'X. X. X. X.';

/** A slow three has one backbeat, not a waltz's two. */
export const BALLAD_IN_THREE: Partial<Groove> = {
  drums: { closedHat: 'xs ss ss', kick: 'x. .. .o', sideStick: '.. .. x.' },
};

export const ROCK_IN_THREE: Partial<Groove> = {
  drums: { closedHat: 'xs xs xs', kick: ['X. .x ..', 'X. x. ..'], snare: '.. .. X.' },
};

/** In six-eight, the hi-hat and the chords run in threes. */
export const BALLAD_IN_SIX: Partial<Groove> = {
  bass: ['R-- --R R-- --a', 'R-- --- 5-- 5-a'],
  chords: ['x23 432 123 432', '123 432 c23 434'],
  drums: { closedHat: 'xoo soo xoo soo', sideStick: '.. x. .. x.', kick: 'x.. ..o x.. ...' },
};

export const TWELVE_EIGHT: Kit = { closedHat: TRIPLETS, snare: BACKBEAT, kick: ['X.. ..s X.. ...', 'X.. ..s X.s ..s'] };

export const ROCK_IN_SIX: Partial<Groove> = {
  bass: ['R-- --R R-- --R', 'R-- --R R-- 5-a'],
  chords: ['x-u Xuu x-u Xuu', 'xuu X-u xuu X-u'],
  drums: TWELVE_EIGHT,
};

/** The same beat with the right hand moved from the hi-hat to the ride. */
export function onTheRide({ closedHat, openHat, ...kit }: Kit): Kit {
  return { ...kit, ride: closedHat, pedalHat: '.. s. .. s.' };
}
