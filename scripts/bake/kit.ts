import { COUNT_IN_KEY, type Drum, DRUMS } from '@/lib/band/drum-keys';
import { type Sound, soundOf } from '@/lib/band/sounds';
import { seededRandom } from '@/lib/music/random';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import type { BakedSound } from '@/lib/sampler/bank-file';

import { withFadedEnd, withoutLateStart } from './envelope';
import { highPass, highShelf, kWeighted } from './filters';
import { COUNT_IN, type StrokeRecipe, strokeRecipeOf } from './kit-recipes';
import { looped, type Recording } from './loop';
import { type FinishedZone, packZones } from './pack';
import { curveThrough, framesIn, gainOf, hann, levelDb, shaped } from './signal';
import type { Source } from './source';

const RELEASE_SECONDS = 0.12;
const HARD_LAYER_VELOCITY = 64;
const SOFT_TREBLE_DB = -5;
const GRAIN_FRAMES = framesIn(0.06);

function zoneOf(key: number, lowVelocity: number, recording: Recording, { loudnessDb }: StrokeRecipe): FinishedZone {
  const gainDb = loudnessDb - levelDb(kWeighted(recording.samples), 0, framesIn(0.2));
  return { lowKey: key, highKey: key, rootKey: key, lowVelocity, recording, bits: 8, gainDb };
}

function bakeStroke(source: Source, kit: Sound, key: number, recipe: StrokeRecipe): FinishedZone[] {
  const { seconds, program = kit.program, trebleDb = 0, washDb = 0, hasSoftLayer } = recipe;
  const struck = highPass(source({ bank: kit.bank, program, key, velocity: 100, seconds: seconds + 0.1 }), 28);
  const played = shaped(struck, curveThrough([framesIn(0.03), framesIn(0.25)], [1, gainOf(washDb)]));
  return (hasSoftLayer ? [SOFT_TREBLE_DB, 0] : [0]).map((layerDb, layer) => {
    const samples = withFadedEnd(withoutLateStart(highShelf(played, 3000, trebleDb + layerDb), 0.28), seconds, -54);
    return zoneOf(
      key,
      layer * HARD_LAYER_VELOCITY,
      { samples, sampleRate: SAMPLE_RATE, loopSamples: 0, loopGain: 1 },
      recipe,
    );
  });
}

/** The source has one short swirl, in its brush kit alone. Scattered grains of it make a stir of any length. */
function bakeStir(source: Source, recipe: StrokeRecipe): FinishedZone {
  const [key] = DRUMS.stir;
  const swirl = highPass(source({ ...soundOf('brush-kit'), key, velocity: 100, seconds: 0.4 }), 150);
  const random = seededRandom(key);
  const hiss = new Float32Array(framesIn(recipe.seconds) + 2 * GRAIN_FRAMES);
  for (let at = 0; at + GRAIN_FRAMES <= hiss.length; at += Math.round(GRAIN_FRAMES * (0.15 + 0.1 * random()))) {
    const from = framesIn(0.05 + 0.25 * random());
    const gain = gainOf(-levelDb(swirl, from, from + GRAIN_FRAMES));
    for (let i = 0; i < GRAIN_FRAMES; i++) hiss[at + i] += swirl[from + i] * gain * hann(i / GRAIN_FRAMES);
  }
  // The brush leans into the head and then eases, which is what marks the beat.
  const pressure = curveThrough([0, 0.012, 0.08, 0.25, 0.5].map(framesIn), [0, 0.5, 1, 0.6, 0.38]);
  const stir = shaped(hiss.subarray(GRAIN_FRAMES, -GRAIN_FRAMES), pressure);
  return zoneOf(key, 0, looped(stir, SAMPLE_RATE, 0, { seconds: 0.8, decayDbPerSecond: [0, 0] }), recipe);
}

export function bakeKit(source: Source, kit: Sound): BakedSound {
  const strokes = (Object.keys(DRUMS) as Drum[]).flatMap((drum) => {
    const recipe = strokeRecipeOf(kit.id, drum);
    return drum === 'stir' ? bakeStir(source, recipe) : bakeStroke(source, kit, DRUMS[drum][0], recipe);
  });
  return packZones([...strokes, ...bakeStroke(source, kit, COUNT_IN_KEY, COUNT_IN)], RELEASE_SECONDS);
}
