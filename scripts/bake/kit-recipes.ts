import type { Drum } from '@/lib/band/drum-keys';

export interface StrokeRecipe {
  /** The loudness of its first 200 ms at velocity 100, in decibels of full scale. */
  loudnessDb: number;
  /** The longest that it may ring. */
  seconds: number;
  /** Taken from another kit of the source. */
  program?: number;
  /** Changes everything above 3 kHz. */
  trebleDb?: number;
  /** Changes what rings after the stick's attack. */
  washDb?: number;
  /** Soft strokes get a darker recording of their own. */
  hasSoftLayer?: boolean;
}

const STANDARD_KIT = 0;

const STROKES: Record<Drum, StrokeRecipe> = {
  kick: { loudnessDb: -21, seconds: 0.5 },
  sideStick: { loudnessDb: -28, seconds: 0.22 },
  snare: { loudnessDb: -21, seconds: 0.7, hasSoftLayer: true },
  clap: { loudnessDb: -24, seconds: 0.5 },
  stir: { loudnessDb: -31, seconds: 1.6 },
  lowTom: { loudnessDb: -21, seconds: 1 },
  midTom: { loudnessDb: -21.5, seconds: 0.9 },
  highTom: { loudnessDb: -22, seconds: 0.8 },
  closedHat: { loudnessDb: -30, seconds: 0.25, hasSoftLayer: true },
  pedalHat: { loudnessDb: -30, seconds: 0.25 },
  openHat: { loudnessDb: -27, seconds: 1.3 },
  crash: { loudnessDb: -23, seconds: 3.4 },
  ride: { loudnessDb: -27, seconds: 2.4, washDb: -4 },
  rideBell: { loudnessDb: -26, seconds: 1.8 },
  tambourine: { loudnessDb: -28, seconds: 0.45 },
  cowbell: { loudnessDb: -27, seconds: 0.35 },
  highBongo: { loudnessDb: -27, seconds: 0.3 },
  lowBongo: { loudnessDb: -26, seconds: 0.35 },
  mutedConga: { loudnessDb: -27, seconds: 0.25 },
  highConga: { loudnessDb: -24, seconds: 0.5 },
  lowConga: { loudnessDb: -24, seconds: 0.55 },
  highTimbale: { loudnessDb: -24, seconds: 0.7, program: STANDARD_KIT },
  lowTimbale: { loudnessDb: -24, seconds: 0.8, program: STANDARD_KIT },
  highAgogo: { loudnessDb: -29, seconds: 0.3 },
  lowAgogo: { loudnessDb: -29, seconds: 0.35 },
  cabasa: { loudnessDb: -31, seconds: 0.2 },
  maracas: { loudnessDb: -31, seconds: 0.15 },
  shortGuiro: { loudnessDb: -31, seconds: 0.2 },
  longGuiro: { loudnessDb: -30, seconds: 0.5 },
  claves: { loudnessDb: -28, seconds: 0.15 },
  woodBlock: { loudnessDb: -28, seconds: 0.25 },
  mutedTriangle: { loudnessDb: -35, seconds: 0.25 },
  openTriangle: { loudnessDb: -31, seconds: 1.2 },
  shaker: { loudnessDb: -31, seconds: 0.25 },
  mutedSurdo: { loudnessDb: -25, seconds: 0.3 },
  openSurdo: { loudnessDb: -21, seconds: 0.9 },
};

const BY_KIT: Record<string, Partial<Record<Drum, Partial<StrokeRecipe>>>> = {
  'jazz-kit': { kick: { loudnessDb: -23, trebleDb: -5 } },
  'brush-kit': {
    kick: { loudnessDb: -23, trebleDb: -8 },
    snare: { loudnessDb: -24, hasSoftLayer: false },
    lowTom: { loudnessDb: -24, trebleDb: -6 },
    midTom: { loudnessDb: -24.5, trebleDb: -6 },
    highTom: { loudnessDb: -25, trebleDb: -6 },
    crash: { loudnessDb: -26, trebleDb: -3 },
  },
  'rock-kit': { snare: { seconds: 1 }, kick: { seconds: 0.7 } },
};

export const COUNT_IN: StrokeRecipe = { loudnessDb: -25, seconds: 0.2, program: STANDARD_KIT };

export function strokeRecipeOf(kitId: string, drum: Drum): StrokeRecipe {
  return { ...STROKES[drum], ...BY_KIT[kitId]?.[drum] };
}
