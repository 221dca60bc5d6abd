import { chartOf } from '@test/support/links';

import { writeMusicXml } from './write';

const xmlOf = (text, details?) => writeMusicXml(chartOf(text, details));
const all = (xml, pattern) => [...xml.matchAll(pattern)].map((match) => match.slice(1).join(' '));
const perMeasure = (xml, pattern) => xml.split('<measure ').slice(1).map((measure) => all(measure, pattern).join(', '));

test.each([
  ['C', 'major', ''],
  ['C-7b5', 'half-diminished', ''],
  ['C69', 'major-sixth', '9 0 add'],
  ['C7alt', 'dominant', '5 1 alter, 9 1 add'],
  ['C13b9', 'dominant-13th', '9 -1 alter'],
  ['C7b9sus', 'suspended-fourth', '7 0 add, 9 -1 add'],
  ['Co^7', 'diminished', '7 1 add'],
  ['C-^9', 'major-minor', '9 0 add'],
  ['n', 'none', ''],
])('%s has its kind and degrees', (chord, kind, degrees) => {
  const xml = xmlOf(chord);
  expect(all(xml, />([\w-]+)<\/kind>/g)).toEqual([kind]);
  expect(all(xml, /<degree-value>(\d+).*?<degree-alter>(-?\d).*?<degree-type>(\w+)/g).join(', ')).toBe(degrees);
});

test('roots, basses and the key keep their spelling', () => {
  const xml = xmlOf('Bb7/F#', { keyRoot: 'F', keyMode: 'minor' });
  expect(all(xml, /<(?:root|bass)-(?:step|alter)>([^<]+)/g)).toEqual(['B', '-1', 'F', '1']);
  expect(xml).toContain('<fifths>-4</fifths><mode>minor</mode>');
});

test('chords fall on their beats, and each measure is filled', () => {
  const xml = xmlOf('T34C G |T68D,E,F |T78A');
  expect(perMeasure(xml, /<(root-step|offset|duration)[^>]*>(\w+)/g).map((text) => text.replace(/(root-step|duration) /g, ''))).toEqual([
    'C, 120, G, offset 60, 120, 120',
    'D, E, offset 120, 180, F, 180',
    'A, 60, 60, 60, 60, 60, 60, 60',
  ]);
  expect(perMeasure(xml, /tempo="(\d+)"/g)).toEqual(['120', '180', '120']);
});

test('a blank fourth bracket is ending 4', () => {
  const xml = xmlOf('{C|N1D-}|N2E-}|N3F|F}|N0<*60 4.>G7Z');
  expect(perMeasure(xml, /<ending number="(\d)" type="(\w+)"/g)).toEqual([
    '', '1 start, 1 stop', '2 start, 2 stop', '3 start', '3 stop', '4 start, 4 discontinue',
  ]);
});

test('repeats and jumps stand where they are taken', () => {
  const xml = xmlOf('{*AC<3x>|D}SE Q|F<D.S. al Coda>|G][A<Fine>Z');
  expect(perMeasure(xml, /\b(times|segno|tocoda|dalsegno|coda|fine)=/g)).toEqual(['', 'times', 'segno, tocoda', '', 'dalsegno', 'coda, fine']);
  expect(xml).toContain('<rehearsal>A</rehearsal>');
});

test('typed text stays text', () => {
  const text = '<b>&"../x\u0001';
  const xml = xmlOf('', { title: text, composer: text, styleLabel: text, measures: [{ chords: [], texts: [text] }] });
  expect(all(xml, />(&lt;b&gt;&amp;&quot;\.\.\/x)</g)).toHaveLength(4);
});
