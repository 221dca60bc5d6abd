/** The band's output is interleaved stereo, 16 bits a sample. */
export const SAMPLE_RATE = 44_100;
export const CHANNELS = 2;
