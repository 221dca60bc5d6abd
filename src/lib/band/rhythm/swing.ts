/**
 * The ride cymbal's ratio of long to short eighth by tempo: medians of the Jazz Trio Database (Cheston and
 * colleagues, MIT licence) from 116 BPM up, easing to a ballad's triplets below.
 */
const JAZZ_SWING: [tempo: number, ratio: number][] = [
  [60, 2], [116, 2.6], [141, 2.55], [182, 2.2], [218, 1.85], [257, 1.45], [289, 1.3],
];

export const TRIPLET_SWING = 2;

export function jazzSwingRatio(tempo: number): number {
  const above = JAZZ_SWING.findIndex(([point]) => point >= tempo);
  if (above <= 0) return JAZZ_SWING[above === 0 ? 0 : JAZZ_SWING.length - 1][1];
  const [slowTempo, slowRatio] = JAZZ_SWING[above - 1];
  const [fastTempo, fastRatio] = JAZZ_SWING[above];
  return slowRatio + ((fastRatio - slowRatio) * (tempo - slowTempo)) / (fastTempo - slowTempo);
}

export interface Swing {
  ratio: number;
  /** The length of the long and the short note together. */
  pairPulses: number;
}

/** Where a written time falls once it is swung. Triplets stay where they are. */
export function swung(pulse: number, { ratio, pairPulses }: Swing): number {
  if (ratio === 1 || (pulse * 8) % 1 !== 0) return pulse;
  const inPair = (pulse % pairPulses) / pairPulses;
  const long = ratio / (1 + ratio);
  const moved = inPair <= 0.5 ? inPair * 2 * long : long + (inPair - 0.5) * 2 * (1 - long);
  return pulse + (moved - inPair) * pairPulses;
}
