import { blankMeasures } from '../blank-forms';
import { qualityFromText } from '../chord-table';
import { keyLabel } from '../key';
import { MAX_MEASURES, keyOf, metersOf } from '../song';
import { openDesk } from './desk';
import { startHistory, stepHistory } from './history';
import { noteKeys } from './note-keys';

const BLANK = { title: 'Tune', composer: '', styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig: '4/4' };

/** `Dm7` is a root and a quality, `@2:3` is bar 2, beat 3, `^2:3` a touch there, `[2` a long press. */
function commandsOf(word) {
  if (typeof word !== 'string') return [word];
  const [, root, quality] = /^([A-G][b#]?)(.*)$/.exec(word) ?? [];
  if (root) return [{ type: 'note', note: root }, ...(quality ? [{ type: 'quality', quality: qualityFromText(quality).id }] : [])];
  const [measure, beat = 1] = word.slice(1).split(':').map(Number);
  if (word[0] === '@') return [{ type: 'point', cursor: { measure: measure - 1, beat } }];
  if (word[0] === '^') return [{ type: 'touch', cursor: { measure: measure - 1, beat } }];
  if (word[0] === '[') return [{ type: 'select', measure: measure - 1 }];
  if (word[0] === '%') return [{ type: 'repeat-bar', bars: word.length }];
  return [word === '<' || word === '>' ? { type: 'step', direction: word === '<' ? -1 : 1 } : { type: word }];
}

function edit(chart, ...keys) {
  const words = keys.flatMap((key) => (typeof key === 'string' ? key.split(' ') : key));
  const history = words.flatMap(commandsOf).reduce(stepHistory, startHistory(openDesk({ ...BLANK, measures: [], ...chart })));
  const slotText = ({ beat, root, quality, bass, noChord }) =>
    `${noChord ? 'NC' : `${root ?? (bass ? '' : 'p')}${quality}${bass ? `/${bass}` : ''}`}${beat > 1 ? `@${beat}` : ''}`;
  const barText = ({ chords, repeatBar }) => '%'.repeat(repeatBar ?? 0) + chords.map(slotText).join(' ');
  const { desk, refusal } = history;
  return { ...desk, refusal, measures: desk.chart.measures, bars: desk.chart.measures.map(barText).join('|') };
}

const sign = (name, value = true) => ({ type: 'sign', sign: { name, value } });
const placesOf = (measures, name) => measures.flatMap((measure, index) => (measure[name] ? [index + 1] : []));

test.each([
  ['Dm7 G7 Cmaj7', 'D-7|G7|C^7'],
  ['Dm7 same-bar G7 Cmaj', 'D-7 G7@3|C'],
  ['Cmaj same-bar Dm same-bar Em', 'C D-@3 E-@4'],
  ['Cmaj same-bar Dm same-bar Em same-bar Fmaj', 'C D-@2 E-@3 F@4'],
  ['Cmaj < G7', 'C G7@4'],
  ['> Cmaj', 'C@2'],
  ['C bass E Fmaj', 'C/E|F'],
  ['Cm7 bass Bb F7', 'C-7/Bb|F7'],
  ['Am bass-alone G no-chord slash', 'A-|/G|NC|p'],
  ['Cmaj % Dm7 %% G7', 'C|%|D-7|%%||G7'],
  ['Cmaj Dm7 %% @4 G7', 'C|D-7||G7'],
  ['Dm7 same-bar G7 @1 E next-bar', 'E-7 G7@3'],
  ['Dm7 same-bar G7 @1 Em7 A7 Dmaj', 'E-7 A7@3|D'],
  ['Dm7 same-bar G7 Cmaj erase erase', 'D-7|'],
  ['Cmaj % erase', 'C|'],
  ['Cmaj Dm7 ^1:3 F7', 'F7|D-7'],
  ['Cmaj Dm7 ^1:3 ^1:3 F7', 'C F7@3|D-7'],
])('%s writes %s', (keys, bars) => {
  expect(edit({}, keys).bars).toBe(bars);
});

test.each([
  ['3/4', 'Cmaj same-bar G7', 'C G7@3'],
  ['3/4', 'Cmaj @1:2 > G7', 'C G7@2.5'],
  ['3/4', 'Cmaj @1:2.5 G7 @1:3 F7', 'C G7@2 F7@3'],
  ['2/2', 'Cmaj same-bar Dm same-bar Em same-bar Fmaj', 'C D-@1.5 E-@2 F@2.5'],
  ['5/4', 'Cmaj same-bar G7', 'C G7@4'],
  ['12/8', 'Cmaj same-bar Dm same-bar Em same-bar Fmaj', 'C D-@4 E-@7 F@10'],
])('in %s, %s writes %s', (timeSig, keys, bars) => {
  expect(edit({ timeSig }, keys).bars).toBe(bars);
});

test('a quality alone keeps the root that sounds', () => {
  expect(edit({}, 'Fmaj', { type: 'quality', quality: '7' }).bars).toBe('F|F7');
});

test('alternates sit above the chords and leave them alone', () => {
  const { bars, measures } = edit({}, 'G7 @1 alternates Dm7 same-bar Db7');
  expect(bars).toBe('G7');
  expect(measures[0].alternates.map(({ root, beat }) => [root, beat])).toEqual([['D', 1], ['Db', 3]]);
});

test('a key that cannot act says why and changes nothing', () => {
  const fifth = edit({ timeSig: '5/4' }, 'C7 @1:2 D7 @1:3 E7 @1:4 F7 @1:5 G');
  expect([fifth.bars, fifth.refusal]).toEqual(['C7 D7@2 E7@3 F7@4', 'A bar takes up to 4 chords.']);
  expect(edit({}, '%').refusal).toMatch('needs a bar before it');
  const full = edit({ measures: Array(MAX_MEASURES).fill({ chords: [] }) }, 'insert-after');
  expect([full.measures.length, full.refusal]).toEqual([MAX_MEASURES, 'A song holds up to 999 bars.']);
});

test('an imported bar keeps its fifth chord through an edit', () => {
  const chords = [1, 1.5, 2, 3, 4].map((beat) => ({ beat, root: 'C', quality: '', bass: null, noChord: false }));
  expect(edit({ measures: [{ chords }] }, '> G7').bars).toBe('C G7@1.5 C@2 C@3 C@4');
});

describe('selected bars', () => {
  test.each([
    ['[2 ^3 delete', 'C7|F7'],
    ['[3 ^2 duplicate', 'C7|D7|E7|D7|E7|F7'],
    ['[1 ^2 copy @4 paste', 'C7|D7|E7|C7|D7|F7'],
    ['[1 ^2 copy [3 ^4 paste', 'C7|D7|C7|D7'],
    ['[1 ^2 copy [3 paste', 'C7|D7|C7|D7|F7'],
    ['[1 ^3 copy [4 paste', 'C7|D7|E7|C7|D7|E7'],
    ['[1 cut @4 paste', 'D7|E7|F7|C7'],
    ['[2 ^3 erase', 'C7|||F7'],
    ['[2 ^4 %', 'C7|%|%|%'],
    ['[2 ^3 insert-after', 'C7|D7|E7||F7'],
    ['select-all delete', ''],
  ])('%s leaves %s and dismisses the selection', (keys, bars) => {
    expect(edit({}, 'C7 D7 E7 F7', keys)).toMatchObject({ bars, selection: null });
  });

  test('the cursor stays when a key dismisses them', () => {
    expect(edit({}, 'C7 D7 E7 F7 [2 ^4 copy').cursor).toEqual({ measure: 1, beat: 1 });
  });

  test('one repeat sign encloses them', () => {
    const { measures } = edit({}, 'C7 D7 E7 F7 [2 ^3', sign('repeatStart'));
    expect([placesOf(measures, 'repeatStart'), placesOf(measures, 'repeatEnd')]).toEqual([[2], [3]]);
  });

  test('pasting fills a blank form without bringing signs along', () => {
    const { bars, measures } = edit({ measures: blankMeasures('aaba') }, 'C7 D7 [1 ^2 copy @19 paste');
    expect(bars.split('|').slice(17, 21)).toEqual(['', 'C7', 'D7', '']);
    expect([measures.length, placesOf(measures, 'repeatStart')]).toEqual([26, [1]]);
  });
});

test('the final barline stays at the end as the song grows and shrinks', () => {
  const form = { measures: blankMeasures('free') };
  expect(placesOf(edit(form, '@4 C7 D7').measures, 'endBarline')).toEqual([5]);
  expect(placesOf(edit(form, 'select-all duplicate').measures, 'endBarline')).toEqual([8]);
  expect(placesOf(edit(form, '@4 delete').measures, 'endBarline')).toEqual([3]);
});

test('a closing sign after the last chord closes that bar instead of adding one', () => {
  expect(edit({}, 'C7 D7', sign('repeatCount', 3)).measures[1]).toMatchObject({ repeatEnd: true, repeatCount: 3 });
});

test('a coda brings the double barline at which other programs take the jump', () => {
  const { chords: _chords, ...signs } = edit({}, 'C7 D7', sign('coda')).measures[2];
  expect(signs).toEqual({ coda: true, doubleBarStart: true });
  expect(edit({}, 'C7', sign('repeatStart'), sign('coda')).measures[1].doubleBarStart).toBeUndefined();
  expect(edit({}, 'C7', sign('coda'), { type: 'sign', sign: { name: 'coda' } }).measures[1]).toEqual({ chords: [] });
});

test('bars keep their meter wherever they go, and chords keep their share of the bar', () => {
  const changed = ['C7 D7 same-bar G7 E7 [2', { type: 'meter', meter: '6/8' }];
  expect(edit({}, ...changed).bars).toBe('C7|D7 G7@4|E7');
  expect(metersOf(edit({}, ...changed).chart)).toEqual(['4/4', '6/8', '4/4']);
  expect(metersOf(edit({}, ...changed, '[2 copy @1 paste').chart)).toEqual(['6/8', '4/4', '6/8', '4/4']);
  expect(placesOf(edit({}, ...changed, '[2 delete').measures, 'timeSigChange')).toEqual([]);
});

test('a new key moves the chords only when asked', () => {
  const toE = (movesChords) => edit({}, 'Dm7 G7 bass B', { type: 'key', key: { root: 'E', mode: 'major' }, movesChords });
  expect([toE(true).bars, toE(false).bars, keyLabel(keyOf(toE(false).chart))]).toEqual(['F#-7|B7/D#', 'D-7|G7/B', 'E']);
});

describe('note keys', () => {
  const names = (root, mode, horn = 0, isRespelled = false, side = 'shown') =>
    noteKeys({ root, mode }, horn, isRespelled).map((note) => note[side]).join(' ');

  test('are spelled for the key', () => {
    expect(names('C', 'major')).toBe('C Db D Eb E F F# G Ab A Bb B');
    expect(names('F', 'major')).toBe('C Db D Eb E F Gb G Ab A Bb B');
    expect(names('A', 'major')).toBe('C C# D D# E F F# G G# A Bb B');
    expect(names('D', 'minor')).toBe('C C# D Eb E F F# G Ab A Bb B');
    expect(names('C', 'major', 0, true)).toBe('C C# D D# E F Gb G G# A A# B');
  });

  test('show a B♭ horn its written notes and store concert ones', () => {
    expect(names('F', 'major', 2)).toBe('C C# D D# E F F# G G# A A# B');
    expect(names('F', 'major', 2, false, 'concert')).toBe('Bb B C Db D Eb E F Gb G Ab A');
  });
});
