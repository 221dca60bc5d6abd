import type { BitWriter } from './bit-writer';
import { BAND_COUNT, isSilent, ROUNDING, scaleAt } from './quantiser';
import type { Spectrum } from './quantiser';
import { BAND_OFFSETS, PAIR_CODE_LENGTHS, PAIR_CODES } from './tables';

const CHANNEL_PAIR_ELEMENT = 1;
const END_ELEMENT = 7;
const ALL_BANDS_MID_SIDE = 2;
const SILENT_CODEBOOK = 0;
const ESCAPE_CODEBOOK = 11;
const ESCAPE_VALUE = 16;
const SECTION_LENGTH_ESCAPE = 31;

/** One ADTS frame of AAC-LC at 44,100 Hz: a mid/side pair in a long sine window, all at one gain. */
export function writeFrame(writer: BitWriter, spectra: Spectrum[], gain: number): Uint8Array {
  const { put } = writer;
  put(0xfff1, 16); // Sync word, MPEG-4, no checksum.
  put(0x5080, 16); // Low complexity, 44,100 Hz, stereo.
  put(0x001ffc, 24); // The frame's length, set below; variable bit rate; one block.

  put(CHANNEL_PAIR_ELEMENT, 3);
  put(1, 5); // Instance 0, with one window for both channels.
  put(0, 4); // A long sine window.
  put(BAND_COUNT, 6);
  put(0, 1); // No prediction.
  put(ALL_BANDS_MID_SIDE, 2);
  for (const spectrum of spectra) writeChannel(writer, spectrum, gain);
  put(END_ELEMENT, 3);

  const frame = writer.take();
  frame[3] |= frame.length >> 11;
  frame[4] = frame.length >> 3;
  frame[5] |= frame.length << 5;
  return frame;
}

function writeChannel(writer: BitWriter, spectrum: Spectrum, gain: number): void {
  const { put } = writer;
  const scale = scaleAt(gain);
  const silent = Array.from(spectrum.bandPeaks, (peak) => isSilent(peak, scale));
  put(gain, 8);

  for (let band = 0; band < BAND_COUNT; ) {
    const change = silent.indexOf(!silent[band], band);
    const end = change < 0 ? BAND_COUNT : change;
    put(silent[band] ? SILENT_CODEBOOK : ESCAPE_CODEBOOK, 4);
    for (let left = end - band; left >= 0; left -= SECTION_LENGTH_ESCAPE) put(Math.min(left, SECTION_LENGTH_ESCAPE), 5);
    band = end;
  }
  // A zero bit says that a band's scale factor is that of the band before.
  for (let band = 0; band < BAND_COUNT; band++) if (!silent[band]) put(0, 1);
  put(0, 3); // No pulses, noise shaping or gain control.
  for (let band = 0; band < BAND_COUNT; band++) {
    if (!silent[band]) writeLines(writer, spectrum, BAND_OFFSETS[band], BAND_OFFSETS[band + 1], scale);
  }
}

function writeLines({ put }: BitWriter, { lines, sizes }: Spectrum, start: number, end: number, scale: number): void {
  const codes = PAIR_CODES, lengths = PAIR_CODE_LENGTHS, escape = ESCAPE_VALUE, rounding = ROUNDING;
  for (let index = start; index < end; index += 2) {
    const a = (sizes[index] * scale + rounding) | 0;
    const b = (sizes[index + 1] * scale + rounding) | 0;
    const pair = 17 * (a < escape ? a : escape) + (b < escape ? b : escape);
    let code = codes[pair];
    let length = lengths[pair];
    if (a > 0) {
      code += lines[index] < 0 ? code + 1 : code;
      length++;
    }
    if (b > 0) {
      code += lines[index + 1] < 0 ? code + 1 : code;
      length++;
    }
    put(code, length);
    if (a >= escape) writeEscape(put, a);
    if (b >= escape) writeEscape(put, b);
  }
}

/** A one for each bit past the fifth, a zero, and the value without its top bit. */
function writeEscape(put: BitWriter['put'], value: number): void {
  const bits = 31 - Math.clz32(value);
  const prefix = (1 << (bits - 3)) - 2;
  put((prefix << bits) | (value - (1 << bits)), 2 * bits - 3);
}
