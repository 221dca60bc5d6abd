import { METERS } from '@/lib/music/meter';
import { MAX_MEASURES, SECTION_MARKS } from '@/lib/music/song';
import type { ChordSlot, Jump, Measure } from '@/lib/music/song';

import { decodeSlot, encodeSlot, escapeWord, unescapeWord } from './stored-song-slots';

/*
 * Measures are separated by `|` and their words by spaces. Songbooks on disk are written in these words,
 * so a word never changes its meaning: add new ones instead.
 */

type Signs = Required<Omit<Measure, 'chords' | 'alternates' | 'texts'>>;
type SignName = keyof Signs;

const SIGN_WORDS: { [Name in SignName]: (value: Signs[Name]) => string } = {
  repeatBar: (bars) => '%'.repeat(bars),
  timeSigChange: (meter) => `=${meter}`,
  sectionMark: (mark) => `*${mark}`,
  repeatStart: () => '{',
  repeatEnd: () => '}',
  repeatCount: (count) => `x${count}`,
  ending: (ending) => `n${ending}`,
  doubleBarStart: () => '[',
  endBarline: (barline) => (barline === 'double' ? ']' : ']]'),
  segno: () => 'segno',
  toCoda: () => 'tocoda',
  coda: () => 'coda',
  jump: ({ from, to }) => `>${from}${to}`,
  fine: () => 'fine',
  end: () => 'end',
  fermata: () => 'hold',
};

const ALTERNATE = '(';
const TEXT = "'";
const NUMBERED_SIGN = /^[xn]\d{1,9}$/;

const JUMPS = (['D.C.', 'D.S.'] as const).flatMap((from) =>
  (['coda', 'fine', 1, 2, 3] as const).map((to): Jump => ({ from, to })),
);
const FLAGS = ['repeatStart', 'repeatEnd', 'doubleBarStart', 'segno', 'toCoda', 'coda', 'fine', 'end', 'fermata'] as const;

function wordsFor<Name extends SignName>(name: Name, values: readonly Signs[Name][]): [string, Partial<Signs>][] {
  return values.map((value) => [SIGN_WORDS[name](value), { [name]: value }]);
}

const SIGNS_BY_WORD = new Map([
  ...FLAGS.flatMap((flag) => wordsFor(flag, [true])),
  ...wordsFor('repeatBar', [1, 2]),
  ...wordsFor('timeSigChange', METERS),
  ...wordsFor('sectionMark', SECTION_MARKS),
  ...wordsFor('endBarline', ['double', 'final']),
  ...wordsFor('jump', JUMPS),
]);

function signWord<Name extends SignName>(name: Name, value: Signs[Name]): string {
  return SIGN_WORDS[name](value);
}

function encodeMeasure(measure: Measure): string {
  const words = measure.chords.map((slot, index, slots) => encodeSlot(slot, slots[index - 1]));
  measure.alternates?.forEach((slot, index, slots) => words.push(ALTERNATE + encodeSlot(slot, slots[index - 1])));
  // Sorted, so that equal measures give equal text whatever order their signs were set in.
  for (const name of Object.keys(measure).sort() as SignName[]) {
    const value = measure[name];
    if (name in SIGN_WORDS && value !== undefined) words.push(signWord(name, value));
  }
  measure.texts?.forEach((text) => words.push(TEXT + escapeWord(text)));
  return words.join(' ');
}

function addSlot(slots: ChordSlot[], word: string): void {
  const slot = decodeSlot(word, slots[slots.length - 1]);
  if (!slot) throw new Error(`"${word.slice(0, 20)}" is not a chord or a sign`);
  slots.push(slot);
}

function decodeMeasure(text: string): Measure {
  const measure: Measure = { chords: [] };
  if (text === '') return measure;
  for (const word of text.split(' ')) {
    const sign = SIGNS_BY_WORD.get(word);
    if (sign) Object.assign(measure, sign);
    else if (word[0] === TEXT) (measure.texts ??= []).push(unescapeWord(word.slice(1)));
    else if (word[0] === ALTERNATE) addSlot((measure.alternates ??= []), word.slice(1));
    else if (NUMBERED_SIGN.test(word)) measure[word[0] === 'x' ? 'repeatCount' : 'ending'] = Number(word.slice(1));
    else addSlot(measure.chords, word);
  }
  return measure;
}

function checkLength(count: number): void {
  if (count === 0) throw new Error('A song needs at least one measure');
  if (count > MAX_MEASURES) throw new Error(`A song holds at most ${MAX_MEASURES} measures`);
}

function splitMeasures(text: string): string[] {
  const measures = text.split('|', MAX_MEASURES + 1);
  checkLength(measures.length);
  return measures;
}

export function encodeMeasures(measures: readonly Measure[]): string {
  checkLength(measures.length);
  return measures.map(encodeMeasure).join('|');
}

/** Throws where the text is damaged. */
export function decodeMeasures(text: string): Measure[] {
  return splitMeasures(text).map(decodeMeasure);
}

/** Tells whether texts would decode. Songs share most of their measures, so each is tried only once. */
export function createMeasuresCheck(): (text: string) => boolean {
  const sound = new Set<string>();
  return (text) => {
    try {
      for (const measure of splitMeasures(text)) {
        if (sound.has(measure)) continue;
        decodeMeasure(measure);
        sound.add(measure);
      }
      return true;
    } catch {
      return false;
    }
  };
}
