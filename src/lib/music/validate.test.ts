import { BLANK_FORMS, blankMeasures } from './blank-forms';
import { validateChart } from './validate';

const CHART = { title: 'Tune', composer: '', styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig: '4/4' };
const SIGNS = {
  '{': { repeatStart: true },
  '}': { repeatEnd: true },
  1: { ending: 1 },
  2: { ending: 2 },
  3: { ending: 3 },
  '%': { repeatBar: 1 },
  t: { toCoda: true },
  c: { coda: true },
  j: { jump: { from: 'D.C.', to: 'coda' } },
};

function chartOf(form) {
  const measures = form.split(' ').map((bar) => Object.assign({ chords: [] }, ...[...bar].map((sign) => SIGNS[sign])));
  return { ...CHART, measures };
}

function faultyBars(form, openedForm = '.') {
  return validateChart(chartOf(form), chartOf(openedForm)).map(({ place }) => place + 1);
}

test.each([
  ['{ . } {}', []],
  ['{ 1} 2} 3', []],
  ['{ .', []],
  ['. }', [2]],
  ['{ } }', [3]],
  ['{ } 2', [3]],
  ['{ 1} 2 { } 2', [6]],
  ['% %', [1]],
  ['t j c', []],
  ['t j .', []],
  ['. c', []],
  ['t .', [1]],
  ['c t', [2]],
  ['t c c', [3]],
  ['c j', [1]],
])('%s is at fault in bars %j', (form, bars) => {
  expect(faultyBars(form)).toEqual(bars);
});

test('a title, a playable tempo and a bar are required', () => {
  const problems = validateChart({ ...CHART, title: '  ', tempo: 301, measures: [] });
  expect(problems.map(({ place }) => place)).toEqual(['title', 'tempo', 'measures']);
});

test('a pass may have 5,000 bars and no more', () => {
  const repeated = (length) => Array.from({ length }, (_, index) => (
    { chords: [], repeatStart: index === 0, ...(index === 624 && { repeatEnd: true, repeatCount: 8 }) }
  ));
  expect(validateChart({ ...CHART, measures: repeated(625) })).toEqual([]);
  expect(validateChart({ ...CHART, measures: repeated(626) })).toEqual([
    { place: 'measures', message: 'The repeats make one pass longer than 5,000 bars.' },
  ]);
});

test('every blank form can be saved', () => {
  expect(BLANK_FORMS.flatMap(({ id }) => validateChart({ ...CHART, measures: blankMeasures(id) }))).toEqual([]);
});

test('a song may keep the oddities that it came with, but not a lone ending 2 or a repeat with no start at all', () => {
  expect(faultyBars('% { } } t', '% { } }')).toEqual([5]);
  expect(faultyBars('} 2', '} 2')).toEqual([1, 2]);
});
