// Measures of rendered audio. `pcm` is the band's interleaved stereo; a `signal` is mono, with 1 as full scale.
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { gatedLoudness, LOUDNESS_HOP_SECONDS } from '@/lib/sampler/gated-loudness';

import { alignedLowPass, highPass, kWeighted, throughPhoneSpeaker } from '../../scripts/bake/filters';
import { framesIn, hann, hertzOf, levelDb, peakOf, powerSpectrum, shaped } from '../../scripts/bake/signal';

export { framesIn, levelDb, peakOf };

export function channelOf(pcm: Int16Array, channel: 0 | 1): Float32Array {
  const signal = new Float32Array(pcm.length / 2);
  for (let i = 0; i < signal.length; i++) signal[i] = pcm[2 * i + channel] / 32_768;
  return signal;
}

export function between(signal: Float32Array, fromSeconds: number, toSeconds: number): Float32Array {
  return signal.subarray(framesIn(fromSeconds), framesIn(toSeconds));
}

/** Integrated, gated loudness by ITU-R BS.1770. */
export function loudnessLufs(pcm: Int16Array): number {
  const channels = [kWeighted(channelOf(pcm, 0)), kWeighted(channelOf(pcm, 1))];
  const hop = framesIn(LOUDNESS_HOP_SECONDS);
  const hops = Array.from({ length: Math.floor(channels[0].length / hop) }, (_, index) =>
    channels.reduce((sum, signal) => sum + 10 ** (levelDb(signal, index * hop, (index + 1) * hop) / 10), 0),
  );
  return gatedLoudness(hops);
}

function spectrumOf(signal: Float32Array): { powers: Float64Array; binHertz: number } {
  const size = 2 ** Math.ceil(Math.log2(signal.length * 2));
  return { powers: powerSpectrum(shaped(signal, (i) => hann(i / signal.length)), size), binHertz: SAMPLE_RATE / size };
}

/** How far the power around a key's first partials lies from that key. */
export function centsFromKey(signal: Float32Array, key: number, partials = 3): number {
  const { powers, binHertz } = spectrumOf(signal);
  const lobeHertz = (3 * SAMPLE_RATE) / signal.length;
  let total = 0;
  let weighted = 0;
  for (let partial = 1; partial <= partials; partial++) {
    const hertz = hertzOf(key) * partial;
    const reach = Math.max(lobeHertz, 0.03 * hertz);
    for (let bin = Math.ceil((hertz - reach) / binHertz); bin * binHertz <= hertz + reach; bin++) {
      total += powers[bin];
      weighted += (powers[bin] * bin * binHertz) / hertz;
    }
  }
  return 1200 * Math.log2(weighted / total);
}

/**
 * How far a note's period lies from that key's, as a tuner finds it: the lag at which the waveform best repeats itself,
 * heard up to about its fifth partial. The lag spans an even number of periods, since organs also sound an octave lower.
 */
export function periodCentsFromKey(signal: Float32Array, key: number): number {
  const period = SAMPLE_RATE / hertzOf(key);
  const wave = shaped(alignedLowPass(signal, 5 * hertzOf(key)), (i) => hann(i / signal.length));
  const expected = 2 * Math.ceil(100 / period) * period;
  const likeness = (lag: number): number => {
    let sum = 0;
    for (let i = lag; i < wave.length; i++) sum += wave[i] * wave[i - lag];
    return sum;
  };
  let lag = Math.round(expected);
  while (likeness(lag - 1) > likeness(lag)) lag--;
  while (likeness(lag + 1) > likeness(lag)) lag++;
  const [before, at, after] = [lag - 1, lag, lag + 1].map(likeness);
  return 1200 * Math.log2(expected / (lag + (before - after) / (2 * (before - 2 * at + after))));
}

/** The spectrum's centre of power, which rises as a sound gets brighter. */
export function brightnessHertz(signal: Float32Array): number {
  const size = 2 ** Math.ceil(Math.log2(signal.length));
  const powers = powerSpectrum(signal, size);
  const moment = powers.reduce((sum, power, bin) => sum + power * bin, 0);
  return ((moment / powers.reduce((sum, power) => sum + power, 0)) * SAMPLE_RATE) / size;
}

/** When the signal first comes within 12 dB of its peak. */
export function onsetSeconds(signal: Float32Array): number {
  const peak = peakOf(signal);
  return signal.findIndex((sample) => Math.abs(sample) >= peak / 4) / SAMPLE_RATE;
}

/** The share of a signal's power that a phone's speaker can play. */
export function phoneShareDb(signal: Float32Array): number {
  return levelDb(throughPhoneSpeaker(signal)) - levelDb(signal);
}

export function levelsDb(signal: Float32Array, windowSeconds: number): number[] {
  const window = framesIn(windowSeconds);
  return Array.from({ length: Math.floor(signal.length / window) }, (_, i) => levelDb(signal, i * window, (i + 1) * window));
}

/**
 * How far the sharpest edge stands out from those in the 150 ms before it, as a ratio of peaks above 4 kHz.
 * Edges under -66 dBFS count as that much. A steady or fading sound gives about 1 and a click several times more.
 */
export function clickRatio(signal: Float32Array): number {
  const treble = highPass(highPass(signal, 4000), 4000);
  const window = framesIn(0.03);
  const peaks = Array.from({ length: Math.floor(treble.length / window) }, (_, i) =>
    peakOf(treble.subarray(i * window, (i + 1) * window)),
  );
  return Math.max(...peaks.slice(6).map((peak, i) => peak / Math.max(0.0005, ...peaks.slice(i + 1, i + 6))));
}
