/**
 * Block ADPCM. A block holds a step size, two predictor weights and 64 residuals of 4 or 8 bits:
 * sample = residual × step + weight1 × previous + weight2 × the one before.
 */
export type AdpcmBits = 4 | 8;

export const BLOCK_SAMPLES = 64;
export const BLOCK_HEADER_BYTES = 3;
/** Weights are signed bytes in these units. */
export const WEIGHT_UNIT = 1 / 64;
/** Step sizes by their byte, 12 to an octave. */
export const STEPS = Float32Array.from({ length: 256 }, (_, code) => 2 ** (code / 12 - 6));
/** Decoded samples carried over from the block before, for the predictor and for interpolation. */
export const HISTORY_SAMPLES = 3;

export function blockBytes(bits: AdpcmBits): number {
  return BLOCK_HEADER_BYTES + (BLOCK_SAMPLES * bits) / 8;
}

/** `window` holds the history and then the block. Its last samples become the history of this one. */
export function decodeBlock(data: Int8Array, offset: number, bits: AdpcmBits, window: Float32Array): void {
  const end = HISTORY_SAMPLES + BLOCK_SAMPLES;
  window[0] = window[end - 3];
  let older = (window[1] = window[end - 2]);
  let newer = (window[2] = window[end - 1]);
  const step = STEPS[data[offset] & 255];
  const weight1 = data[offset + 1] * WEIGHT_UNIT;
  const weight2 = data[offset + 2] * WEIGHT_UNIT;
  let at = offset + BLOCK_HEADER_BYTES;
  if (bits === 8) {
    for (let i = HISTORY_SAMPLES; i < end; ) {
      window[i++] = older = data[at++] * step + weight1 * newer + weight2 * older;
      window[i++] = newer = data[at++] * step + weight1 * older + weight2 * newer;
    }
    return;
  }
  for (let i = HISTORY_SAMPLES; i < end; ) {
    const pair = data[at++];
    window[i++] = older = (pair >> 4) * step + weight1 * newer + weight2 * older;
    window[i++] = newer = ((pair & 15) - 8) * step + weight1 * older + weight2 * newer;
  }
}
