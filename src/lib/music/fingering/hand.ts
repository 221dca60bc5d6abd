import { positionOf } from './fretboards';
import type { Frets, Neck } from './fretboards';

export interface Fingering {
  fingers: number[];
  /** 0 where the hand falls on the strings by itself. */
  effort: number;
}

/** What one finger holds down: a single string, or a barre from `first` to `last`. */
interface Stop {
  fret: number;
  first: number;
  last: number;
}

/** The sets of fingers that can take one, two, three or four stops. */
const FINGER_CHOICES = [
  [[]],
  [[1], [2], [3]],
  [[1, 2], [1, 3], [2, 3], [1, 4]],
  [[1, 2, 3], [1, 3, 4], [1, 2, 4], [2, 3, 4]],
  [[1, 2, 3, 4]],
];

/** The most frets between two fingers, by finger number. The first and the little finger have the neck's span. */
const REACH = [[], [0, 0, 2, 3, Infinity], [0, 0, 0, 1, 3], [0, 0, 0, 0, 2]];
/** How many strings the middle or ring finger's neighbour can reach past it towards the bass. */
const CROSSING_STRINGS = 3;

/** The easiest way to hold the frets; null where no hand can. */
export function fingeringOf(neck: Neck, frets: Frets): Fingering | null {
  const singles: Stop[] = [];
  frets.forEach((fret, string) => {
    if (fret) singles.push({ fret, first: string, last: string });
  });
  singles.sort((a, b) => a.fret - b.fret || a.first - b.first);

  const barred = withIndexBarre(frets, singles);
  const layouts = barred ? [singles, barred] : [singles];
  const flattened = withFlatFinger(frets, barred ?? singles);
  if (flattened) layouts.push(flattened);

  let best: { stops: Stop[]; choice: number[]; effort: number } | null = null;
  for (const stops of layouts) {
    for (const choice of FINGER_CHOICES[stops.length] ?? []) {
      const effort = effortOf(neck, frets, stops, choice);
      if (effort < (best ? best.effort : Infinity)) best = { stops, choice, effort };
    }
  }
  if (!best) return null;

  const { stops, choice, effort } = best;
  const fingers = frets.map((fret, string) => (
    choice[stops.findIndex((stop) => stop.fret === fret && stop.first <= string && string <= stop.last)] ?? 0
  ));
  return { fingers, effort };
}

function withIndexBarre(frets: Frets, stops: Stop[]): Stop[] | null {
  const fret = positionOf(frets);
  const first = frets.indexOf(fret);
  const last = frets.lastIndexOf(fret);
  if (fret === 0 || first === last) return null;
  for (let string = first; string < frets.length; string++) {
    // The barre would sound a string that is skipped, and damp an open one.
    if (frets[string] === 0 || (frets[string] === null && string < last)) return null;
  }
  return [{ fret, first, last }, ...stops.filter((stop) => stop.fret !== fret)];
}

/** The last finger laid flat over the top strings, as in a ninth chord. */
function withFlatFinger(frets: Frets, stops: Stop[]): Stop[] | null {
  if (stops.length < 3) return null;
  const { fret, last } = stops[stops.length - 1];
  if (fret === stops[0].fret || frets.some((other, string) => string > last && other !== null)) return null;
  let first = last;
  while (frets[first - 1] === fret) first--;
  if (first === last) return null;
  return [...stops.filter((stop) => stop.fret !== fret || stop.first < first), { fret, first, last }];
}

function effortOf(neck: Neck, frets: Frets, stops: Stop[], choice: number[]): number {
  const isOpenPosition = frets.includes(0);
  let effort = 0;
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index];
    const finger = choice[index];
    if (stop.last > stop.first) {
      if (index === 0 ? finger !== 1 : finger < 3) return Infinity;
      effort += index === 0 ? 0.3 : 1.5;
    }
    // A finger a fret: from the nut among open strings, and otherwise from the lowest stop.
    const homeFret = isOpenPosition && stops[stops.length - 1].fret <= 3 ? finger : stops[0].fret + finger - 1;
    effort += 0.5 + Math.abs(stop.fret - homeFret) * 0.1;
    for (let before = 0; before < index; before++) {
      const gap = stop.fret - stops[before].fret;
      if (gap > Math.min(neck.span, REACH[choice[before]][finger])) return Infinity;
      effort += Math.max(0, gap - (finger - choice[before])) * (neck.span > 3 ? 0.6 : 1.2);
    }
    if (index > 0 && choice[index - 1] > 1) {
      const crossed = stops[index - 1].first - stop.first;
      if (crossed > CROSSING_STRINGS) return Infinity;
      effort += Math.max(0, crossed - 1) * 0.6;
    }
  }
  return effort;
}
