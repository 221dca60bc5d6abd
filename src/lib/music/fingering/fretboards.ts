export type Fretboard = 'guitar' | 'ukulele' | 'banjo';

export interface Neck {
  /** MIDI notes of the open strings, in the order of a down-stroke. */
  tuning: readonly number[];
  /** The most frets between the first and the little finger. */
  span: number;
}

/** The highest fret that a grip uses. Every shape fits below it in every key. */
export const LAST_FRET = 15;

export const NECKS: Record<Fretboard, Neck> = {
  guitar: { tuning: [40, 45, 50, 55, 59, 64], span: 3 },
  ukulele: { tuning: [67, 60, 64, 69], span: 4 },
  // Plectrum tuning: C G B D.
  banjo: { tuning: [48, 55, 59, 62], span: 4 },
};

/** One entry a string. Null is not played; 0 is open. */
export type Frets = (number | null)[];

export interface Grip {
  frets: Frets;
  /** One entry a string: 1 (index) to 4 (little), or 0. A finger on several strings is a barre. */
  fingers: number[];
  /** MIDI notes of the sounding strings, in string order. */
  keys: number[];
}

export function gripOn({ tuning }: Neck, frets: Frets, fingers: number[]): Grip {
  const keys: number[] = [];
  frets.forEach((fret, string) => {
    if (fret !== null) keys.push(tuning[string] + fret);
  });
  return { frets, fingers, keys };
}

/** The lowest stopped fret; 0 where every string is open. */
export function positionOf(frets: Frets): number {
  let lowest = 0;
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret && (lowest === 0 || fret < lowest)) lowest = fret;
  }
  return lowest;
}
