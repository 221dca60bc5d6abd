import { type AdpcmBits, BLOCK_HEADER_BYTES, BLOCK_SAMPLES, blockBytes, STEPS, WEIGHT_UNIT } from '@/lib/sampler/adpcm';

import { clamp } from './signal';

/** Step sizes to try, in codes from the one that would just hold the largest residual. */
const STEP_TRIALS = [-4, -1, 2, 7];
const HISTORY = 2;

/** Least-squares weights. The noise that coding will add is allowed for, which keeps them from amplifying it. */
function fitWeights(samples: Float32Array, from: number, bits: AdpcmBits): [number, number] {
  let r11 = 1e-9, r12 = 0, r22 = 1e-9, r01 = 0, r02 = 0;
  for (let i = from; i < from + BLOCK_SAMPLES; i++) {
    r11 += samples[i - 1] ** 2;
    r22 += samples[i - 2] ** 2;
    r12 += samples[i - 1] * samples[i - 2];
    r01 += samples[i] * samples[i - 1];
    r02 += samples[i] * samples[i - 2];
  }
  const noise = 1 + 4 ** -bits / 50;
  const second = clamp((r02 * r11 * noise - r01 * r12) / (r11 * r22 * noise * noise - r12 * r12), -1, 1);
  const weight2 = Math.round(second / WEIGHT_UNIT);
  const weight1 = Math.round((r01 - weight2 * WEIGHT_UNIT * r12) / r11 / WEIGHT_UNIT);
  return [clamp(weight1, -128, 127), weight2];
}

/** Two to a byte: the first signed, the second counted from -8. */
function inPairs(residuals: Int8Array): Int8Array {
  const pairs = new Int8Array(residuals.length / 2);
  for (let i = 0; i < pairs.length; i++) pairs[i] = (residuals[2 * i] << 4) | (residuals[2 * i + 1] + 8);
  return pairs;
}

/** Encodes whole blocks of samples on a 16-bit scale. */
export function encodeAdpcm(signal: Float32Array, bits: AdpcmBits): Int8Array {
  const blocks = signal.length / BLOCK_SAMPLES;
  const samples = new Float32Array(HISTORY + blocks * BLOCK_SAMPLES);
  samples.set(signal, HISTORY);
  const data = new Int8Array(blocks * blockBytes(bits));
  const highest = 2 ** (bits - 1) - 1;
  let residuals = new Int8Array(BLOCK_SAMPLES);
  let trial = new Int8Array(BLOCK_SAMPLES);
  let heard = { newer: 0, older: 0, error: 0, code: 0 };

  for (let block = 0; block < blocks; block++) {
    const from = HISTORY + block * BLOCK_SAMPLES;
    const weights = fitWeights(samples, from, bits);
    const weight1 = weights[0] * WEIGHT_UNIT;
    const weight2 = weights[1] * WEIGHT_UNIT;
    const before = heard;
    let largest = Math.abs(samples[from] - weight1 * before.newer - weight2 * before.older);
    for (let i = from + 1; i < from + BLOCK_SAMPLES; i++) {
      largest = Math.max(largest, Math.abs(samples[i] - weight1 * samples[i - 1] - weight2 * samples[i - 2]));
    }
    const fittingCode = Math.round(12 * Math.log2(largest / highest / STEPS[0]));

    heard = { ...before, error: Infinity };
    for (const offset of STEP_TRIALS) {
      const code = clamp(fittingCode + offset, 0, STEPS.length - 1);
      const step = STEPS[code];
      let { newer, older } = before;
      let error = 0;
      for (let i = 0; i < BLOCK_SAMPLES; i++) {
        const guess = weight1 * newer + weight2 * older;
        const residual = Math.max(-highest - 1, Math.min(highest, Math.floor((samples[from + i] - guess) / step + 0.5)));
        trial[i] = residual;
        older = newer;
        newer = guess + residual * step;
        error += (samples[from + i] - newer) ** 2;
      }
      if (error >= heard.error) continue;
      heard = { newer: Math.fround(newer), older: Math.fround(older), error, code };
      [residuals, trial] = [trial, residuals];
    }

    const at = block * blockBytes(bits);
    data.set([heard.code, ...weights], at);
    data.set(bits === 8 ? residuals : inPairs(residuals), at + BLOCK_HEADER_BYTES);
  }
  return data;
}
