import { endingsOf, jumpMeasure, repeatsOf } from './play-order-signs';
import type { Ending, Repeat } from './play-order-signs';
import type { Jump, Measure } from './song';

export const MAX_PLAYED_BARS = 5000;

export interface PassPosition {
  isFirstPass: boolean;
  isLastPass: boolean;
}

/** One trip through the measures, with the repeats that it has used up so far. */
interface Walk {
  measures: readonly Measure[];
  repeats: Map<number, Repeat>;
  endings: Map<number, Ending>;
  returnsTaken: Map<number, number>;
  order: number[];
}

function startWalk(measures: readonly Measure[]): Walk {
  return { measures, repeats: repeatsOf(measures), endings: endingsOf(measures), returnsTaken: new Map(), order: [] };
}

function play({ order }: Walk, index: number): void {
  if (order.push(index) > MAX_PLAYED_BARS) throw new Error('The repeats make one pass longer than 5,000 bars');
}

function isUsedUp({ repeats, returnsTaken }: Walk, close: number): boolean {
  return (returnsTaken.get(close) ?? 0) >= (repeats.get(close)?.times ?? Infinity) - 1;
}

/** Where the repeat sign after this measure leads, while it has returns left. */
function takeRepeat(walk: Walk, close: number): number | undefined {
  const repeat = walk.repeats.get(close);
  if (!repeat || isUsedUp(walk, close)) return undefined;
  walk.returnsTaken.set(close, (walk.returnsTaken.get(close) ?? 0) + 1);
  return repeat.start;
}

/** Where to go instead of an ending that has been played as often as it should. */
function skipEnding(walk: Walk, index: number, jump?: Jump): number | undefined {
  const ending = walk.endings.get(index);
  if (ending?.close === undefined || !walk.returnsTaken.has(ending.close) || !isUsedUp(walk, ending.close)) return undefined;
  const wanted = jump?.to === 'fine' ? 'fine' : jump?.to === 'coda' ? 'toCoda' : undefined;
  if (wanted && walk.measures.slice(index, ending.close + 1).some((measure) => measure[wanted])) return undefined;
  return ending.next ?? ending.close + 1;
}

function indexFrom(measures: readonly Measure[], from: number, isWanted: (measure: Measure) => unknown): number | undefined {
  for (let index = from; index < measures.length; index++) if (isWanted(measures[index])) return index;
  return undefined;
}

/** The nearest segno before the jump, or else any, or else the first measure. */
function segnoFor(measures: readonly Measure[], jumpAt: number): number {
  const nearest = measures.findLastIndex(({ segno }, index) => segno && index <= jumpAt);
  return nearest >= 0 ? nearest : (indexFrom(measures, jumpAt, ({ segno }) => segno) ?? 0);
}

function jumpsOf(measures: readonly Measure[]): Map<number, Jump> {
  const jumps = new Map<number, Jump>();
  measures.forEach(({ jump }, index) => jump && jumps.set(jumpMeasure(measures, index), jump));
  return jumps;
}

/** Follows repeats, endings and jumps from `from` until the walk reaches `stop` or a Fine. */
function follow(walk: Walk, jumps: Map<number, Jump>, from: number, stop: number): void {
  const { measures } = walk;
  let jump: Jump | undefined;
  let coda = stop;
  let wantedEnding: number | undefined;
  for (let index = from; index < stop; ) {
    const measure = measures[index];
    if (measure.ending !== undefined) {
      const target = wantedEnding === undefined ? undefined : indexFrom(measures, index, ({ ending }) => ending === wantedEnding);
      const skipTo = target === undefined ? skipEnding(walk, index, jump) : undefined;
      wantedEnding = undefined;
      if (skipTo !== undefined) {
        index = skipTo;
        continue;
      }
      if (target !== undefined) index = target;
    }
    const { fine, toCoda } = measures[index];
    play(walk, index);
    const repeatStart = takeRepeat(walk, index);
    const nextJump = jumps.get(index);
    if (jump && jump.to !== 'coda' && fine) return;
    if (jump?.to === 'coda' && toCoda) {
      [jump, index] = [undefined, coda];
    } else if (repeatStart !== undefined) {
      index = repeatStart;
    } else if (nextJump) {
      jumps.delete(index);
      jump = nextJump;
      wantedEnding = typeof jump.to === 'number' ? jump.to : undefined;
      coda = indexFrom(measures, 0, (other) => other.coda) ?? index + 1;
      index = jump.from === 'D.S.' ? segnoFor(measures, index) : 0;
    } else index++;
  }
}

/** An opening intro plays on the first pass only. */
function afterIntro(measures: readonly Measure[]): number {
  if (measures[0]?.sectionMark !== 'intro') return 0;
  return (
    indexFrom(measures, 1, ({ sectionMark }) => sectionMark === 'A') ??
    indexFrom(measures, 1, ({ sectionMark }) => sectionMark && sectionMark !== 'intro') ??
    0
  );
}

/** Drops whatever follows the final visit to a wanted measure. */
function stopAtFinalVisit(order: number[], isWanted: (index: number) => unknown): void {
  const position = order.findLastIndex(isWanted);
  if (position >= 0) order.length = position + 1;
}

/** The written measures, from 0, in the order that one pass plays them. */
export function playOrder(measures: readonly Measure[], { isFirstPass, isLastPass }: PassPosition): number[] {
  const walk = startWalk(measures);
  const jumps = jumpsOf(measures);
  const start = isFirstPass ? 0 : afterIntro(measures);
  const hasCodaJump = [...jumps.values()].some(({ to }) => to === 'coda');
  const closingCoda = hasCodaJump ? undefined : indexFrom(measures, start + 1, ({ coda }) => coda);
  follow(walk, jumps, start, closingCoda ?? measures.length);
  if (!isLastPass) return walk.order;
  if (closingCoda !== undefined) {
    const exit = indexFrom(measures, 0, ({ toCoda }) => toCoda);
    stopAtFinalVisit(walk.order, (index) => index === exit);
    follow(walk, jumps, closingCoda, measures.length);
  }
  stopAtFinalVisit(walk.order, (index) => measures[index].end);
  return walk.order;
}

/** One pass of a loop from `start` to `end`, inclusive. It follows only the repeats that lie wholly inside it. */
export function loopOrder(measures: readonly Measure[], start: number, end: number): number[] {
  const walk = startWalk(measures);
  for (const [close, repeat] of walk.repeats) if (repeat.start < start) walk.repeats.delete(close);
  follow(walk, new Map(), start, Math.min(end + 1, measures.length));
  return walk.order;
}
