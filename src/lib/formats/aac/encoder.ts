import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { createBitWriter } from './bit-writer';
import { writeFrame } from './frame';
import { BLOCK_SIZE, createStereoMdct } from './mdct';
import { chooseGain, compand, createSpectrum, estimateEnergies, gainAt } from './quantiser';

/** With no model of hearing, the encoder leans on a generous rate. Noisy sound, such as cymbals alone, takes more. */
export const AAC_BITS_PER_SECOND = 320_000;
export const AAC_BLOCK_FRAMES = BLOCK_SIZE;

const BITS_PER_BLOCK = (AAC_BITS_PER_SECOND * BLOCK_SIZE) / SAMPLE_RATE;
/** A decoder's buffer holds 6,144 bits a channel. */
const LARGEST_FRAME_BYTES = (6144 * CHANNELS) / 8;
/** A frame's length field has 13 bits. */
const WRITER_BYTES = 8192;
/** What the estimates missed is made up over this many blocks. */
const PAYBACK_BLOCKS = 8;
/** The rate gives way to keep the noise 32 dB under the level of about the last second. */
const LOWEST_SIGNAL_TO_NOISE = 10 ** 3.2;
const LEVEL_BLOCKS = 40;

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
  let level = 0;

  return (block) => {
    transform(block, spectra[0].lines, spectra[1].lines);
    spectra.forEach(compand);
    gain = chooseGain(spectra, BITS_PER_BLOCK + savedBits / PAYBACK_BLOCKS, gain);
    const { signal, noise } = estimateEnergies(spectra);
    level += (signal - level) / LEVEL_BLOCKS;
    const cleanGain = gainAt(Math.sqrt((noise * LOWEST_SIGNAL_TO_NOISE) / level));
    if (cleanGain < gain) gain = Math.max(cleanGain, chooseGain(spectra, 8 * LARGEST_FRAME_BYTES, gain));
    let frame = writeFrame(writer, spectra, gain);
    while (frame.length > LARGEST_FRAME_BYTES) frame = writeFrame(writer, spectra, ++gain);
    savedBits += BITS_PER_BLOCK - frame.length * 8;
    savedBits = Math.max(-2 * BITS_PER_BLOCK, Math.min(savedBits, 2 * BITS_PER_BLOCK));
    return frame;
  };
}
