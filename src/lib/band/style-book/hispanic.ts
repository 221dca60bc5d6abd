import type { StyleEntry } from '../style';
import { BEMBE, CASCARA, CONGA_TUMBAO, MAMBO_BELL, MARTILLO, reversed, SON_CLAVE, TUMBAO } from './latin-figures';

const SON_HANDS = { ...CONGA_TUMBAO, claves: SON_CLAVE, lowConga: '.. .. .. .. | .. .s s. ..' };

export const HISPANIC: StyleEntry[] = [
  {
    name: 'Bolero', tempo: 92, sounds: ['nylon-guitar', 'upright-bass', 'hand-percussion'],
    description: 'Slow and romantic, with maracas and bongos',
    groove: {
      isLush: true, fills: 'soft',
      bass: ['R- -- 3- 5-', 'R- -- 5- a-'],
      chords: ['x-uu cc rc vc', 'rc -c rc vc'],
      drums: {
        closedHat: 'x.ss ss xs ss', sideStick: '.. s. .. ..', highTom: '.. .. .s ..', midTom: '.. .. .. ss', kick: 's. .. o. o.',
      },
      hands: { maracas: 'x.ss ss xs ss', highBongo: 'so oo s. ..', highConga: '.. .. .s .s', lowConga: '.. .. .. x.' },
    },
  },
  {
    name: 'Cha Cha Cha', tempo: 120, sounds: ['bright-piano', 'upright-bass', 'studio-kit'],
    description: 'Cowbell, güiro and an offbeat piano',
    groove: {
      isLush: true, fills: 'latin',
      bass: ['R- -. 5- 8- | R- -5 5- a-', 'R- -. 5- 55'],
      chords: ['x. x. bc .c | bc .c b. xx', 'xb cb cb cb'],
      drums: {
        cowbell: 's. s. s. s.', longGuiro: 's. .. s. ..', shortGuiro: '.. ss .. ss', sideStick: '.. x. .. ..',
        highTom: '.. .. .. ss', kick: 's. .. s. ..',
      },
      hands: { ...CONGA_TUMBAO, cowbell: 's. s. s. s.', longGuiro: 'x. .. x. ..', shortGuiro: '.. ss .. ss' },
      inCompound: BEMBE,
    },
  },
  {
    name: 'Son Montuno 2-3', tempo: 176, isCutTime: true, sounds: ['bright-piano', 'upright-bass', 'hand-percussion'],
    description: 'Piano montuno and tumbao in 2-3 clave',
    groove: {
      isMontuno: true, fills: 'latin',
      bass: TUMBAO,
      chords: ['8- i8 -i -8> | -i -8 -i -8', '8- i8 -i -8> | -i 8i -8 -i'],
      drums: { claves: SON_CLAVE, closedHat: CASCARA, highTom: '.. .. .. ss', kick: '.. .s .. o.' },
      hands: { ...SON_HANDS, maracas: 'x. ss x. ss' },
      inCompound: BEMBE,
    },
    lift: {
      drums: { claves: SON_CLAVE, cowbell: MAMBO_BELL, highTom: '.. .. .. ss', kick: '.. .x .. s.' },
      hands: { ...SON_HANDS, cowbell: 'x. s. x. ss | x. ss x. ss' },
    },
  },
  {
    name: 'Son Montuno 3-2', tempo: 168, isCutTime: true, sounds: ['steel-guitar', 'upright-bass', 'hand-percussion'],
    description: 'A tres guajeo and bongos in 3-2 clave',
    groove: {
      isMontuno: true, hasSmallGrips: true, fills: 'latin',
      bass: 'R- -5> -- R>- | -- -5> -- 8-',
      chords: ['-3 -8 -4 -3 | 8- 34 -3 -8>', '-3 48 -i -3 | 8- i8 -i -8>'],
      drums: { claves: reversed(SON_CLAVE), closedHat: reversed(CASCARA), midTom: '.. .. .. s.', kick: '.. .s .. o.' },
      hands: { ...MARTILLO, claves: reversed(SON_CLAVE), maracas: 'xs ss xs ss' },
      inCompound: BEMBE,
    },
    lift: {
      drums: { claves: reversed(SON_CLAVE), cowbell: reversed(MAMBO_BELL), midTom: '.. .. .. ss', kick: '.. .s .. o.' },
      hands: { ...CONGA_TUMBAO, claves: reversed(SON_CLAVE), cowbell: 'x. ss x. ss | x. s. x. ss' },
    },
  },
  {
    name: 'Tango', tempo: 120, isCutTime: true, sounds: ['accordion', 'upright-bass', 'brush-kit'],
    description: 'Marcato in four, with the síncopa',
    groove: {
      fills: 'taps', pulsedSounds: ['accordion'],
      bass: ['R. v. R. v. | R. v. R. .a', 'RR -. v. R.'],
      chords: ['X. o. X. o. | X. o. X. .u', 'oX -. x. x.'],
      drums: { snare: 's. o. s. o. | s. o. s. .s', kick: 's. .. s. ..' },
    },
    lift: { bass: 'R- -v -- R-', chords: 'X- .X -. x.', drums: { snare: 'xo ox oo xo', kick: 'x. .s .. s.' } },
  },
];
