import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { createBitWriter } from './bit-writer';
import { writeFrame } from './frame';
import { BLOCK_SIZE, createStereoMdct } from './mdct';
import { chooseGain, compand, createSpectrum } from './quantiser';

/** With no model of hearing, the encoder leans on a generous rate: at 256 kbit/s, cymbals fall below 30 dB. */
export const AAC_BITS_PER_SECOND = 320_000;
export const AAC_BLOCK_FRAMES = BLOCK_SIZE;

const BITS_PER_BLOCK = (AAC_BITS_PER_SECOND * BLOCK_SIZE) / SAMPLE_RATE;
/** A decoder's buffer holds 6,144 bits a channel. */
const LARGEST_FRAME_BYTES = (6144 * CHANNELS) / 8;
/** A frame's length field has 13 bits. */
const WRITER_BYTES = 8192;
/** What the estimates missed is made up over this many blocks. */
const PAYBACK_BLOCKS = 8;

/**
 * Turns each block of `AAC_BLOCK_FRAMES` stereo frames into one ADTS frame. Decoded sound comes one
 * block late, so a stream ends with a block of silence.
 */
export function createAacEncoder(): (block: Int16Array) => Uint8Array {
  const transform = createStereoMdct();
  const spectra = [createSpectrum(), createSpectrum()];
  const writer = createBitWriter(WRITER_BYTES);
  let gain = 0;
  let savedBits = 0;

  return (block) => {
    transform(block, spectra[0].lines, spectra[1].lines);
    spectra.forEach(compand);
    gain = chooseGain(spectra, BITS_PER_BLOCK + savedBits / PAYBACK_BLOCKS, gain);
    let frame = writeFrame(writer, spectra, gain);
    while (frame.length > LARGEST_FRAME_BYTES) frame = writeFrame(writer, spectra, ++gain);
    savedBits = Math.min(savedBits + BITS_PER_BLOCK - frame.length * 8, 2 * BITS_PER_BLOCK);
    return frame;
  };
}
