/** Leaves room for the musician above the band. */
const BAND_GAIN = 0.6;
const KNEE = 26_000;
const HEADROOM = 32_767 - KNEE;

function roundOff(sample: number): number {
  const excess = Math.abs(sample) - KNEE;
  return excess <= 0 ? sample : Math.sign(sample) * (KNEE + (HEADROOM * excess) / (HEADROOM + excess));
}

/** Mixes mono `voice` into the stereo `band` of as many frames, rounding off peaks that would clip. */
export function mixVoice(band: Int16Array, voice: Int16Array): void {
  const gain = BAND_GAIN, high = KNEE, low = -KNEE, frames = voice.length;
  for (let frame = 0, index = 0; frame < frames; frame++, index += 2) {
    const sample = voice[frame];
    const left = gain * band[index] + sample;
    const right = gain * band[index + 1] + sample;
    band[index] = left > high || left < low ? roundOff(left) : left;
    band[index + 1] = right > high || right < low ? roundOff(right) : right;
  }
}

/** Fades `voice` in over `before`, which is what would have come had it not jumped, so that the splice makes no click. */
export function spliceVoice(before: Int16Array, voice: Int16Array): void {
  for (let frame = 0; frame < before.length; frame++) {
    voice[frame] = before[frame] + ((voice[frame] - before[frame]) * frame) / before.length;
  }
}
