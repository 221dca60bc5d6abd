export const DRUM_GROUPS = ['kick', 'snare', 'hiHat', 'cymbals', 'percussion'] as const;
export type DrumGroup = (typeof DRUM_GROUPS)[number];

/** Every stroke that a kit holds: its General MIDI key and the level control that governs it. */
export const DRUMS = {
  kick: [36, 'kick'],
  sideStick: [37, 'snare'],
  /** A tap in the brush kit. */
  snare: [38, 'snare'],
  /** A slap in the brush kit. */
  clap: [39, 'snare'],
  /** The brush kit's swirl. */
  stir: [40, 'snare'],
  lowTom: [43, 'snare'],
  midTom: [47, 'snare'],
  highTom: [50, 'snare'],
  closedHat: [42, 'hiHat'],
  pedalHat: [44, 'hiHat'],
  openHat: [46, 'hiHat'],
  crash: [49, 'cymbals'],
  ride: [51, 'cymbals'],
  rideBell: [53, 'cymbals'],
  tambourine: [54, 'percussion'],
  cowbell: [56, 'percussion'],
  highBongo: [60, 'percussion'],
  lowBongo: [61, 'percussion'],
  mutedConga: [62, 'percussion'],
  highConga: [63, 'percussion'],
  lowConga: [64, 'percussion'],
  highTimbale: [65, 'percussion'],
  lowTimbale: [66, 'percussion'],
  highAgogo: [67, 'percussion'],
  lowAgogo: [68, 'percussion'],
  cabasa: [69, 'percussion'],
  maracas: [70, 'percussion'],
  shortGuiro: [73, 'percussion'],
  longGuiro: [74, 'percussion'],
  claves: [75, 'percussion'],
  woodBlock: [76, 'percussion'],
  mutedTriangle: [80, 'percussion'],
  openTriangle: [81, 'percussion'],
  shaker: [82, 'percussion'],
  mutedSurdo: [86, 'percussion'],
  openSurdo: [87, 'percussion'],
} as const satisfies Record<string, readonly [number, DrumGroup]>;

export type Drum = keyof typeof DRUMS;

/** The count-in's stick click. It sounds whatever the drums' level, so that the count is never lost. */
export const COUNT_IN_KEY = 31;
