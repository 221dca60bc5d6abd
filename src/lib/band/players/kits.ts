import type { Drum } from '../drum-keys';
import type { Scene } from '../scene';

/** One stroke on one drum, before swing. */
export interface Blow {
  drum: Drum;
  at: number;
  level: number;
}

type Translation = Partial<Record<Drum, [Drum, weight: number]>>;

const BRUSHED: Translation = {
  ride: ['snare', 0.72],
  closedHat: ['snare', 0.56],
  openHat: ['pedalHat', 1],
  rideBell: ['ride', 0.8],
  crash: ['ride', 1],
  kick: ['kick', 0.85],
  highTimbale: ['snare', 1],
  lowTimbale: ['midTom', 1],
};

const BY_HAND: Translation = {
  kick: ['lowConga', 1],
  snare: ['highConga', 1],
  clap: ['tambourine', 1],
  sideStick: ['mutedConga', 1.1],
  highTom: ['highBongo', 1],
  midTom: ['lowBongo', 1],
  lowTom: ['lowConga', 1],
  highTimbale: ['highBongo', 1],
  lowTimbale: ['lowBongo', 1],
  closedHat: ['shaker', 0.9],
  pedalHat: ['cabasa', 0.8],
  openHat: ['cabasa', 1],
  ride: ['shaker', 0.9],
  rideBell: ['cowbell', 0.8],
  crash: ['openTriangle', 0.8],
};

/** From here up a snare stroke is a backbeat, which brushes slap. */
const SLAP_LEVEL = 90;
const GHOST_LEVEL = 55;
const STIR_LEVEL = 58;
const FASTEST_STIR_A_BEAT_TEMPO = 110;

function translated(blow: Blow, translation: Translation): Blow {
  const [drum, weight] = translation[blow.drum] ?? [blow.drum, 1];
  return { drum, at: blow.at, level: blow.level * weight };
}

/** One circle of the left hand lasts a beat, or two when the tempo is up. */
export function stirPulses({ tempo, pulses }: Scene): number {
  return tempo <= FASTEST_STIR_A_BEAT_TEMPO ? 1 : pulses % 2 === 0 ? 2 : pulses % 3 === 0 ? 3 : 1;
}

/** The left hand stirs, and the right taps the snare where it would ride. */
export function withBrushes(blows: Blow[], scene: Scene): Blow[] {
  const brushed = blows.map((blow): Blow => (
    blow.drum === 'snare' && blow.level >= SLAP_LEVEL
      ? { ...blow, drum: 'clap', level: blow.level * 0.85 }
      : translated(blow, BRUSHED)
  ));
  for (let at = 0; at < scene.pulses; at += stirPulses(scene)) brushed.push({ drum: 'stir', at, level: STIR_LEVEL });
  return brushed;
}

/** Congas take the kick and snare, with the ghost notes muted, and a shaker keeps time. */
export function withHands(blows: Blow[]): Blow[] {
  return blows.map((blow) => (
    blow.drum === 'snare' && blow.level < GHOST_LEVEL ? { ...blow, drum: 'mutedConga' } : translated(blow, BY_HAND)
  ));
}
