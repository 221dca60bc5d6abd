import { seededRandom } from '@/lib/music/random';

import { AAC_BITS_PER_SECOND, createAacEncoder } from './encoder';
import { BLOCK_SIZE, createStereoMdct } from './mdct';

const random = seededRandom(7);
const noiseBlock = (peak: number) => Int16Array.from({ length: BLOCK_SIZE * 2 }, () => (random() * 2 - 1) * peak);

test('the fast transform gives the lines that the standard defines', () => {
  const blocks = [noiseBlock(30000), noiseBlock(30000)];
  const pcm = [...blocks[0], ...blocks[1]];
  const [mid, side] = [new Float64Array(BLOCK_SIZE), new Float64Array(BLOCK_SIZE)];
  const transform = createStereoMdct();
  blocks.forEach((block) => transform(block, mid, side));

  const defined = (line: number, rightSign: number) => new Float64Array(2 * BLOCK_SIZE).reduce((sum, _, time) => {
    const windowed = ((pcm[2 * time] + rightSign * pcm[2 * time + 1]) / 2) * Math.sin((Math.PI * (time + 0.5)) / 2048);
    return sum + 2 * windowed * Math.cos((Math.PI / 1024) * (time + 512.5) * (line + 0.5));
  }, 0);
  for (const line of [0, 1, 2, 255, 511, 512, 700, 1023]) {
    expect(mid[line]).toBeCloseTo(defined(line, 1), 3);
    expect(side[line]).toBeCloseTo(defined(line, -1), 3);
  }
});

function bitsPerSecondOf(blockAt) {
  const encode = createAacEncoder();
  const frames = Array.from({ length: 100 }, (_, index) => encode(blockAt(index)));
  for (const frame of frames) {
    expect([frame[0], frame[1]]).toEqual([0xff, 0xf1]);
    expect(((frame[3] & 3) << 11) | (frame[4] << 3) | (frame[5] >> 5)).toBe(frame.length);
    expect(frame.length).toBeLessThanOrEqual(1536);
  }
  return (frames.reduce((sum, { length }) => sum + length * 8, 0) * 44100) / (100 * BLOCK_SIZE);
}

test('each frame states its own length and fits a decoder; a tone in noise keeps to the bit rate, and noise takes more', () => {
  const tone = (block) => noiseBlock(300).map((noise, index) => noise + 20_000 * Math.sin((block * BLOCK_SIZE + (index >> 1)) / 30));
  expect(bitsPerSecondOf(tone) / AAC_BITS_PER_SECOND).toBeCloseTo(1, 1);
  expect(bitsPerSecondOf(() => noiseBlock(32767))).toBeGreaterThan(1.3 * AAC_BITS_PER_SECOND);
});

test('silence takes almost no room', () => {
  expect(createAacEncoder()(noiseBlock(0)).length).toBeLessThan(20);
});
