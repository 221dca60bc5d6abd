import { resolveHarmony } from './harmony';
import type { ChordChange } from './harmony';
import type { Meter } from './meter';
import { loopOrder, playOrder } from './play-order';
import type { PlayedBar } from './played-bar';
import { metersOf } from './song';
import type { Chart, Measure } from './song';

/** Measure indices from 0, both included. */
export interface Loop {
  start: number;
  end: number;
}

export type PassKind = { loop: Loop } | { isFirstPass: boolean; isLastPass: boolean };

type SectionPlace = Pick<PlayedBar, 'barInSection' | 'barsLeftInSection' | 'sectionInPass' | 'isBridge'>;

/** A bar of one pass, before tempo and key are applied. */
export interface LaidOutBar extends SectionPlace {
  measureIndex: number;
  isBreak: boolean;
  meter: Meter;
  changes: ChordChange[];
}

const layouts = new WeakMap<Chart, Map<string, LaidOutBar[]>>();

/** The bars of one pass in playing order. Remembered per chart, since every bar of a performance asks. */
export function layOutPass(chart: Chart, kind: PassKind): LaidOutBar[] {
  const known = layouts.get(chart) ?? new Map<string, LaidOutBar[]>();
  const name = JSON.stringify(kind);
  const bars = known.get(name) ?? layOut(chart, kind);
  layouts.set(chart, known.set(name, bars));
  return bars;
}

function layOut(chart: Chart, kind: PassKind): LaidOutBar[] {
  const { measures } = chart;
  const order = 'loop' in kind ? loopOrder(measures, kind.loop.start, kind.loop.end) : playOrder(measures, kind);
  const harmony = resolveHarmony(measures);
  const meters = metersOf(chart);
  const places = sectionPlaces(measures, order);
  let isBreak = false;
  return order.map((measureIndex, position) => {
    const changes = harmony[measureIndex];
    // "Break" is written once, and lasts until the chords come back.
    isBreak = saysBreak(measures[measureIndex]) || (isBreak && changes.every(({ chord }) => chord === null));
    return { ...places[position], measureIndex, isBreak, meter: meters[measureIndex], changes };
  });
}

function saysBreak({ texts = [] }: Measure): boolean {
  return texts.some((text) => text.trim().toLowerCase() === 'break');
}

function sectionPlaces(measures: readonly Measure[], order: number[]): SectionPlace[] {
  const starts = order.flatMap((index, position) => (
    position === 0 || measures[index].sectionMark || measures[index].coda ? [position] : []
  ));
  return starts.flatMap((start, sectionInPass) => {
    const length = (starts[sectionInPass + 1] ?? order.length) - start;
    const { sectionMark } = openingMeasure(measures, order[start]);
    const isBridge = sectionMark === 'B' || sectionMark === 'C';
    return Array.from({ length }, (_, barInSection) => (
      { barInSection, barsLeftInSection: length - barInSection - 1, sectionInPass, isBridge }
    ));
  });
}

/** The first measure of the section that holds this one: a loop may begin in mid-section. */
function openingMeasure(measures: readonly Measure[], measureIndex: number): Measure {
  let index = measureIndex;
  while (index > 0 && !measures[index].sectionMark && !measures[index].coda) index--;
  return measures[index];
}
