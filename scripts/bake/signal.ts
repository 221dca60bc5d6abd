import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

export function framesIn(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function hertzOf(key: number): number {
  return 440 * 2 ** ((key - 69) / 12);
}

export function gainOf(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function peakOf(signal: Float32Array): number {
  let peak = 0;
  for (let i = 0; i < signal.length; i++) peak = Math.max(peak, Math.abs(signal[i]));
  return peak;
}

/** Mean power in decibels. Whatever lies past the signal's end counts as silence. */
export function levelDb(signal: Float32Array, from = 0, to = signal.length): number {
  let energy = 1e-20;
  for (let i = from, end = Math.min(to, signal.length); i < end; i++) energy += signal[i] * signal[i];
  return 10 * Math.log10(energy / (to - from));
}

export function shaped(signal: Float32Array, gainAt: (index: number) => number): Float32Array {
  const result = new Float32Array(signal.length);
  for (let i = 0; i < signal.length; i++) result[i] = signal[i] * gainAt(i);
  return result;
}

/** Joins points with straight lines, and stays level beyond the first and the last. */
export function curveThrough(places: number[], values: number[]): (place: number) => number {
  let next = 0;
  return (place) => {
    if (next > 0 && place < places[next - 1]) next = 0;
    while (next < places.length && places[next] <= place) next++;
    if (next === 0 || next === places.length) return values[Math.max(0, next - 1)];
    const share = (place - places[next - 1]) / (places[next] - places[next - 1]);
    return values[next - 1] + (values[next] - values[next - 1]) * share;
  };
}

export function hann(share: number): number {
  return 0.5 - 0.5 * Math.cos(2 * Math.PI * share);
}

/** The power in each of the `size / 2` bins of a signal cut or padded to `size`, a power of two. */
export function powerSpectrum(signal: Float32Array, size: number): Float64Array {
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  for (let i = 0, reversed = 0; i < Math.min(size, signal.length); i++) {
    real[reversed] = signal[i];
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
  for (let half = 1; half < size; half *= 2) {
    const stepCos = Math.cos(Math.PI / half);
    const stepSin = -Math.sin(Math.PI / half);
    for (let group = 0; group < size; group += 2 * half) {
      for (let even = group, cos = 1, sin = 0; even < group + half; even++) {
        const odd = even + half;
        const turnedReal = real[odd] * cos - imaginary[odd] * sin;
        const turnedImaginary = real[odd] * sin + imaginary[odd] * cos;
        real[odd] = real[even] - turnedReal;
        imaginary[odd] = imaginary[even] - turnedImaginary;
        real[even] += turnedReal;
        imaginary[even] += turnedImaginary;
        const nextCos = cos * stepCos - sin * stepSin;
        sin = cos * stepSin + sin * stepCos;
        cos = nextCos;
      }
    }
  }
  for (let bin = 0; bin < size / 2; bin++) real[bin] = real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
  return real.subarray(0, size / 2);
}
