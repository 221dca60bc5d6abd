import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { powerSpectrum } from './signal';

const RATES = [8_000, 11_025, 16_000, 22_050, 27_000, 32_000];
const SPECTRUM_SIZE = 16_384;
/** The sinc's reach to either side, in samples of the lower rate. */
const LOBES = 8;
const PHASES = 1024;

/** The lowest rate at which what is cut off, and the images that playback's cubic adds, stay under `errorDb`. */
export function fittingRate(signal: Float32Array, errorDb: number): number {
  const spectrum = powerSpectrum(
    signal.slice(0, SPECTRUM_SIZE).map((sample, i) => sample * (1 - i / SPECTRUM_SIZE)),
    SPECTRUM_SIZE,
  );
  const total = spectrum.reduce((sum, power) => sum + power, 0);
  const errorAt = (rate: number): number =>
    spectrum.reduce(
      (sum, power, bin) => sum + power * Math.min(1, ((2 * bin * SAMPLE_RATE) / SPECTRUM_SIZE / rate) ** 7),
      0,
    );
  return RATES.find((rate) => errorAt(rate) < total * 10 ** (errorDb / 10)) ?? RATES[RATES.length - 1];
}

const kernels = new Map<number, Float32Array[]>();

/** A Blackman-windowed sinc for each fraction of a sample. */
function kernelsFor(rate: number): Float32Array[] {
  const known = kernels.get(rate);
  if (known) return known;
  const band = (0.94 * rate) / SAMPLE_RATE;
  const reach = Math.ceil(LOBES / band);
  const phases = Array.from({ length: PHASES + 1 }, (_, phase) =>
    Float32Array.from({ length: 2 * reach }, (__, tap) => {
      const distance = Math.PI * (tap - reach + 1 - phase / PHASES);
      const window = 0.42 + 0.5 * Math.cos(distance / reach) + 0.08 * Math.cos((2 * distance) / reach);
      return window * (distance === 0 ? band : Math.sin(band * distance) / distance);
    }),
  );
  kernels.set(rate, phases);
  return phases;
}

/** Converts from the output's rate to `rate`, playing at `speedAt` each frame of the signal. */
export function resampled(signal: Float32Array, rate: number, speedAt: (frame: number) => number): Float32Array {
  const phases = kernelsFor(rate);
  const taps = phases[0].length;
  const padded = new Float32Array(signal.length + taps);
  padded.set(signal, taps / 2 - 1);
  const result: number[] = [];
  for (let position = 0; position < signal.length - taps; position += (speedAt(position) * SAMPLE_RATE) / rate) {
    const first = Math.floor(position);
    const kernel = phases[Math.round((position - first) * PHASES)];
    let sum = 0;
    for (let tap = 0; tap < taps; tap++) sum += padded[first + tap] * kernel[tap];
    result.push(sum);
  }
  return new Float32Array(result);
}
