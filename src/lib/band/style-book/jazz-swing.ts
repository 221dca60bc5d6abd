import type { StyleEntry } from '../style';
import {
  BRUSHES_TRIO, PIANO_TRIO, RIDE, SWING, SWING_COMPING, SWING_CONGAS, SWING_KIT, SWING_PEAK, TWO_AND_FOUR, TWO_FEEL, WALK,
} from './swing-figures';

export const JAZZ_SWING: StyleEntry[] = [
  {
    name: 'Medium Swing', tempo: 130, sounds: PIANO_TRIO,
    description: 'Walking bass, ride cymbal and conversational comping',
    groove: SWING,
    lift: SWING_PEAK,
  },
  {
    name: 'Slow Swing', tempo: 88, sounds: PIANO_TRIO,
    description: 'A lazy walk with deep triplets',
    groove: {
      ...SWING,
      chords: [
        'x- -x -- --', 'x- -- o- -x>', '.x -- -o --', 'x- -. .x --', '.. x- -- -x>', 'o. o. o. ox>', 'x- -- x- -o',
        '.x -- x- -.', 'x- -o -. o.', '.. .x -- -o',
      ],
      drums: {
        ...SWING_KIT,
        ride: ['x. xs x. xs', 'x. xs x. xs', 'xs xs x. xs', 'x. xs xs xs'],
        snare: ['.. .?. .. .??', '.?. .. .. ..', '.. .. .?o ..', '.. .? .. .o.'],
      },
    },
  },
  {
    name: 'Medium Up Swing', tempo: 176, sounds: PIANO_TRIO,
    description: 'Bright, with pushes from piano and snare',
    groove: {
      ...SWING,
      chords: [
        '.. .x .. .x!', '.. .x .. .X!', 'x. .x .. ..', '.x .. .x ..', '.x .. x. ..', 'x- -. .. .x>', '.. x. .. .x!', '.. .x -- -.',
        'x. .. .x ..', '.x -. .. .x>', '.. .X .. o.', 'x- .o .. .x!',
      ],
      drums: {
        ride: ['x. xs x. xs', 'x. xs x. xs', 'x. x. x. xs', 'x. xs x. x.', 'x. x. xs x.'],
        pedalHat: TWO_AND_FOUR,
        snare: ['.. .o .. .?', '.. .? .. .o', '.o .. .? ..', '.. .. .. .s', '.? .o .. ..', '.. .. ?. .o'],
        kick: ['o. o. o. o.', 'o. o. o. o.', 'o. o. o. .s', 'o. .s .. o.'],
      },
    },
    lift: { drums: { ...SWING_PEAK.drums, sideStick: '.. .. .. x.' } },
  },
  {
    name: 'Up Tempo Swing', tempo: 240, sounds: PIANO_TRIO,
    description: 'Bebop: a flat ride and short jabs',
    groove: {
      ...SWING,
      chords: [
        'x. .. .. ..', '.x .. .. ..', '.. .x .. ..', 'x- -. .. .x!', '.. x. .. ..', 'x. .x .. ..', '.. .X .. .x>', 'x- -- -. ..',
        '.x -- -. ..', '.. .x -- -.', '.x .. x. ..', 'o. .. .. .X!',
      ],
      drums: {
        ride: ['x. xs x. xs', 'x. xs x. xs', 'x. x. x. xs', 'x. x. x. x.'],
        pedalHat: TWO_AND_FOUR,
        snare: ['.. .. .. ..', '.. .? .. ..', '.? .. .. ..', '.. .. .o ..'],
        kick: ['.. .. .. ..', '.. .. .. ..', '.. .. .. .?', '.. .? .. ..'],
      },
    },
  },
  {
    name: 'Swing Two/Four', tempo: 140, sounds: PIANO_TRIO,
    description: 'In two for the head, walking for the solos',
    groove: { ...SWING, chords: [...SWING_COMPING, 'o. o. o. o.', 'x. .. .x -.'] },
    head: {
      bass: TWO_FEEL,
      sparseBass: 'R- -- -- --',
      busyBass: WALK,
      drums: { openHat: 's. .. s. ..', pedalHat: TWO_AND_FOUR, closedHat: '.. .s .. .s', kick: 'o. .. o. ..' },
    },
    lift: SWING_PEAK,
  },
  {
    name: 'Double Time Swing', tempo: 100, sounds: PIANO_TRIO,
    description: 'The band doubles up while the chords keep their pace',
    groove: { ...SWING, doublesUpTo: 160 },
  },
  {
    name: 'Ballad Swing', tempo: 62, sounds: BRUSHES_TRIO,
    description: 'Brushes, half notes and a triplet lilt',
    groove: {
      swing: 'jazz', isImprovised: true, isLush: true, fills: 'soft',
      bass: TWO_FEEL,
      sparseBass: 'R- -- -- --',
      busyBass: WALK,
      chords: [
        'x- -- o- --', 'x- -o -- --', 'x- -- -- o-', 'x- -- -o --', '1c -- o- --', 'x- o- -- -o', 'x- -- -34 2-', 'o- -x -- o-',
        'x- -4 o- --', '1- c- -- -o',
      ],
      drums: { ride: ['s. so s. so', 's. s. s. so', 's. so so s.'], pedalHat: '.. s. .. s.', kick: 'o. .. .. ..' },
      hands: { shaker: 'so so so so', mutedConga: '.. s. .. ..', highConga: '.. .. .. so' },
    },
    lift: { bass: ['R- -- w- w-', WALK], sparseBass: TWO_FEEL },
  },
  {
    name: 'Ballad Double Time', tempo: 60, sounds: BRUSHES_TRIO,
    description: 'A slow tune over a light, doubled swing',
    groove: {
      ...SWING, doublesUpTo: 160, fills: 'soft',
      bass: TWO_FEEL,
      sparseBass: 'R- -- -- --',
      busyBass: WALK,
      chords: ['x- -- -- --', 'x- -o -- --', '.o -- -- -.', 'x- -- -. .o>', '.. o- -- --', 'o- -- -o --', '.. .x -- --'],
      drums: { ride: ['s. xo s. xo', 's. x. s. xo'], pedalHat: '.. s. .. s.', kick: 'o. .. .. ..' },
    },
    lift: { bass: WALK, sparseBass: TWO_FEEL, busyBass: undefined },
  },
  {
    name: 'Long Notes', tempo: 100, sounds: PIANO_TRIO,
    description: 'Held chords and roots, for hearing the changes',
    groove: {
      swing: 'jazz', isLush: true, fills: 'soft',
      bass: 'R- -- -- --',
      sparseBass: 'R- -- .. ..',
      busyBass: 'R- -- 5- --',
      chords: 'x- -- -- --',
      drums: { ride: ['s. s. s. s.', 's. s. s. so'], pedalHat: '.. s. .. s.' },
    },
  },
  {
    name: 'Hard Bop', tempo: 144, sounds: ['bright-piano', 'upright-bass', 'jazz-kit'],
    description: 'A shuffling snare and bluesy riffs',
    groove: {
      ...SWING,
      chords: [
        'X- .X .. ..', 'x- -X -- -.', '.X .. x- .X!', '.. .X .. .X>', 'X. .. .x ..', '.x .. .X -.', 'x- -. xX ..', '.. X. .x ..',
        'xX .. .. .x>', 'X- -- .. x.', '.x -- .. .X!', 'X. .x .. x.',
      ],
      drums: { ride: 'x. xs x. xs', pedalHat: TWO_AND_FOUR, snare: ['oo so oo so', 'o? so o? xo'], kick: 'o. o. o. o.' },
    },
  },
  {
    name: 'Guitar Trio', tempo: 136, sounds: ['jazz-guitar', 'upright-bass', 'brush-kit'],
    description: 'Archtop comping over bass and brushes',
    groove: {
      ...SWING,
      chords: [
        'o. x. o. x.', 'o. x. o. xu', 'o. xu o. x.', 'x- -c -- ..', 'bc .. x- -.', 'x- .x .. .x>', 'o. x. .x -.', '.x -. bc ..',
        'x- -. .c ..', 'b. c. .. .x!', 'o. .x -- o.', '.c .. o. x.',
      ],
      drums: { ride: RIDE, pedalHat: TWO_AND_FOUR, kick: ['o. .. o. ..', 'o. .. .. .?'] },
    },
  },
  {
    name: 'Gypsy Jazz', tempo: 190, sounds: ['steel-guitar', 'upright-bass', 'brush-kit'],
    description: 'La pompe, with the bass in two',
    groove: {
      swing: 'jazz', isLush: true, fills: 'taps',
      bass: ['R- .. v- ..', 'R- .. v- a-', 'R- .. a- a-'],
      busyBass: WALK,
      chords: ['o--. X... o--. X...', 'o--. X... o--. X.u-', 'o--. X.u- o--. X...'],
      drums: { ride: 'o. s. o. s.', pedalHat: '.. s. .. s.' },
      inThree: { bass: 'R- -. .. | v- -. ..', chords: ['r- x. x. | v- x. x.', 'r- xu x.'] },
    },
    lift: { bass: WALK, sparseBass: 'R- .. w- ..', busyBass: undefined },
  },
  {
    name: 'Trad Jazz', tempo: 170, sounds: ['banjo', 'tuba', 'jazz-kit'],
    description: 'Banjo, tuba and press rolls',
    groove: {
      swing: 'jazz', fills: 'march',
      bass: ['R- .. v- ..', 'R- .. a- a-', 'R- 3- 5- a-'],
      chords: ['x. x. x. x.', 'x. xu x. x.', 'x. x. xu xu'],
      drums: { snare: ['s. soo s. soo', 's. soo so xo'], kick: 's. .. s. ..', pedalHat: TWO_AND_FOUR },
      hands: { woodBlock: ['x. xs x. xs', 'xs .x s. x.'], lowConga: 's. .. s. ..', cabasa: TWO_AND_FOUR },
    },
    lift: { drums: { ride: 'x. xs x. xs', snare: '.. x. .. x.', kick: 's. o. s. o.' } },
  },
  {
    name: 'New Orleans Swing', tempo: 126, sounds: ['bright-piano', 'upright-bass', 'jazz-kit'],
    description: 'Stride piano and the big four',
    groove: {
      swing: 2, isLush: true, fills: 'march',
      bass: ['R- -. 5- -. | R- -. 5- a-', 'R- 3- 5- a-'],
      chords: ['r- x. v- x. | r- xu .c X.', 'r- x. vc .x>'],
      drums: {
        ride: 'x. xs x. xs',
        snare: 'o. so o. so | o. so .o X.',
        kick: 's. .. s. .. | s. .. s. x.',
        pedalHat: TWO_AND_FOUR,
      },
      hands: SWING_CONGAS,
    },
    lift: { bass: WALK, sparseBass: TWO_FEEL },
  },
  {
    name: 'Second Line', tempo: 176, sounds: ['bright-piano', 'tuba', 'jazz-kit'],
    description: 'A parade snare, halfway between straight and swung',
    groove: {
      swing: 1.45, isLush: true, fills: 'march',
      bass: ['R- -3 -- 5- | R- 8- 5- a-', 'R- -5 -- 8- | R- .5 -- a-'],
      chords: ['x- .x -. x. | .. x. x- ..', 'x- .x -. .x> | -- x. .c x.'],
      drums: {
        snare: ['xo ox oo xo | oo xo xo ooo', 'xo ox oo xo | ox ox oo Xo'],
        kick: 'x. .x .. x. | .. s. x. .s',
        pedalHat: TWO_AND_FOUR,
      },
    },
  },
];
