import type { Groove, Kit } from '../style';

/** The same two bars, begun from the other side of the clave. */
export function reversed(pattern: string): string {
  return pattern.split(' | ').reverse().join(' | ');
}

export const SON_CLAVE = '.. x. x. .. | x. .x .. x.';
export const CASCARA = 'x. x. sx .s | x. sx .s .s';
export const MAMBO_BELL = 'x. x. sx sx | .s xs x. sx';
export const BOSSA_CLAVE = 'x. .x .. x. | .. x. .x ..';

/** The bass leaves the downbeat empty and takes each new chord on the beat before it. */
export const TUMBAO = '-- -5> -- R>-';

export const CONGA_TUMBAO: Kit = { mutedConga: 'oo xo oo ..', highConga: '.. .. .. xx' };
export const MARTILLO: Kit = { highBongo: 'xo so xo .o', lowBongo: '.. .. .. x.' };

const BEMBE_BELL = 's.s .ss .s. s.s';

/** What an Afro-Cuban band plays in triplets. */
export const BEMBE: Pick<Groove, 'bass' | 'chords' | 'drums' | 'hands'> = {
  bass: ['R-- --5 8-- 5-a', 'R-5 --8 --- 5--'],
  chords: ['x-- --x --- .o.', 'x-o --x --. x-x>', '..x --- x-o ---'],
  drums: {
    rideBell: BEMBE_BELL,
    sideStick: '... s.. ... ...',
    highTom: '... ... ... s..',
    lowTom: '... ... ... .os',
    kick: 's.. ... ... ..o',
    pedalHat: 's. s. s. s.',
  },
  hands: {
    cowbell: BEMBE_BELL, shaker: 'x.s x.s x.s x.s', mutedConga: 'o.. xo. o.. ...', highConga: '... ..s ... xs.',
    lowConga: '... ... .ss ...',
  },
};

const BEMBE_BELL_IN_THREE = 's. s. ss | .s .s .s';

/** In three-four, the bell's twelve pulses are the even eighths of two bars, with the feet in dotted quarters. */
export const BEMBE_IN_THREE: Partial<Groove> = {
  swing: 1, fills: 'latin',
  bass: ['R- -5 -- | R- 5- 8a', 'R- -5 -a'],
  chords: ['x- -- -x | -- -. o.', 'x- o- -x | -- x- -x>', '.. x- -. | x- o- --'],
  drums: {
    rideBell: BEMBE_BELL_IN_THREE,
    sideStick: '.. .s .. | .. .. ..',
    highTom: '.. .. .. | .. .s ..',
    lowTom: '.. .. .. | .. .. os',
    kick: 's. .. .. | .. .. .o',
    pedalHat: 's. .s ..',
  },
  hands: {
    cowbell: BEMBE_BELL_IN_THREE, shaker: 'x. sx .s', mutedConga: 'o. .x o. | o. .. ..', highConga: '.. .. .s | .. .x s.',
    lowConga: '.. .. .. | .s s. ..',
  },
};

export const BOSSA_KICK = 's. .o s. .o';
export const BOSSA_HANDS: Kit = { shaker: 'xs ss xs ss', woodBlock: 's. .s .. s. | .. s. .s ..', lowConga: 'o. .. s. ..' };
export const BOSSA_IN_THREE: Kit = { closedHat: 'so so so', sideStick: 'x. .x .. | .. x. ..', kick: 's. .. .o' };
