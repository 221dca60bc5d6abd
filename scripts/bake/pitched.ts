import type { Sound } from '@/lib/band/sounds';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import type { BakedSound } from '@/lib/sampler/bank-file';

import { openingLoudnessDb, withDarkTail, withEvenDecays, withFadedEnd, withoutLateStart } from './envelope';
import { highPass, highShelf, throughPhoneSpeaker } from './filters';
import { looped, type Recording } from './loop';
import { type FinishedZone, packZones } from './pack';
import { type PitchedRecipe, recipeOf } from './pitched-recipes';
import { fittingRate, resampled } from './resample';
import { framesIn, hertzOf, levelDb } from './signal';
import type { Source } from './source';
import { tuningSpeed, withAlignedPartials } from './tuning';

const ZONE_KEYS = 3;
const HARD_LAYER_VELOCITY = 80;
const RATE_ERROR_DB = -46;
/** How much of a bass note a phone's speaker must get. */
const PHONE_SHARE_DB = -9.5;
const MAX_LIFT_DB = 16;
/** On a twelve-string the pairs from here up are in unison, and the lower ones in octaves. */
const LOWEST_UNISON_KEY = 59;

/** Lifts the overtones of a bass note until a phone can play enough of it. */
function audibleOnPhones(note: Float32Array): Float32Array {
  const opening = note.subarray(0, framesIn(0.5));
  const shareDb = (signal: Float32Array): number => levelDb(throughPhoneSpeaker(signal)) - levelDb(signal);
  let liftDb = 0;
  while (liftDb < MAX_LIFT_DB && shareDb(highShelf(opening, 190, liftDb)) < PHONE_SHARE_DB) liftDb += 0.5;
  return highShelf(note, 190, liftDb);
}

function playNote(source: Source, sound: Sound, recipe: PitchedRecipe, key: number, velocity: number): Float32Array {
  const { seconds, transposition = 0, bank = sound.bank, lowCutHertz, trebleDb, tailHertz, isLeftOnly } = recipe;
  const played = source({
    bank,
    program: sound.program,
    key: key + transposition,
    velocity,
    seconds: seconds + 0.4,
    isLeftOnly,
  });
  // Nothing musical lies this far under the note: only thumps and rumble, which chords would pile up.
  let note = highPass(played, lowCutHertz ?? 0.4 * Math.min(hertzOf(key), 300));
  if (trebleDb) note = highShelf(note, 1500, trebleDb);
  if (tailHertz) note = withDarkTail(note, tailHertz);
  if (sound.parts.includes('bass')) note = audibleOnPhones(note);
  note = withoutLateStart(note, recipe.onsetShare, recipe.leadSeconds).subarray(0, framesIn(seconds));
  return sound.technique === 'sustain' ? note : withAlignedPartials(note, hertzOf(key), recipe);
}

/** Two strings struck by one stroke, each tuned by itself: the source's own pairs are up to 20 cents apart. */
function playPair(source: Source, sound: Sound, recipe: PitchedRecipe, key: number, velocity: number): Float32Array {
  const [main, second] = [key, key < LOWEST_UNISON_KEY ? key + 12 : key].map((stringKey, index) => {
    const note = playNote(source, sound, recipe, stringKey, velocity);
    const speedAt = tuningSpeed(note, hertzOf(stringKey), recipe.partials, 0.1);
    return resampled(note, SAMPLE_RATE, (frame) => speedAt(frame) * 2 ** ((index * 4) / 1200));
  });
  const lagFrames = Math.round((Math.ceil(0.006 * hertzOf(key)) * SAMPLE_RATE) / hertzOf(key));
  return main.map((sample, i) => sample + 0.55 * (second[i - lagFrames] ?? 0));
}

function record(note: Float32Array, recipe: PitchedRecipe, key: number): Recording {
  const hertz = hertzOf(key);
  // A high note is over so soon that its attack decides its pitch.
  const isBrief = recipe.loop?.decayDbPerSecond[0] !== 0 && hertz > 600;
  const speedAt = tuningSpeed(note, hertz, recipe.partials, Math.min(recipe.driftSeconds, isBrief ? 0.1 : Infinity));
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
  const play = recipe.hasPairedStrings ? playPair : playNote;
  const zones = recipe.velocities.flatMap((velocity, layer) => {
    const notes = rootKeys.map((key) => play(source, sound, recipe, key, velocity));
    // The second turn takes out what the first leaves between the spans that it measures.
    return withEvenDecays(withEvenDecays(notes, recipe.fastestFallDb), Infinity).map((note, zone): FinishedZone => ({
      lowKey: lowest + zone * ZONE_KEYS,
      highKey: Math.min(highest, lowest + (zone + 1) * ZONE_KEYS - 1),
      lowVelocity: layer * HARD_LAYER_VELOCITY,
      rootKey: rootKeys[zone],
      recording: record(note, recipe, rootKeys[zone]),
      bits: 4,
      gainDb: recipe.loudnessDb - openingLoudnessDb(note, sound.technique === 'sustain' ? 1 : 0.5),
    }));
  });
  return packZones(zones, recipe.releaseSeconds);
}
