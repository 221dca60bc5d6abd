import { seededRandom } from '@/lib/music/random';
import { randomChart } from '@test/support/random-chart';

import { fitSheet } from './fit-sheet';
import { advanceOf } from './lettering';
import { layOutRow } from './row-layout';
import { planRows, sectionEnd } from './rows';

const PHONE = { width: 328, height: 520, minSize: 26, maxSize: 76 };
const HAND = { font: 'handwritten' };

const slot = (root, quality, beat = 1) => ({ beat, root, quality, bass: null, noChord: false });
const bars = (count, signs = {}) => Array.from({ length: count }, (_, index) => ({ chords: [slot('C', '7')], ...signs[index] }));
const rowsOf = (measures, hasSpare?) => planRows({ timeSig: '4/4', measures }, hasSpare);
const shape = (measures) => rowsOf(measures).map(({ indent, cells }) => '.'.repeat(indent) + 'x'.repeat(cells.length));
const layOut = (measures) => layOutRow(rowsOf(measures)[0], { ...HAND, width: 328, size: 31, extraGap: 0 });

describe('rows', () => {
  test('twelve bars make three', () => {
    expect(shape(bars(12))).toEqual(['xxxx', 'xxxx', 'xxxx']);
  });

  test('a section or a coda starts one, unless the section is shorter than a row', () => {
    expect(shape(bars(7, { 1: { sectionMark: 'A' }, 6: { coda: true } }))).toEqual(['x', 'xxxx', 'x', 'x']);
    expect(shape(bars(4, { 0: { sectionMark: 'A' }, 2: { sectionMark: 'B' } }))).toEqual(['xxxx']);
  });

  test('the second ending goes under the first', () => {
    const signs = { 2: { ending: 1 }, 3: { repeatEnd: true }, 4: { ending: 2 }, 6: { sectionMark: 'B' } };
    expect(shape(bars(10, signs))).toEqual(['xxxx', '..xx', 'xxxx']);
    expect(rowsOf(bars(10, signs)).flatMap(({ cells }) => cells.filter((cell) => cell.isUnderBracket).map((cell) => cell.index))).toEqual([2, 3, 4]);
  });

  test('a time signature shows where it changes', () => {
    const [{ cells }] = rowsOf(bars(4, { 1: { timeSigChange: '3/4' }, 2: { timeSigChange: '3/4' } }));
    expect(cells.map(({ showsMeter }) => showsMeter)).toEqual([true, true, false, false]);
  });

  test('an empty song still has its spare bar', () => {
    expect(rowsOf([], true)).toMatchObject([{ cells: [{ index: 0, isSpare: true }] }]);
  });

  test('a section ends before the next mark or the coda', () => {
    const measures = bars(10, { 0: { sectionMark: 'A' }, 4: { sectionMark: 'B' }, 8: { coda: true } });
    expect([0, 4, 8].map((start) => sectionEnd(measures, start))).toEqual([3, 7, 9]);
  });
});

describe('chords', () => {
  test('stand on their beats, between barlines that keep to their columns', () => {
    const { measures } = layOut(bars(4, { 1: { chords: [slot('C', ''), slot('G', '', 3)] } }));
    const { room, chords } = measures[1];
    expect(measures.map(({ x }) => x)).toEqual([0, 82, 164, 246]);
    expect(chords[0].x).toBe(room.x);
    expect((chords[1].x - room.x) / room.width).toBeCloseTo(0.5, 1);
  });

  test('stand out from the slashes that only mark a beat', () => {
    const { runs } = layOut([{ chords: [slot('D', ''), slot(null, '', 2), { ...slot(null, '', 3), bass: 'F' }] }]);
    expect(runs.filter(({ text }) => text.startsWith('/')).map(({ ink }) => ink)).toEqual(['remark', 'chord']);
  });

  test('above a bar share a baseline, with a bass note or without', () => {
    const { runs } = layOut(bars(1, { 0: { alternates: [slot('F', ''), { ...slot('E', '', 3), bass: 'G' }] } }));
    const [first, second] = runs.filter(({ ink }) => ink === 'remark');
    expect([first.text, second.text, first.y]).toEqual(['F', 'E', second.y]);
  });

  test('that crowd a bar take width from its neighbours and stay legible', () => {
    const crowded = [slot('Eb', '-7b5'), slot('Ab', '7#9#5', 2), slot('Db', '^7#11', 3), slot('F#', '7b9sus', 4)];
    const { measures } = layOut(bars(4, { 1: { chords: crowded } }));
    expect(measures[1].width).toBeGreaterThan(1.5 * measures[2].width);
    expect(measures[1].chords[0].size).toBeGreaterThan(24);
  });
});

test('32 bars in four sections fit a phone whole, and 999 scroll at the usual size', () => {
  const section = { sectionMark: 'A' };
  const rows = rowsOf(bars(32, { 0: section, 8: section, 16: section, 24: section }));
  const style = fitSheet(rows, PHONE, HAND);
  expect(rows.reduce((sum, row) => sum + layOutRow(row, style).height, 0)).toBeLessThanOrEqual(PHONE.height);
  expect(style.size).toBeGreaterThanOrEqual(31);
  expect(fitSheet(rowsOf(bars(999)), PHONE, HAND).size).toBe(31);
});

test('a tablet shows a chart that scrolls larger than a phone does, and more rows of it', () => {
  const rows = rowsOf(bars(200));
  const [phone, tablet] = [{ ...PHONE, height: 660 }, { ...PHONE, width: 788, height: 1000 }].map((page) => {
    const style = fitSheet(rows, page, HAND);
    return { size: style.size, rowsInView: page.height / layOutRow(rows[1], style).height };
  });
  expect(tablet.size).toBeGreaterThan(phone.size);
  expect(tablet.rowsInView).toBeGreaterThan(phone.rowsInView);
});

test('a long remark wraps and loses no word', () => {
  const text = 'Play the head twice, then solos over the whole form, then trade fours with the drums';
  const lines = layOut(bars(4, { 3: { texts: [text] } })).runs.filter(({ ink }) => ink === 'remark');
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.map((line) => line.text).join(' ')).toBe(text);
});

test('whatever the Editor can make stays inside its row, with its chords apart and inside their bars', () => {
  const faults = [];
  for (let seed = 0; seed < Number(process.env.FUZZ_RUNS ?? 60); seed++) {
    const rows = planRows(randomChart(seededRandom(seed)));
    const style = fitSheet(rows, PHONE, { font: seed % 2 ? 'clean' : 'handwritten' });
    for (const { runs, measures, height } of rows.map((row) => layOutRow(row, style))) {
      for (const { text, face, x, y, size, squeeze } of runs) {
        const right = x + advanceOf(text, face) * size * squeeze;
        if (!(x >= 0 && right <= style.width + 0.01 && y > 0 && y <= height && size > 0)) faults.push({ seed, text });
      }
      for (const { room, chords } of measures) {
        const edges = [room.x, ...chords.flatMap(({ x, width }) => [x, x + width]), room.x + room.width];
        if (edges.some((edge, index) => edge < edges[index - 1] - 0.01)) faults.push({ seed, edges });
      }
    }
  }
  expect(faults).toEqual([]);
});
