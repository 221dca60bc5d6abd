import { BLOCK_SIZE } from './mdct';
import { BAND_OFFSETS } from './tables';

export const BAND_COUNT = BAND_OFFSETS.length - 1;
/** The standard's offset for rounding a companded line. */
export const ROUNDING = 0.4054;

const LARGEST_VALUE = 8191;
/** Finer steps than this would only code the rounding noise of 16-bit samples. */
const FINEST_GAIN = 112;
const COARSEST_GAIN = 255;
/** The mean energy of noise-like lines, over that of a line of their mean companded size. */
const GAUSSIAN_ENERGY = 1.8;

/** One channel of a block. */
export interface Spectrum {
  lines: Float64Array;
  /** Each line's size to the power of ¾, which is what gets rounded. */
  sizes: Float64Array;
  bandPeaks: Float64Array;
  bandMeans: Float64Array;
}

export function createSpectrum(): Spectrum {
  return {
    lines: new Float64Array(BLOCK_SIZE),
    sizes: new Float64Array(BLOCK_SIZE),
    bandPeaks: new Float64Array(BAND_COUNT),
    bandMeans: new Float64Array(BAND_COUNT),
  };
}

export function compand({ lines, sizes, bandPeaks, bandMeans }: Spectrum): void {
  const { sqrt } = Math;
  for (let band = 0; band < BAND_COUNT; band++) {
    const start = BAND_OFFSETS[band];
    const end = BAND_OFFSETS[band + 1];
    let peak = 0;
    let sum = 0;
    for (let index = start; index < end; index++) {
      const line = lines[index];
      const magnitude = line < 0 ? -line : line;
      const size = sqrt(magnitude * sqrt(magnitude));
      sizes[index] = size;
      sum += size;
      if (size > peak) peak = size;
    }
    bandPeaks[band] = peak;
    bandMeans[band] = sum / (end - start);
  }
}

/** What a companded line is multiplied by before rounding. A gain is a step size in quarter octaves. */
export function scaleAt(gain: number): number {
  return 2 ** ((-3 / 16) * (gain - 100));
}

export function isSilent(bandPeak: number, scale: number): boolean {
  return bandPeak * scale + ROUNDING < 1;
}

/** A fit to the code lengths of codebook 11, so that a block is coded once and not once for every gain tried. */
function estimateBits(spectra: Spectrum[], scale: number): number {
  const { log2 } = Math;
  let bits = 0;
  for (const { bandPeaks, bandMeans } of spectra) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const peak = bandPeaks[band];
      if (peak * scale >= LARGEST_VALUE) return Infinity;
      if (isSilent(peak, scale)) continue;
      bits += (BAND_OFFSETS[band + 1] - BAND_OFFSETS[band]) * (2 + 1.4 * log2(1 + bandMeans[band] * scale));
    }
  }
  return bits;
}

/** The finest gain at which the block should fit the budget, sought from the gain of the block before. */
export function chooseGain(spectra: Spectrum[], budgetBits: number, previousGain: number): number {
  const fits = (gain: number): boolean => estimateBits(spectra, scaleAt(gain)) <= budgetBits;
  let gain = Math.max(FINEST_GAIN, previousGain);
  if (fits(gain)) {
    while (gain > FINEST_GAIN && fits(gain - 1)) gain--;
  } else {
    do gain++;
    while (gain < COARSEST_GAIN && !fits(gain));
  }
  return gain;
}

/** A block's energy, and the energy of its rounding noise at a scale of 1, both judged from the band means. */
export function estimateEnergies(spectra: Spectrum[]): { signal: number; noise: number } {
  let signal = 0;
  let noise = 0;
  for (const { bandMeans } of spectra) {
    for (let band = 0; band < BAND_COUNT; band++) {
      const width = BAND_OFFSETS[band + 1] - BAND_OFFSETS[band];
      const rootOfLine = bandMeans[band] ** (2 / 3);
      const line = rootOfLine * rootOfLine;
      signal += width * GAUSSIAN_ENERGY * line * line;
      // Rounding leaves a twelfth of a step squared, and companding makes a step 4/3 of the line's fourth root.
      noise += width * (4 / 27) * rootOfLine;
    }
  }
  return { signal, noise };
}

/** The coarsest gain whose scale is at least this. */
export function gainAt(scale: number): number {
  return Math.floor(100 - (16 / 3) * Math.log2(scale));
}
