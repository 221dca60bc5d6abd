import { writePrintedPage } from './printed-page';

const MARKUP = '<b>&"../x';
const ESCAPED = '&lt;b&gt;&amp;&quot;../x';
const measure = { chords: [{ beat: 1, root: 'D', quality: '-7', bass: null, noChord: false }] };
const chart = { title: 'Tune', composer: '', keyRoot: 'C', keyMode: 'major', timeSig: '4/4', measures: Array(12).fill(measure) };
const options = { font: 'clean', feel: 'Ballad · 60 BPM', part: '', fontFiles: { clean: 'Q0xFQU4=', signs: 'U0lHTlM=' } };

test('the page carries its fonts and one unbreakable drawing for each row', () => {
  const page = writePrintedPage(chart, options);
  expect(page).toContain('font-family: ChordClean; src: url(data:font/otf;base64,Q0xFQU4=)');
  expect(page.match(/<div class="row">/g)).toHaveLength(3);
  expect(page).not.toMatch(/https?:/);
});

test('it names the part and the key, and prints numbers when they are on', () => {
  const page = writePrintedPage(chart, { ...options, part: 'B♭ part', numberKey: { root: 'C', mode: 'major' } });
  expect(page).toContain('B♭ part · Key of C · Ballad · 60 BPM');
  expect(page.match(/>2<\/text>/g)).toHaveLength(12);
  expect(page).not.toContain('>D</text>');
});

test('each later page of a long chart starts with the title, the part and its number', () => {
  const pageOf = (bars) => writePrintedPage({ ...chart, title: MARKUP, measures: Array(bars).fill(measure) }, { ...options, part: 'F part' });
  expect(pageOf(32)).not.toContain('Page ');
  expect(pageOf(160).match(/<div class="row">/g)).toHaveLength(40);
  expect(pageOf(160).match(/<header class="later">.*/g)).toEqual(
    [2, 3].map((number) => expect.stringContaining(`<span>${ESCAPED}</span><span>F part · Page ${number} of 3</span>`)),
  );
});

test('a long chart is printed smaller where that saves a sheet, and no smaller than that needs', () => {
  const pageOf = (bars) => writePrintedPage({ ...chart, measures: Array(bars).fill(measure) }, options);
  const rowHeight = (bars) => Number(/viewBox="0 0 720 ([\d.]+)"/.exec(pageOf(bars))[1]);
  expect(pageOf(96)).toContain('Page 2 of 2');
  expect(rowHeight(72)).toBeGreaterThan(rowHeight(96));
});

test('the user’s words stay text', () => {
  const chords = [{ ...measure.chords[0], writtenQuality: MARKUP }];
  const marked = { ...chart, title: MARKUP, composer: MARKUP, measures: [{ chords, texts: [MARKUP] }] };
  const page = writePrintedPage(marked, { ...options, feel: MARKUP });
  expect(page).not.toContain('<b>');
  expect(page.split(ESCAPED)).toHaveLength(7);
});
