import { QUALITIES } from '@/lib/music/chord-table';
import { NOTE_NAMES } from '@/lib/music/pitch';

import { createMeasuresCheck, decodeMeasures, encodeMeasures } from './stored-song-measures';

const chord = (root, quality, beat = 1, rest = {}) => ({ beat, root, quality, bass: null, noChord: false, ...rest });

test('measures read as a chart would be typed', () => {
  const measures = [
    { chords: [chord('D', '-7'), chord('G', '7', 3)], sectionMark: 'A', repeatStart: true },
    { chords: [chord('C', '^7', 1, { bass: 'E' }), chord('Eb', 'o7', 2.5)], alternates: [chord('A', '7')] },
    { chords: [], repeatBar: 1, ending: 1, repeatEnd: true, repeatCount: 3 },
    { chords: [chord(null, '', 1, { noChord: true }), chord(null, '', 4)], timeSigChange: '5/4', texts: ['Solo break'] },
    { chords: [], jump: { from: 'D.S.', to: 'coda' }, segno: true, toCoda: true, endBarline: 'double' },
    { chords: [], coda: true, doubleBarStart: true, fine: true, end: true, fermata: true, endBarline: 'final' },
  ];
  const text = [
    'D-7 G7 { *A',
    'C^7/E Ebo7@2.5 (A7',
    'n1 % x3 }',
    "!_ _@4 =5/4 'Solo$20break",
    '] >D.S.coda segno tocoda',
    'coda [ end ]] hold fine',
  ].join('|');

  expect(encodeMeasures(measures)).toBe(text);
  expect(decodeMeasures(text)).toStrictEqual(measures);
});

test('every root and quality comes back', () => {
  const measures = QUALITIES.map(({ id }) => ({ chords: NOTE_NAMES.map((root) => chord(root, id, 1, { bass: root })) }));
  expect(decodeMeasures(encodeMeasures(measures))).toStrictEqual(measures);
});

test.each(['', ' ', 'a|b', '$20', '$', 'b9', '#11/G@2~', "'(", 'line\nbreak', '🎷\u0000'])('the text %j stays text', (text) => {
  const measures = [{ chords: [chord('C', '7', 1, { writtenQuality: text })], texts: [text, text] }];
  expect(decodeMeasures(encodeMeasures(measures))).toStrictEqual(measures);
});

test.each(['H7', 'C7 ', 'Cnonsense', 'C7@0', 'C7@NaN', '=11/4', '*Z', 'x', '('])('%j is refused', (text) => {
  expect(() => decodeMeasures(text)).toThrow('is not a chord or a sign');
  expect(createMeasuresCheck()(`C7|${text}`)).toBe(false);
});

test('a song holds from 1 to 999 measures', () => {
  const blank = (count) => Array.from({ length: count }, () => ({ chords: [] }));
  expect(decodeMeasures(encodeMeasures(blank(1)))).toHaveLength(1);
  expect(decodeMeasures(encodeMeasures(blank(999)))).toHaveLength(999);
  expect(() => encodeMeasures([])).toThrow('at least one measure');
  expect(() => encodeMeasures(blank(1000))).toThrow('at most 999 measures');
  expect(() => decodeMeasures('|'.repeat(999))).toThrow('at most 999 measures');
});
