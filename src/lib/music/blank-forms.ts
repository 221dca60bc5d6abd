import type { Measure } from './song';

type Signs = Omit<Measure, 'chords'>;

export const BLANK_FORMS = [
  { id: 'free', name: 'Free', description: 'Four bars that grow as you type' },
  { id: '12-bar', name: '12-bar', description: 'Three rows, as in a blues' },
  { id: '16-bar', name: '16-bar', description: 'Sections A and B, eight bars each' },
  { id: 'aaba', name: 'AABA', description: '32 bars, with two endings' },
] as const;

export type BlankFormId = (typeof BLANK_FORMS)[number]['id'];

function passage(length: number, opening: Signs, closing: Signs): Measure[] {
  return Array.from({ length }, (_, index) => ({
    chords: [],
    ...(index === 0 && opening),
    ...(index === length - 1 && closing),
  }));
}

const DOUBLE: Signs = { endBarline: 'double' };
const FINAL: Signs = { endBarline: 'final' };

const MEASURES: Record<BlankFormId, Measure[]> = {
  free: passage(4, {}, FINAL),
  '12-bar': passage(12, {}, FINAL),
  '16-bar': [...passage(8, { sectionMark: 'A' }, DOUBLE), ...passage(8, { sectionMark: 'B', doubleBarStart: true }, FINAL)],
  aaba: [
    ...passage(6, { sectionMark: 'A', repeatStart: true }, {}),
    ...passage(2, { ending: 1 }, { repeatEnd: true }),
    ...passage(2, { ending: 2 }, DOUBLE),
    ...passage(8, { sectionMark: 'B', doubleBarStart: true }, DOUBLE),
    ...passage(8, { sectionMark: 'A', doubleBarStart: true }, FINAL),
  ],
};

export function blankMeasures(form: BlankFormId): Measure[] {
  return MEASURES[form];
}
