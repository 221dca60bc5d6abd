import { strFromU8, strToU8 } from 'fflate';

import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';

export const WAV_HEADER_BYTES = 44;

/** The header of a 16-bit PCM file, to be followed by `frames` of interleaved samples. */
export function wavHeader(frames: number, channels = CHANNELS, sampleRate = SAMPLE_RATE): Uint8Array {
  const frameBytes = channels * Int16Array.BYTES_PER_ELEMENT;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(strToU8('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + frames * frameBytes, true);
  header.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, channels, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, 16, true);
  header.set(strToU8('data'), 36);
  view.setUint32(40, frames * frameBytes, true);
  return header;
}

/** The samples as WAV data, without copying: every platform that the app runs on is little-endian. */
export function pcmBytes(pcm: Int16Array): Uint8Array {
  return new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);
}

/** Where the samples start in a WAV file that another program wrote. */
export function wavDataOffset(head: Uint8Array): number {
  const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
  for (let offset = 12; offset + 8 <= head.length; ) {
    if (strFromU8(head.subarray(offset, offset + 4), true) === 'data') return offset + 8;
    const size = view.getUint32(offset + 4, true);
    offset += 8 + size + (size % 2);
  }
  throw new Error('The WAV file holds no samples.');
}
