import type { Groove, Kit, StyleEntry } from '../style';

export const PIANO_TRIO: StyleEntry['sounds'] = ['grand-piano', 'upright-bass', 'jazz-kit'];
export const BRUSHES_TRIO: StyleEntry['sounds'] = ['mellow-piano', 'upright-bass', 'brush-kit'];

export const WALK = 'R- w- w- w-';
export const TWO_FEEL = ['R- -- w- --', 'R- -- w- --', 'R- -g w- --', 'R- -- w- -w', 'R- -- w- w-'];

export const RIDE = ['x. xs x. xs', 'x. xs x. xs', 'x. xs x. xs', 'x. x. x. xs', 'x. xs x. x.', 'x. xs xs x.', 'xs x. x. xs'];
export const TWO_AND_FOUR = '.. x. .. x.';

export const SWING_KIT: Kit = {
  ride: RIDE,
  pedalHat: TWO_AND_FOUR,
  snare: ['.. .? .. ..', '.. .. .? ..', '.? .. .. .?', '.. .o .. ?.', '.. .. .o ..', '.. .. .. .?', '.? .. ?. ..', '.. .. .?? ..'],
  kick: ['o. .. .. ..', 'o. .. .. ..', 'o. .. .. .?', 'o. .? .. ..', 'o. .. ?. ..'],
};

/** At the top of the build, the drummer talks back with snare and bass drum. */
export const SWING_PEAK: Partial<Groove> = {
  drums: {
    ...SWING_KIT,
    snare: ['.. .s .. .?', '.? .. .s ..', '.s .. ?. .s', '.. .o .. s.', '.. s. .s ..', '.? .. .os ..', '.. .? .. .x'],
    kick: ['o. .. o. ..', 'o. .. .. .s', 'o. .s .. ..', 'o. .. o. .?', 'o. .. .s ..'],
  },
};

export const SWING_CONGAS: Kit = {
  shaker: 'xs Xs xs Xs',
  mutedConga: 'o. x. o. ..',
  highConga: ['.. .. .. xs', '.. .. .. xs', '.. .. .s x.'],
  lowConga: ['.. .. .. ..', '.. .. .. ..', '.. .? .. ..'],
};

export const SWING_COMPING = [
  'x- .x .. ..', 'x. .x -- -.', '.x .. x- -.', '.x .. .x ..', '.. .x -- .x!', 'x- -. .. .x>', '.x -- -. .x>', '.. x. .x -.',
  'x- -- -x ..', '.. .x .. x.', 'o. .x .. .X!', '.x -. .. o.', 'x- -o -- -x>', '.. x- .. .x>', 'x- -- o. ..', '.X .. .. .x!',
];

export const WALTZ: Partial<Groove> = {
  sparseBass: ['R- -- --', 'R- -- --', 'R- -- w-', 'R- -w --'],
  chords: [
    'x- .x ..', '.x .. x.', 'x- -x --', '.x -- -.', 'x- -. .x>', '.. x. .x!', 'x- -- o.', '.x .. .x>', 'x. .x -.', '.o .x ..',
  ],
  drums: {
    ride: ['x. xs x.', 'x. xs x.', 'x. x. xs', 'xs .x x.'],
    pedalHat: ['.. x. ..', '.. x. s.'],
    snare: ['.? .. ?.', '.. .? ..', '.. .. .?', '.o .. ..'],
    kick: ['s. .. ..', 'o. .? ..'],
  },
};

export const SWING: Groove = {
  swing: 'jazz',
  isImprovised: true,
  isLush: true,
  bass: WALK,
  sparseBass: TWO_FEEL,
  chords: SWING_COMPING,
  drums: SWING_KIT,
  hands: SWING_CONGAS,
  fills: 'swing',
  inThree: WALTZ,
};
