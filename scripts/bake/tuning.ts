import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { alignedLowPass } from './filters';
import { clamp, curveThrough, framesIn, hann, shaped } from './signal';

const WINDOW_PERIODS = 10;
const MAX_CORRECTION = 0.02;
const ALIGNING_SECONDS = 0.6;

interface Reading {
  frame: number;
  power: number;
  /** The frequency's error as a share of itself, times the power. */
  weightedError: number;
}

/** Reads how far the first partials lie from their places, by comparing a window with its own derivative. */
function readPitch(signal: Float32Array, hertz: number, partials: number): Reading[] {
  const size = Math.round((WINDOW_PERIODS * SAMPLE_RATE) / hertz);
  const hop = Math.max(size >> 2, framesIn(0.015));
  const readings: Reading[] = [];
  for (let from = framesIn(0.01); from + size <= signal.length; from += hop) {
    readings.push({ frame: from + size / 2, power: 0, weightedError: 0 });
  }
  for (let partial = 1; partial <= partials; partial++) {
    const turn = (2 * Math.PI * hertz * partial) / SAMPLE_RATE;
    const [cos, sin] = [Math.cos, Math.sin].map((wave) => Float64Array.from({ length: size }, (_, i) => wave(turn * i)));
    const window = cos.map((_, i) => hann(i / size));
    const slope = cos.map((_, i) => (Math.PI / size) * Math.sin((2 * Math.PI * i) / size));
    for (const reading of readings) {
      const from = reading.frame - size / 2;
      let real = 0, imaginary = 0, slopeReal = 0, slopeImaginary = 0;
      for (let i = 0; i < size; i++) {
        const along = signal[from + i] * cos[i];
        const across = -signal[from + i] * sin[i];
        real += along * window[i];
        imaginary += across * window[i];
        slopeReal += along * slope[i];
        slopeImaginary += across * slope[i];
      }
      // Higher partials of a stiff string run sharp, so they count for less.
      reading.power += (real ** 2 + imaginary ** 2) / partial;
      reading.weightedError += (slopeReal * imaginary - slopeImaginary * real) / turn / partial;
    }
  }
  return readings;
}

/**
 * The playing speed at each frame that puts a note in tune. It follows drift that is slower than `smoothingSeconds`,
 * such as a sharp attack or a mistuned loop, and leaves vibrato alone.
 */
export function tuningSpeed(
  signal: Float32Array, hertz: number, partials: number, smoothingSeconds: number,
): (frame: number) => number {
  const readings = readPitch(signal, hertz, partials);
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
 * Moves the fundamental into line with the note's overall pitch. On a thick, stiff string it lies up to 12 cents under
 * the stronger overtones, and would beat against the other instruments once those are in tune.
 */
export function withAlignedFundamental(signal: Float32Array, hertz: number, partials: number): Float32Array {
  const [ownSpeed, wholeSpeed] = [1, partials].map((count) => tuningSpeed(signal, hertz, count, ALIGNING_SECONDS));
  const turn = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const [cos, sin] = [Math.cos, Math.sin].map((wave) => signal.map((_, i) => wave(turn * i)));
  const [along, across] = [cos, sin].map((wave) => alignedLowPass(shaped(signal, (i) => 2 * wave[i]), 0.2 * hertz));
  let phase = 0;
  return signal.map((sample, i) => {
    const moved = along[i] * Math.cos(phase) + across[i] * Math.sin(phase);
    phase += (turn * ownSpeed(i)) / wholeSpeed(i);
    return sample - along[i] * cos[i] - across[i] * sin[i] + moved;
  });
}
