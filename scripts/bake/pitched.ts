import type { Sound } from '@/lib/band/sounds';
import type { BakedSound } from '@/lib/sampler/bank-file';

import { openingLoudnessDb, withEvenDecays, withFadedEnd, withoutLateStart } from './envelope';
import { highPass, highShelf, throughPhoneSpeaker } from './filters';
import { looped, type Recording } from './loop';
import { type FinishedZone, packZones } from './pack';
import { type PitchedRecipe, recipeOf } from './pitched-recipes';
import { fittingRate, resampled } from './resample';
import { framesIn, hertzOf, levelDb } from './signal';
import type { Source } from './source';
import { tuningSpeed } from './tuning';

const ZONE_KEYS = 3;
const HARD_LAYER_VELOCITY = 80;
const RATE_ERROR_DB = -46;
/** How much of a bass note a phone's speaker must get. */
const PHONE_SHARE_DB = -9;
const MAX_LIFT_DB = 14;

/** Lifts the overtones of a bass note until a phone can play enough of it. */
function audibleOnPhones(note: Float32Array): Float32Array {
  const opening = note.subarray(0, framesIn(0.5));
  const shareDb = (signal: Float32Array): number => levelDb(throughPhoneSpeaker(signal)) - levelDb(signal);
  let liftDb = 0;
  while (liftDb < MAX_LIFT_DB && shareDb(highShelf(opening, 190, liftDb)) < PHONE_SHARE_DB) liftDb += 0.5;
  return highShelf(note, 190, liftDb);
}

function playNote(source: Source, sound: Sound, recipe: PitchedRecipe, key: number, velocity: number): Float32Array {
  const { seconds, transposition = 0, isLeftOnly, onsetShare } = recipe;
  const played = source({ ...sound, key: key + transposition, velocity, seconds: seconds + 0.3, isLeftOnly });
  // Nothing musical lies this far under the note: only thumps and rumble, which chords would pile up.
  const clean = highPass(played, 0.4 * Math.min(hertzOf(key), 300));
  const note = sound.parts.includes('bass') ? audibleOnPhones(clean) : clean;
  return withoutLateStart(note, onsetShare).subarray(0, framesIn(seconds));
}

function record(note: Float32Array, sound: Sound, recipe: PitchedRecipe, key: number): Recording {
  const hertz = hertzOf(key);
  const wavers = sound.isEnsemble || sound.technique === 'sustain';
  const speedAt = tuningSpeed(note, hertz, recipe.partials, wavers ? 1.5 : 0.25);
  const sampleRate = fittingRate(note, RATE_ERROR_DB);
  if (recipe.loop) return looped(resampled(note, sampleRate, speedAt), sampleRate, hertz, recipe.loop);
  const samples = resampled(withFadedEnd(note, recipe.seconds, -66), sampleRate, speedAt);
  return { samples, sampleRate, loopSamples: 0, loopGain: 1 };
}

export function bakePitched(source: Source, sound: Sound): BakedSound {
  const recipe = recipeOf(sound);
  const [lowest, highest] = sound.range;
  const count = Math.ceil((highest - lowest + 1) / ZONE_KEYS);
  const rootKeys = Array.from({ length: count }, (_, zone) => Math.min(highest, lowest + zone * ZONE_KEYS + 1));
  const zones = recipe.velocities.flatMap((velocity, layer) =>
    withEvenDecays(rootKeys.map((key) => playNote(source, sound, recipe, key, velocity))).map((note, zone): FinishedZone => ({
      lowKey: lowest + zone * ZONE_KEYS,
      highKey: Math.min(highest, lowest + (zone + 1) * ZONE_KEYS - 1),
      lowVelocity: layer * HARD_LAYER_VELOCITY,
      rootKey: rootKeys[zone],
      recording: record(note, sound, recipe, rootKeys[zone]),
      bits: 4,
      gainDb: recipe.loudnessDb - openingLoudnessDb(note, 0.5),
    })),
  );
  return packZones(zones, recipe.releaseSeconds);
}
