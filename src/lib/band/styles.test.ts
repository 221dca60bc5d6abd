import { perform, setupOf, STANDARD } from '@test/support/performance';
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

test('no style is another renamed, even on the same sounds at the same tempo', () => {
  const setup = setupOf(styleOf('medium-swing'));
  const grooves = STYLES.map((style) => (
    perform(STANDARD, style, { tempo: 120 }, setup).notes.chords.map(({ start }) => Math.round(start * 4)).join()
  ));
  expect(new Set(grooves).size).toBe(STYLES.length);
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
  ['', 'Choro', '2/4', 'samba', 176],
  ['', '', '3/4', 'jazz-waltz', 150],
  ['', 'Something else', '4/4', 'medium-swing', 130],
])('"%s" labelled "%s" in %s plays as %s at %i', (accompaniment, label, meter, id, tempo) => {
  expect(matchStyle({ accompaniment, label, meter })).toEqual({ style: styleOf(id), tempo });
});
