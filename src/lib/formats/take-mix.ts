import { strFromU8 } from 'fflate';

import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';

/** Leaves room for the musician above the band. */
const BAND_GAIN = 0.6;
const KNEE = 26_000;
const HEADROOM = 32_767 - KNEE;
const READINGS_PER_WINDOW = 50;
/** Less than this between two windows is jitter; more is a pause or an underrun. */
const JUMP_FRAMES = 0.015 * SAMPLE_RATE;

/** At `bandFrame` of the take, the microphone was `lead` frames further on. */
export interface Reading {
  bandFrame: number;
  lead: number;
}

function median(readings: Reading[]): number {
  return Math.round(readings.map(({ lead }) => lead).sort((a, b) => a - b)[readings.length >> 1]);
}

/** The stretches of one unbroken run of the band, each from its `bandFrame` on with one steady lead. */
export function alignRun(startFrame: number, readings: Reading[]): Reading[] {
  const groups: { lead: number; readings: Reading[] }[] = [];
  for (let start = 0; start < readings.length; start += READINGS_PER_WINDOW) {
    const window = readings.slice(start, start + READINGS_PER_WINDOW);
    const last = groups.at(-1);
    if (last && Math.abs(median(window) - last.lead) < JUMP_FRAMES) last.readings.push(...window);
    else groups.push({ lead: median(window), readings: window });
  }
  return groups.map((group, index) => ({
    bandFrame: index === 0 ? startFrame : group.readings[0].bandFrame,
    lead: median(group.readings),
  }));
}

/** Mixes mono `voice` into the stereo `band`, from `voiceStart` frames in, rounding off peaks that would clip. */
export function mixVoice(band: Int16Array, voice: Int16Array, voiceStart: number): void {
  for (let index = 0; index < band.length; index++) {
    const frame = Math.floor(index / CHANNELS) - voiceStart;
    const sum = BAND_GAIN * band[index] + (frame >= 0 && frame < voice.length ? voice[frame] : 0);
    const excess = (sum < 0 ? -sum : sum) - KNEE;
    band[index] = excess <= 0 ? sum : Math.sign(sum) * (KNEE + (HEADROOM * excess) / (HEADROOM + excess));
  }
}

/** Where the samples start in a WAV file that another program wrote. */
export function wavDataOffset(head: Uint8Array): number {
  const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
  for (let offset = 12; offset + 8 <= head.length; ) {
    if (strFromU8(head.subarray(offset, offset + 4), true) === 'data') return offset + 8;
    const size = view.getUint32(offset + 4, true);
    offset += 8 + size + (size % 2);
  }
  throw new Error('The microphone’s recording could not be read.');
}
