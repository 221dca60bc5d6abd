import type { Measure } from './song';

export interface Repeat {
  start: number;
  /** How many times in all the passage sounds. */
  times: number;
}

export interface Ending {
  number: number;
  /** The measure whose repeat sign closes this ending, if one does. */
  close: number | undefined;
  /** Where the following ending of the same passage starts. */
  next: number | undefined;
}

/** How many bars ahead of its barline a D.C. or D.S. may be written. */
const EARLY_JUMP_BARS = 3;

/** Each repeat, by the measure that closes it. */
export function repeatsOf(measures: readonly Measure[]): Map<number, Repeat> {
  const repeats = new Map<number, Repeat>();
  let start = 0;
  let times = 2;
  measures.forEach((measure, index) => {
    if (measure.repeatStart) [start, times] = [index, 2];
    times = measure.repeatCount ?? times;
    if (!measure.repeatEnd) return;
    repeats.set(index, { start, times });
    times = 2;
  });
  return repeats;
}

/** Each ending, by the measure where its bracket starts. */
export function endingsOf(measures: readonly Measure[]): Map<number, Ending> {
  const endings = new Map<number, Ending>();
  let open: Ending | undefined;
  measures.forEach((measure, index) => {
    if (measure.ending !== undefined) {
      if (open && measure.ending > open.number) open.next = index;
      open = { number: measure.ending, close: undefined, next: undefined };
      endings.set(index, open);
    } else if (measure.repeatStart) open = undefined;
    if (measure.repeatEnd && open) open.close ??= index;
  });
  return endings;
}

/** Whether a double, repeat or final barline follows the measure. */
export function closesPassage(measures: readonly Measure[], index: number): boolean {
  const next = measures[index + 1];
  return Boolean(measures[index].endBarline ?? measures[index].repeatEnd ?? next?.doubleBarStart ?? next?.repeatStart);
}

/** The measure after which the D.C. or D.S. written in the given one is taken. It never runs into the next passage. */
export function jumpMeasure(measures: readonly Measure[], written: number): number {
  const last = Math.min(written + EARLY_JUMP_BARS, measures.length - 1);
  for (let index = written; index <= last; index++) {
    const { coda, sectionMark, ending }: Partial<Measure> = measures[index + 1] ?? {};
    const isWantedEnding = ending !== undefined && ending === measures[written].jump?.to;
    if (closesPassage(measures, index) || coda || sectionMark || isWantedEnding) return index;
  }
  return written;
}
