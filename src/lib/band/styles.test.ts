import { mean, perform, POP_SONG, setupOf } from '@test/support/performance';
import { forumAccompaniment, matchStyle } from './match-style';
import { PARTS, soundOf } from './sounds';
import { includedStyleFor, STYLE_PACKS, styleOf, STYLES } from './styles';

test('51 styles are included, and each pack adds three with an included stand-in of their family', () => {
  expect(new Set(STYLES.map(({ id }) => id)).size).toBe(57);
  expect([null, ...STYLE_PACKS.map(({ id }) => id)].map((id) => STYLES.filter(({ packId }) => packId === id).length)).toEqual([51, 3, 3]);
  for (const style of STYLES) expect(includedStyleFor(style)).toMatchObject({ packId: null, family: style.family });
  expect(styleOf('no-such-style').id).toBe('medium-swing');
});

test('default sounds belong to their parts', () => {
  for (const { defaultSounds } of STYLES) {
    for (const part of PARTS) if (part !== 'layer' || defaultSounds.layer) expect(soundOf(defaultSounds[part]).parts).toContain(part);
  }
});

describe('on the same sounds at the same tempo', () => {
  const setup = setupOf(styleOf('medium-swing'));
  const played = new Map(STYLES.map((style) => [style.id, perform(POP_SONG, style, { tempo: 120, repeats: 2 }, setup).notes]));
  const strokesOf = (id, part) => new Set(played.get(id)[part].map(({ start, key }) => `${Math.round(start * 4)} ${part === 'chords' || key}`));
  const prints = new Map(STYLES.map(({ id }) => [id, { bass: strokesOf(id, 'bass'), chords: strokesOf(id, 'chords'), drums: strokesOf(id, 'drums') }]));
  /** The share of their strokes that two styles have in common. */
  function likeness(one, other, part) {
    const [a, b] = [prints.get(one)[part], prints.get(other)[part]];
    const common = [...a].filter((stroke) => b.has(stroke)).length;
    return common / (a.size + b.size - common);
  }

  test('no style is a near copy of another', () => {
    const pairs = STYLES.flatMap(({ id }, index) => STYLES.slice(0, index).map((other) => [id, other.id]));
    expect(pairs.filter((pair) => mean(['bass', 'chords', 'drums'].map((part) => likeness(...pair, part))) > 0.75)).toEqual([]);
  });

  test.each([['gospel', 'afro-12-8'], ['samba', 'bossa-nova'], ['samba', 'bossa-acoustic']])('%s has another bass than %s', (one, other) => {
    expect(likeness(one, other, 'bass')).toBeLessThan(0.6);
  });
});

test('every pattern has bars of one length, in three or four', () => {
  const patternsIn = (value) => (typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(patternsIn));
  const patterns = STYLES.flatMap(({ groove, head, lift, bridge }) => patternsIn([groove, head, lift, bridge])).filter((text) => text.includes(' '));
  const isEven = (pattern) => /^(3(,3)*|4(,4)*)$/.test(String(pattern.split(' | ').map((bar) => bar.split(' ').length)));
  expect(patterns.filter((pattern) => !isEven(pattern))).toEqual([]);
});

test('a shared link keeps every style', () => {
  for (const style of STYLES) {
    expect(matchStyle({ accompaniment: forumAccompaniment(style), label: style.name, meter: '3/4' }).style).toBe(style);
  }
});

test.each([
  ['Jazz-Gypsy Jazz', 'Medium Swing', '4/4', 'gypsy-jazz', 190],
  ['Jazz-Trad Jazz', 'Ballad', '4/4', 'trad-jazz', 170],
  ['', 'Waltz Ballad', '3/4', 'jazz-waltz', 90],
  ['', 'Country Waltz', '3/4', 'country', 124],
  ['', 'Rock Pop', '12/8', 'rock-12-8', 66],
  ['', 'Afro', '6/4', 'afro-12-8', 165],
  ['', 'Choro', '2/4', 'samba', 88],
  ['', '', '3/4', 'jazz-waltz', 150],
  ['', 'Something else', '4/4', 'medium-swing', 130],
])('"%s" labelled "%s" in %s plays as %s at %i', (accompaniment, label, meter, id, tempo) => {
  expect(matchStyle({ accompaniment, label, meter })).toEqual({ style: styleOf(id), tempo });
});
