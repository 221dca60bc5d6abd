import { readFileSync } from 'node:fs';

import { STYLES } from '@/lib/band/styles';
import { seededRandom } from '@/lib/music/random';
import { chartOf } from '@test/support/links';
import { randomChart } from '@test/support/random-chart';

import { encodeSong } from '../stored-song';
import { writeLinkPage } from './link-page';
import { readChartLinks } from './read';
import { writeChartLink, writeLinkSongs } from './write';
import { writeMeasures } from './write-measures';

const throughLink = (chart) => readChartLinks(writeChartLink([chart])).songs[0].chart;

test('whatever the Editor can make survives a link', () => {
  for (let seed = 0; seed < Number(process.env.FUZZ_RUNS ?? 400); seed++) {
    const chart = randomChart(seededRandom(seed));
    expect({ seed, chart: throughLink(chart) }).toEqual({ seed, chart });
  }
});

test('every style survives, under any label', () => {
  for (const { id } of STYLES) {
    for (const styleLabel of [undefined, 'Dreamlike Waltz']) {
      const chart = chartOf('[CZ', { styleId: id, styleLabel });
      expect(throughLink(chart)).toEqual(chart);
    }
  }
});

test.each(['The Word', 'Word, The', 'The Word, A', 'A Walk', 'The', '100%25 & <b>"', '🎷'])('the text %s survives as title and composer', (text) => {
  const chart = chartOf('[CZ', { title: text, composer: text });
  expect(throughLink(chart)).toEqual(chart);
});

test('text that looks like a sign or a token stays text, and loses only =, < and >', () => {
  const withTexts = (texts) => chartOf('', { measures: [{ chords: [], texts }] });
  const texts = ['Fine', '3x', '*12 bars', 'XyQ LZ Kcl', `${'🥁'.repeat(60)} |  x`];
  expect(throughLink(withTexts([...texts, '<a=b>']))).toEqual(withTexts([...texts, 'ab']));
});

test.each([
  ['a lone coda before its jump', [{ chords: [], coda: true }, { chords: [], jump: { from: 'D.C.', to: 'coda' } }]],
  ['more alternates than beats', [{ chords: [], alternates: [1, 2, 2.5].map((beat) => ({ ...chartOf('C').measures[0].chords[0], beat })) }]],
])('%s survives', (_, measures) => {
  const chart = chartOf('T24C', { measures });
  expect(throughLink(chart)).toEqual(chart);
});

test('the transposition and passes survive', () => {
  const song = { chart: chartOf('[CZ', { keyRoot: 'G', keyMode: 'minor' }), storedTitle: 'Paper Lantern', transposition: 7, repeats: 4 };
  expect(readChartLinks(writeLinkSongs([song])).songs[0]).toMatchObject(song);
});

test('a chart is laid out four cells to a bar, as other programs draw it', () => {
  const text = '{*AT34C   |N1D- G7 }N2 x  ][sC,D,E ,l|F  <Fine> Z ';
  expect(writeMeasures(chartOf(text))).toBe(text);
});

test('a playlist splits into its songs and a name at every ===', () => {
  const link = writeChartLink([chartOf('[CZ', { composer: '', title: 'The Word' }), chartOf('[DZ')]);
  expect(link.split('===').map((piece) => decodeURIComponent(piece).split('=', 2))).toEqual([
    ['irealb://Word, The', ' '], ['Paper Lantern', 'Nobody Ann'], ['Songs'],
  ]);
});

test('a shared page keeps titles as text and holds one link', () => {
  const title = '<b>&"../x irealbook://a';
  const charts = [chartOf('[CZ', { title })];
  const page = writeLinkPage(writeChartLink(charts, title), title, charts);
  expect(page).not.toContain('<b>');
  expect(readChartLinks(page)).toMatchObject({ songs: [{ chart: charts[0] }], skipped: [], playlistName: title });
});

test('a link shared by version 1 opens with the same songs, in every style', () => {
  const { link, songs } = JSON.parse(readFileSync('test/fixtures/link-v1.json', 'utf8'));
  expect(readChartLinks(link).songs.map(({ chart }) => encodeSong(chart, {}))).toEqual(songs);
});
