import { strFromU8, strToU8 } from 'fflate';

import type { AdpcmBits } from './adpcm';

/** The ages at which a held note's energy is noted: from 12 ms to 18 s, closest where it changes fastest. */
export const ENERGY_SECONDS = Array.from({ length: 23 }, (_, point) => point && 0.0125 * Math.SQRT2 ** (point - 1));

/** One recording, which serves a few neighbouring keys or one drum stroke. */
export interface Zone {
  lowKey: number;
  highKey: number;
  /** Of the zones that cover a key, the last one that the velocity reaches plays. */
  lowVelocity: number;
  /** The key that sounds when the recording plays at its own rate. */
  rootKey: number;
  sampleRate: number;
  samples: number;
  /** How many of the last samples repeat while the note is held; 0 if the recording just ends. */
  loopSamples: number;
  /** The loop decays as the instrument does, so each turn is this much quieter than the one before. */
  loopGain: number;
  /** Brings the recording to the bank's common loudness. */
  gain: number;
  /** The loudness-weighted energy that it has given off by each of `ENERGY_SECONDS`, at velocity 100. */
  energies: number[];
  bits: AdpcmBits;
  /** Where its ADPCM blocks begin in the data. */
  offset: number;
}

interface SoundIndex {
  /** How long a note takes to die away once it is let go. */
  releaseSeconds: number;
  zones: Zone[];
}

export interface BakedSound extends SoundIndex {
  data: Int8Array;
}

const LENGTH_BYTES = 8;

/** -1 if no zone holds the key. */
export function zoneIndex(zones: Zone[], key: number, velocity: number): number {
  for (let index = zones.length - 1; index >= 0; index--) {
    const zone = zones[index];
    if (key >= zone.lowKey && key <= zone.highKey && velocity >= zone.lowVelocity) return index;
  }
  return -1;
}

/** A `.bank` file is the byte lengths of its index and its data, the index as JSON, and the data. */
export function writeBankFile({ data, ...index }: BakedSound): Uint8Array {
  const json = strToU8(JSON.stringify(index));
  const file = new Uint8Array(LENGTH_BYTES + json.length + data.length);
  const lengths = new DataView(file.buffer);
  lengths.setUint32(0, json.length, true);
  lengths.setUint32(4, data.length, true);
  file.set(json, LENGTH_BYTES);
  file.set(data, LENGTH_BYTES + json.length);
  return file;
}

export function readBankFile(file: Uint8Array): BakedSound {
  const { buffer, byteOffset } = file;
  const lengths = new DataView(buffer, byteOffset, file.length);
  const [indexBytes, dataBytes] = [0, 4].map((at) => (file.length < LENGTH_BYTES ? 0 : lengths.getUint32(at, true)));
  if (file.length !== LENGTH_BYTES + indexBytes + dataBytes) throw new Error('An instrument’s sound file is damaged.');
  const index: SoundIndex = JSON.parse(strFromU8(new Uint8Array(buffer, byteOffset + LENGTH_BYTES, indexBytes)));
  return { ...index, data: new Int8Array(buffer, byteOffset + LENGTH_BYTES + indexBytes, dataBytes) };
}
