import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

/** Second-order filters at the output's rate, by the usual bilinear-transform designs. */
type Coefficients = [b0: number, b1: number, b2: number, a0: number, a1: number, a2: number];

function filtered(signal: Float32Array, coefficients: Coefficients): Float32Array {
  const scaled = new Float64Array(coefficients).map((value) => value / coefficients[3]);
  const b0 = scaled[0], b1 = scaled[1], b2 = scaled[2], a1 = scaled[4], a2 = scaled[5];
  const result = new Float32Array(signal.length);
  let first = 0;
  let second = 0;
  for (let i = 0; i < signal.length; i++) {
    // The tiny constant spares the processor denormal numbers in silence.
    const input = signal[i] + 1e-18;
    const output = b0 * input + first;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    result[i] = output;
  }
  return result;
}

function corner(hertz: number, q: number): { cos: number; alpha: number } {
  const angle = (2 * Math.PI * hertz) / SAMPLE_RATE;
  return { cos: Math.cos(angle), alpha: Math.sin(angle) / (2 * q) };
}

export function highPass(signal: Float32Array, hertz: number, q = Math.SQRT1_2): Float32Array {
  const { cos, alpha } = corner(hertz, q);
  return filtered(signal, [(1 + cos) / 2, -1 - cos, (1 + cos) / 2, 1 + alpha, -2 * cos, 1 - alpha]);
}

function lowPass(signal: Float32Array, hertz: number): Float32Array {
  const { cos, alpha } = corner(hertz, Math.SQRT1_2);
  return filtered(signal, [(1 - cos) / 2, 1 - cos, (1 - cos) / 2, 1 + alpha, -2 * cos, 1 - alpha]);
}

/** Filters forwards and backwards, which keeps the phase, so that the result can be blended with the signal. */
export function alignedLowPass(signal: Float32Array, hertz: number): Float32Array {
  return lowPass(lowPass(signal, hertz).reverse(), hertz).reverse();
}

export function highShelf(signal: Float32Array, hertz: number, decibels: number): Float32Array {
  const { cos, alpha } = corner(hertz, Math.SQRT1_2);
  const a = 10 ** (decibels / 40);
  const slope = 2 * Math.sqrt(a) * alpha;
  const [above, below] = [a + 1 + (a - 1) * cos, a + 1 - (a - 1) * cos];
  return filtered(signal, [
    a * (above + slope), -2 * a * (a - 1 + (a + 1) * cos), a * (above - slope),
    below + slope, 2 * (a - 1 - (a + 1) * cos), below - slope,
  ]);
}

/** The weighting by which ITU-R BS.1770 measures loudness. */
export function kWeighted(signal: Float32Array): Float32Array {
  return highPass(highShelf(signal, 1500, 4), 38, 0.5);
}

/** What a phone's speaker can play: an eighth-order Butterworth cut at 200 Hz. */
export function throughPhoneSpeaker(signal: Float32Array): Float32Array {
  return [0.51, 0.601, 0.9, 2.563].reduce((result, q) => highPass(result, 200, q), signal);
}
