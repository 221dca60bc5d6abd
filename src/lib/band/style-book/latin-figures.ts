import type { Kit } from '../style';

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

export const BOSSA_KICK = 's. .o s. .o';
export const BOSSA_HANDS: Kit = { shaker: 'xs ss xs ss', woodBlock: 's. .s .. s. | .. s. .s ..', lowConga: 'o. .. s. ..' };
export const BOSSA_IN_THREE: Kit = { closedHat: 'so so so', sideStick: 'x. .x .. | .. x. ..', kick: 's. .. .o' };
