import { chartOf } from '@test/support/links';

import { loopOrder, MAX_PLAYED_BARS, playOrder } from './play-order';
import { pick, seededRandom } from './random';

const ONLY_PASS = { isFirstPass: true, isLastPass: true };
const MIDDLE_PASS = { isFirstPass: false, isLastPass: false };

const counted = (order) => order.map((index) => index + 1).join(' ');
const orderOf = (text, pass = ONLY_PASS) => counted(playOrder(chartOf(text).measures, pass));

test.each([
  ['a repeat', 'C|{D|E}F', '1 2 3 2 3 4'],
  ['a count', '{C|D<3x>}E', '1 2 1 2 1 2 3'],
  ['a count early in its passage', '{C<3x>|D}{E}', '1 2 1 2 1 2 3 3'],
  ['an unclosed repeat', 'C{D|E', '1 2 3'],
  ['three endings', '{C|N1D}N2E}N3F', '1 2 1 3 1 4'],
  ['a first ending alone', '{C|N1D}E', '1 2 1 3'],
  ['al 2nd ending', '{C|N1D}|N2E<Fine>][F<D.C. al 2nd End.>Z', '1 2 1 3 4 1 3'],
  ['a third ending after the bridge', '{C|N1D}N2E][F<D.C. al 3rd ending>][N3G Z', '1 2 1 3 4 1 5'],
  ['a jump written early', 'C<Fine>|D<D.C. al Fine>|E|F]', '1 2 3 4 1'],
  ['a short coda behind a plain barline', 'SC|D Q|E<D.S. al Coda>|QF|G Z', '1 2 3 1 2 4 5'],
  ['a short third ending behind a plain barline', '{C|N1D}N2E][F<D.C. al 3rd ending>|N3G Z', '1 2 1 3 4 1 5'],
  ['a short section after a jump', 'C<Fine>|D<D.C. al Fine>|*BE Z', '1 2 1'],
  ['a jump far from any barline', 'C<Fine>|D<D.C. al Fine>|E|F|G|A]', '1 2 1'],
  ['a coda sign in the first ending', '{C|N1D Q}N2E<D.C. al Coda>][QF', '1 2 1 3 1 2 4'],
  ['a lone coda sign before its jump', 'C Q|D<D.C. al Coda>][E', '1 2 1 3'],
  ['a repeat inside the coda', 'C|SD Q|E<D.S. al Coda>]{QF}', '1 2 3 2 4 4'],
  ['the nearer of two segnos', 'SC|SD<Fine>|E<D.S. al Fine>]', '1 2 3 2'],
  ['text that is no instruction', 'C<Fine>|D<After solos, D.C. al Fine>]', '1 2'],
])('plays %s', (_, text, order) => {
  expect(orderOf(text)).toBe(order);
});

test.each([
  ['a coda without a jump', '{C Q|D}[QE', '1 2 1 3', '1 2 1 2'],
  ['a lone coda sign', 'C|D][QE', '1 2 3', '1 2'],
  ['a coda with its jump', 'C Q|D<D.C. al Coda>][QE', '1 2 1 3', '1 2 1 3'],
  ['END', '{C|UD|E}', '1 2 3 1 2', '1 2 3 1 2 3'],
  ['an intro', '[*iC|D][*AE|F]', '1 2 3 4', '3 4'],
])('tells the only pass from a middle one with %s', (_, text, only, middle) => {
  expect([orderOf(text), orderOf(text, MIDDLE_PASS)]).toEqual([only, middle]);
});

test('a loop follows only the repeats wholly inside it', () => {
  const { measures } = chartOf('C|{D|N1E}N2F|G<D.C. al Fine>]');
  expect(counted(loopOrder(measures, 0, 4))).toBe('1 2 3 2 4 5');
  expect(counted(loopOrder(measures, 2, 4))).toBe('3 4 5');
  expect(counted(loopOrder(measures, 1, 1))).toBe('2');
});

test('a pass holds 5,000 bars and no more', () => {
  expect(playOrder(chartOf('{C|D<2500x>}').measures, ONLY_PASS)).toHaveLength(MAX_PLAYED_BARS);
  expect(() => orderOf('{C|D<2500x>}E')).toThrow('5,000 bars');
});

test('any arrangement of signs plays some of its measures and ends', () => {
  const flags = ['repeatStart', 'repeatEnd', 'segno', 'toCoda', 'coda', 'fine', 'end', 'doubleBarStart'];
  for (let seed = 0; seed < Number(process.env.FUZZ_RUNS ?? 3000); seed++) {
    const random = seededRandom(seed);
    const sign = () => pick(random, [
      ...flags.map((flag) => ({ [flag]: true })),
      { ending: pick(random, [1, 2, 3]) },
      { repeatCount: pick(random, [1, 3, 4]) },
      { sectionMark: pick(random, ['intro', 'A', 'B']) },
      { jump: { from: pick(random, ['D.C.', 'D.S.']), to: pick(random, ['coda', 'fine', 1, 2, 3]) } },
      {},
    ]);
    const measures = Array.from({ length: 1 + Math.floor(random() * 12) }, () => ({ chords: [], ...sign(), ...sign(), ...sign() }));
    const start = Math.floor(random() * measures.length);
    const orders = [playOrder(measures, ONLY_PASS), playOrder(measures, MIDDLE_PASS), loopOrder(measures, start, measures.length - 1)];
    const isSound = orders.every((order) => order.length > 0 && order.every((index) => measures[index]));
    expect({ seed, isSound }).toEqual({ seed, isSound: true });
  }
});
