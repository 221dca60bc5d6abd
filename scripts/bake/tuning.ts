import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { alignedLowPass } from './filters';
import type { PitchedRecipe } from './pitched-recipes';
import { clamp, curveThrough, framesIn, hann, shaped } from './signal';

const WINDOW_PERIODS = 10;
const MAX_CORRECTION = 0.02;
const MAX_ALIGNING_SECONDS = 0.6;
/** A partial that sways the note's pitch by less is left where it is. */
const NEGLIGIBLE_CENTS = 0.3;

interface Reading {
  frame: number;
  power: number;
  /** The frequency's error as a share of itself, times the power. */
  weightedError: number;
}

function wavesOf(turn: number, frames: number): [cos: Float64Array, sin: Float64Array] {
  const [cos, sin] = [new Float64Array(frames), new Float64Array(frames)];
  const [stepCos, stepSin] = [Math.cos(turn), Math.sin(turn)];
  cos[0] = 1;
  for (let i = 1; i < frames; i++) {
    cos[i] = cos[i - 1] * stepCos - sin[i - 1] * stepSin;
    sin[i] = cos[i - 1] * stepSin + sin[i - 1] * stepCos;
  }
  return [cos, sin];
}

/** Reads how far a partial lies from its place, by comparing a window with its own derivative. */
function readPartial(signal: Float32Array, hertz: number, partial: number): Reading[] {
  const size = Math.round((WINDOW_PERIODS * SAMPLE_RATE) / hertz);
  const hop = Math.max(size >> 2, framesIn(0.015));
  const turn = (2 * Math.PI * hertz * partial) / SAMPLE_RATE;
  const [cos, sin] = wavesOf(turn, size);
  const window = cos.map((_, i) => hann(i / size));
  const slope = cos.map((_, i) => (Math.PI / size) * Math.sin((2 * Math.PI * i) / size));
  const readings: Reading[] = [];
  for (let from = framesIn(0.01); from + size <= signal.length; from += hop) {
    let real = 0, imaginary = 0, slopeReal = 0, slopeImaginary = 0;
    for (let i = 0; i < size; i++) {
      const along = signal[from + i] * cos[i];
      const across = -signal[from + i] * sin[i];
      real += along * window[i];
      imaginary += across * window[i];
      slopeReal += along * slope[i];
      slopeImaginary += across * slope[i];
    }
    const weightedError = (slopeReal * imaginary - slopeImaginary * real) / turn;
    readings.push({ frame: from + size / 2, power: real ** 2 + imaginary ** 2, weightedError });
  }
  return readings;
}

function readPartials(signal: Float32Array, hertz: number, count: number): Reading[][] {
  return Array.from({ length: count }, (_, index) => readPartial(signal, hertz, index + 1));
}

/** Higher partials of a stiff string run sharp, so they count for less. */
function combined(partials: Reading[][]): Reading[] {
  return partials[0].map(({ frame }, at) => {
    const sumOf = (name: keyof Reading): number => partials.reduce((sum, own, index) => sum + own[at][name] / (index + 1), 0);
    return { frame, power: sumOf('power'), weightedError: sumOf('weightedError') };
  });
}

function speedFrom(readings: Reading[], smoothingSeconds: number): (frame: number) => number {
  const reach = framesIn(smoothingSeconds);
  const speeds = readings.map(({ frame }) => {
    let power = 1e-12;
    let error = 0;
    for (const other of readings) {
      const weight = Math.max(0, 1 - Math.abs(other.frame - frame) / reach) / Math.sqrt(other.power + 1e-12);
      power += weight * other.power;
      error += weight * other.weightedError;
    }
    return 1 / (1 + clamp(error / power, -MAX_CORRECTION, MAX_CORRECTION));
  });
  return curveThrough(readings.map(({ frame }) => frame), speeds);
}

/**
 * The playing speed at each frame that puts a note in tune. It follows drift that is slower than `smoothingSeconds`,
 * such as a sharp attack or a mistuned loop, and leaves vibrato alone.
 */
export function tuningSpeed(
  signal: Float32Array, hertz: number, partials: number, smoothingSeconds: number,
): (frame: number) => number {
  return speedFrom(combined(readPartials(signal, hertz, partials)), smoothingSeconds);
}

/** One partial of a signal, as the slowly changing strengths of a cosine and a sine that turn by `turn` a frame. */
function isolate(signal: Float32Array, hertz: number, partial: number) {
  const turn = (2 * Math.PI * hertz * partial) / SAMPLE_RATE;
  const [cos, sin] = wavesOf(turn, signal.length);
  const [along, across] = [cos, sin].map((wave) => alignedLowPass(shaped(signal, (i) => 2 * wave[i]), 0.25 * hertz));
  return { turn, along, across, sampleAt: (i: number) => along[i] * cos[i] + across[i] * sin[i] };
}

type Overtone = ReturnType<typeof isolate>;

/** Moves the partial by the ratio at each frame. */
function move(note: Float32Array, { turn, along, across, sampleAt }: Overtone, ratioAt: (frame: number) => number): void {
  for (let i = 0, phase = 0; i < note.length; phase += turn * ratioAt(i++)) {
    note[i] += along[i] * Math.cos(phase) + across[i] * Math.sin(phase) - sampleAt(i);
  }
}

/** Puts in the partial's place a pure tone that is as strong, at the pitch that `speedAt` would correct. */
function replace(note: Float32Array, { turn, along, across, sampleAt }: Overtone, speedAt: (frame: number) => number): void {
  for (let i = 0, phase = -Math.atan2(across[0], along[0]); i < note.length; phase += turn / speedAt(i++)) {
    note[i] += Math.sqrt(along[i] ** 2 + across[i] ** 2) * Math.cos(phase) - sampleAt(i);
  }
}

/**
 * Moves the first partials, by which the ear judges pitch, into line with one another. On a stiff string or a banjo's
 * head they lie up to 25 cents apart, so that no one speed would put the note in tune for both the ear and a tuner.
 */
export function withAlignedPartials(
  signal: Float32Array, hertz: number, { partials: count, driftSeconds, faintShare }: PitchedRecipe,
): Float32Array {
  const smoothingSeconds = Math.min(MAX_ALIGNING_SECONDS, 2 * driftSeconds);
  const partials = readPartials(signal, hertz, count);
  const wholeSpeed = speedFrom(combined(partials), smoothingSeconds);
  const powers = partials.map((readings) => readings.reduce((sum, { power }) => sum + power, 0));
  // A period tuner weighs each partial by its power and the square of its number.
  const pulls = powers.map((power, index) => power * (index + 1) ** 2);
  const totalPull = pulls.reduce((sum, pull) => sum + pull);
  const result = signal.slice();
  partials.forEach((readings, index) => {
    const isFaint = index === 0 && powers[0] < faintShare * powers.reduce((sum, power) => sum + power);
    if (isFaint) return replace(result, isolate(signal, hertz, 1), wholeSpeed);
    const ownSpeed = speedFrom(readings, smoothingSeconds);
    const ratioAt = (frame: number): number => ownSpeed(frame) / wholeSpeed(frame);
    const cents = Math.abs(1200 * Math.log2(ratioAt(framesIn(smoothingSeconds / 2))));
    const share = index === 0 ? 0.5 : pulls[index] / totalPull;
    if (cents * share > NEGLIGIBLE_CENTS) move(result, isolate(signal, hertz, index + 1), ratioAt);
  });
  return result;
}
