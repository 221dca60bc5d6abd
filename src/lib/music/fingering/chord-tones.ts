import { qualityOf } from '../chord-table';

/** Semitones above the root, which neither list holds. */
export interface ChordTones {
  /** Without one of these it is another chord. */
  defining: number[];
  /** The plain fifth of a larger chord, and a ninth that the symbol only implies. */
  optional: number[];
}

export function chordTones(qualityId: string): ChordTones {
  const { id, degrees, intervals } = qualityOf(qualityId);
  const isOptional = (degree: string): boolean => {
    if (degree === '5') return degrees.length > 2 && !degrees.includes('b6');
    return degree === '9' && !id.includes('9');
  };
  return {
    defining: intervals.filter((_, index) => !isOptional(degrees[index])),
    optional: intervals.filter((_, index) => isOptional(degrees[index])),
  };
}
