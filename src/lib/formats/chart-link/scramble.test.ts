import { pick, seededRandom } from '@/lib/music/random';

import { CHART_PREFIX, scramble, unscramble } from './scramble';

test('a chart comes back whatever its length and wherever its tokens fall', () => {
  const pieces = ['   ', ' |', '| x', ' ', '|', 'C7', 'Z]', 'Q,', 'l', 'Xy,', 'Kc,', 'L,', 'é', '♭'];
  for (let seed = 0; seed < 2000; seed++) {
    const random = seededRandom(seed);
    const choices = seed % 4 === 0 ? [...pieces, '🎷'] : pieces;
    const chart = Array.from({ length: seed % 120 }, () => pick(random, choices)).join('');
    expect(unscramble(scramble(chart))).toBe(chart);
  }
});

test('a token is expanded across the edge of a block', () => {
  // The first block's last five places are stored first, in reverse.
  expect(unscramble(`${CHART_PREFIX}yX${'-'.repeat(48)}Q-`)).toBe(`${'-'.repeat(48)}   -`);
  expect(unscramble(`${CHART_PREFIX}${'-'.repeat(49)}LZ`)).toBe(`${'-'.repeat(49)} |`);
});

test('a token never begins in the chart before', () => {
  unscramble(`${CHART_PREFIX}${'-'.repeat(48)}Xy`);
  expect(unscramble(`${CHART_PREFIX}QC`)).toBe('QC');
});
