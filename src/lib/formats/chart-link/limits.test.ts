import { playOrder } from '@/lib/music/play-order';
import { pick, seededRandom } from '@/lib/music/random';
import { chartOf } from '@test/support/links';

import { writeMusicXml } from '../musicxml/write';
import { decodeSong, encodeSong } from '../stored-song';
import { MAX_IMPORT_BYTES } from './limits';
import { readChartLinks } from './read';
import { writeChartLink } from './write';

const oldLink = (chart) => `irealbook://Song=Nobody Ann=Pop=C=n=${chart}`;
const outcome = (text) => readChartLinks(text).skipped[0]?.reason ?? 'read';

test('a text may hold 16 MB', () => {
  expect(readChartLinks(`${oldLink('[CZ')}\n`.padEnd(MAX_IMPORT_BYTES, 'x ')).songs).toHaveLength(1);
  expect(() => readChartLinks(' '.repeat(MAX_IMPORT_BYTES + 1))).toThrow('16 MB');
});

test('a text may hold 20,000 songs', () => {
  const linkOf = (count) => `irealbook://${'S=A=Pop=C=n=[CZ='.repeat(count)}Set`;
  expect(readChartLinks(linkOf(20_000)).songs).toHaveLength(20_000);
  expect(() => readChartLinks(linkOf(20_001))).toThrow('20,000');
  expect(() => readChartLinks('irealb://S'.padEnd(MAX_IMPORT_BYTES, '='))).toThrow('20,000');
});

test('a text may hold 2,000,000 chords', () => {
  const song = `S=A=Pop=C=n=${`${'C,'.repeat(20)}|`.repeat(500)}=`;
  expect(readChartLinks(`irealbook://${song.repeat(200)}Set`).songs).toHaveLength(200);
  expect(() => readChartLinks(`irealbook://${song.repeat(200)}S=A=Pop=C=n=nZ=Set`)).toThrow('2,000,000');
});

test.each([
  ['C|'.repeat(999), 'C|'.repeat(1000), 'more than 999 measures'],
  ['{C<5000x>}', '{C<5001x>}', '5,000 bars'],
  ['C,'.repeat(64), 'C,'.repeat(65), 'more than 64 symbols'],
])('a song past a limit is skipped with the limit as its reason', (within, past, reason) => {
  expect(outcome(oldLink(within))).toBe('read');
  expect(outcome(oldLink(past))).toContain(reason);
});

const PLAIN = '{*iT34C^7 (A7) sD-7/F,W/E|lS x  |N1Q r |    }N2fG7alt<*12Solos>p,n][*BT12Bb*m7* <3x>UEh7<Fine> |F#7  <D.S. al Coda> ]Y{QC6/9 Z ';
const SEEDS = [`${oldLink(PLAIN)}=Set`, writeChartLink([chartOf(PLAIN), chartOf(PLAIN, { title: 'Café' })], 'Set')];
const PIECES = [...'|[]{}()<>*,/= %"&\n#b^-79xrpnWQSUNTZ🎷', '===', '%3D', '%E2', 'N0', 'T78', '<99x>', '<D.C. al 2nd End.>', 'irealb://', '&amp;', 'XyQ'];

function mutated(random, text) {
  const at = Math.floor(random() * text.length);
  const to = at + Math.floor(random() ** 3 * 40);
  const from = Math.floor(random() * text.length);
  return text.slice(0, at) + pick(random, ['', pick(random, PIECES), pick(random, PIECES), text.slice(from, from + 12)]) + text.slice(to);
}

test('whatever a mutated link gives can be played, stored, exported and shared', () => {
  const stamp = { id: 'song', createdAt: 0, updatedAt: 0 };
  let songCount = 0;
  const runs = Number(process.env.FUZZ_RUNS ?? 1500);
  for (let seed = 0; seed < runs; seed++) {
    const random = seededRandom(seed);
    let text = pick(random, SEEDS);
    for (let count = 1 + Math.floor(random() * 6); count > 0; count--) text = mutated(random, text);
    for (const { chart } of readChartLinks(text.toWellFormed()).songs) {
      songCount++;
      expect(playOrder(chart.measures, { isFirstPass: false, isLastPass: false })).not.toHaveLength(0);
      expect(writeMusicXml(chart)).not.toMatch(/undefined|NaN/);
      expect({ seed, measures: decodeSong(encodeSong(chart, stamp)).measures }).toEqual({ seed, measures: chart.measures });
      expect({ seed, chart: readChartLinks(writeChartLink([chart])).songs[0].chart }).toEqual({ seed, chart });
    }
  }
  expect(songCount).toBeGreaterThan(runs / 2);
});
