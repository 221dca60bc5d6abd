import { STYLES } from '@/lib/band/styles';
import { BLANK_FORMS, blankMeasures } from '@/lib/music/blank-forms';
import { QUALITIES } from '@/lib/music/chord-table';
import type { Command } from '@/lib/music/editing/commands';
import { openDesk } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import { startHistory, stepHistory } from '@/lib/music/editing/history';
import { REPEAT_COUNTS } from '@/lib/music/editing/signs';
import type { Sign } from '@/lib/music/editing/signs';
import { KEY_ROOTS } from '@/lib/music/key';
import type { Key } from '@/lib/music/key';
import { METERS } from '@/lib/music/meter';
import { spellPitch } from '@/lib/music/pitch';
import { pick } from '@/lib/music/random';
import type { Random } from '@/lib/music/random';
import { MAX_TEMPO, MIN_TEMPO, SECTION_MARKS } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import { validateChart } from '@/lib/music/validate';

const TITLES = ['Blue Room', 'The Quiet Road', 'A Walk', 'Road, The', 'Café ♭5 & "Co"', "It's 100% <you>?", '夜の歌 🎷', 'a+b/c#d'];
const COMPOSERS = ['', 'Ann', 'Ann Nobody', 'Ann van Nobody', 'Søren & Zoë', 'Trad., arr. Ann'];
const TEXTS = ['Break', 'Solos', 'x4', 'rit. (2nd time)', 'D.C.', 'Vamp | fade [out] {Q}', '½ time 🥁', "A & B's", '12 bars'];

function below(random: Random, limit: number): number {
  return Math.floor(random() * limit);
}

function randomKey(random: Random): Key {
  const mode = pick(random, ['major', 'minor'] as const);
  return { root: pick(random, KEY_ROOTS[mode]), mode };
}

function randomSign(random: Random): Sign {
  const flags = ['repeatStart', 'repeatEnd', 'doubleBarStart', 'segno', 'toCoda', 'coda', 'fine', 'end', 'fermata'] as const;
  const jump = { from: pick(random, ['D.C.', 'D.S.'] as const), to: pick(random, ['coda', 'fine', 1, 2, 3] as const) };
  const sign = pick<Sign>(random, [
    ...flags.map((name) => ({ name, value: true as const })),
    { name: 'sectionMark', value: pick(random, SECTION_MARKS) },
    { name: 'ending', value: 1 },
    { name: 'ending', value: pick(random, [2, 3]) },
    { name: 'repeatCount', value: pick(random, REPEAT_COUNTS) },
    { name: 'endBarline', value: pick(random, ['double', 'final'] as const) },
    { name: 'jump', value: jump },
    { name: 'texts', value: Array.from({ length: 1 + below(random, 2) }, () => pick(random, TEXTS)) },
  ]);
  return random() < 0.1 ? { ...sign, value: undefined } : sign;
}

/** A few keys that belong together, such as a root and its quality. */
export function randomCommands(random: Random, { chart }: Desk): Command[] {
  const note = (): Command => ({ type: 'note', note: spellPitch(below(random, 12), pick(random, ['sharps', 'flats'] as const)) });
  const chord = (): Command[] => [note(), { type: 'quality', quality: pick(random, QUALITIES).id }];
  const measure = below(random, chart.measures.length + 1);
  const point: Command = { type: 'point', cursor: { measure, beat: 1 + below(random, 10) / 2 } };
  const sign: Command = { type: 'sign', sign: randomSign(random) };
  const select: Command[] = [{ type: 'select', measure }, { type: 'touch', cursor: { measure: measure + below(random, 4), beat: 1 } }];
  const barKeys = ['insert-before', 'insert-after', 'copy', 'cut', 'paste', 'duplicate', 'clear', 'delete'] as const;
  const otherKeys = ['bass', 'bass-alone', 'no-chord', 'slash', 'same-bar', 'erase', 'next-bar', 'toggle-selection'] as const;
  const rare: Command[][] = [
    [{ type: 'meter', meter: pick(random, METERS) }],
    [{ type: 'opening-meter', meter: pick(random, METERS) }],
    [{ type: 'key', key: randomKey(random), movesChords: random() < 0.5 }],
    [...select, { type: pick(random, barKeys) }],
    [...select, sign],
    [{ type: pick(random, barKeys) }],
  ];
  return pick<Command[]>(random, [
    chord(),
    chord(),
    [point, ...chord()],
    [...chord(), { type: 'same-bar' }, ...chord(), { type: 'same-bar' }, ...chord()],
    [...chord(), { type: 'bass' }, note()],
    [point, { type: 'alternates' }, ...chord(), { type: 'alternates' }],
    [{ type: 'step', direction: pick(random, [1, -1] as const) }],
    [{ type: 'repeat-bar', bars: pick(random, [1, 2] as const) }],
    [{ type: pick(random, otherKeys) }],
    [point, sign],
    [sign],
    pick(random, rare),
  ]);
}

export function randomBlankChart(random: Random): Chart {
  const { root, mode } = randomKey(random);
  return {
    title: pick(random, TITLES),
    composer: pick(random, COMPOSERS),
    styleId: pick(random, STYLES).id,
    keyRoot: root,
    keyMode: mode,
    tempo: MIN_TEMPO + below(random, MAX_TEMPO - MIN_TEMPO + 1),
    timeSig: random() < 0.5 ? '4/4' : pick(random, METERS),
    measures: blankMeasures(pick(random, BLANK_FORMS).id),
  };
}

/** Anything that the Editor can make and save: the last valid chart of a run of random keys. */
export function randomChart(random: Random): Chart {
  let history = startHistory(openDesk(randomBlankChart(random)));
  for (let left = below(random, 60); left > 0; left--) {
    const next = randomCommands(random, history.desk).reduce(stepHistory, history);
    if (validateChart(next.desk.chart).length === 0) history = next;
  }
  return history.desk.chart;
}
