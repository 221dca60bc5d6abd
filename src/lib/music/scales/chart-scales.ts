import { resolveHarmony } from '../harmony';
import { playOrder } from '../play-order';
import { keyOf } from '../song';
import type { Chart, Chord } from '../song';
import { localKeysOf } from './local-keys';
import { suggestScale, tuneModeOf } from './scale-rules';
import type { ScaleName } from './scales';

/** One chord, for as long as it lasts. */
export interface ChordSpan {
  chord: Chord;
  scale: ScaleName;
  /** The measure in which it is struck, and the last one in which it sounds. */
  measureIndex: number;
  lastMeasureIndex: number;
}

type Change = Omit<ChordSpan, 'scale'>;

const isSameHarmony = (a: Chord, b: Chord): boolean => a.root === b.root && a.quality === b.quality;

/** The changes that sound in each measure. A held chord is the same object in all of its measures. */
function changesByMeasure({ measures }: Chart): Change[][] {
  let sounding: Change | null = null;
  return resolveHarmony(measures).map((bar, measureIndex) => bar.flatMap(({ chord }) => {
    if (chord && sounding && isSameHarmony(chord, sounding.chord) && chord.bass === sounding.chord.bass) {
      sounding.lastMeasureIndex = measureIndex;
    } else sounding = chord && { chord, measureIndex, lastMeasureIndex: measureIndex };
    return sounding ?? [];
  }));
}

/** A first ending leads back to the top, and not on to the second. Measures that are never played come last. */
function heardOrder({ measures }: Chart): number[] {
  const written = measures.map((_, index) => index);
  try {
    const order = playOrder(measures, { isFirstPass: true, isLastPass: true });
    const played = new Set(order);
    return [...order, ...written.filter((index) => !played.has(index))];
  } catch {
    // A chart with too many repeats to play can still be read.
    return written;
  }
}

/** The chart's chord changes in written order, each with the scale for the first time that it is played. */
export function chordSpansOf(chart: Chart): ChordSpan[] {
  const changes = changesByMeasure(chart);

  // A moving bass under one chord must not hide where the chord comes from and goes to.
  const harmonies: Chord[] = [];
  const places = new Map<Change, number>();
  for (const change of heardOrder(chart).flatMap((index) => changes[index])) {
    if (harmonies.length === 0 || !isSameHarmony(change.chord, harmonies[harmonies.length - 1])) harmonies.push(change.chord);
    if (!places.has(change)) places.set(change, harmonies.length - 1);
  }

  const home = keyOf(chart);
  const keys = localKeysOf(harmonies, home);
  const tuneMode = tuneModeOf(harmonies, home);
  return [...new Set(changes.flat())].map((change) => {
    const place = places.get(change) ?? 0;
    const key = keys[place];
    // The form goes round, so its two ends are neighbours.
    const [previous, next] = [-1, 1].map((way) => harmonies[(place + way + harmonies.length) % harmonies.length]);
    return { ...change, scale: suggestScale(change.chord, { key, tuneMode: key === home ? tuneMode : 'plain', previous, next }) };
  });
}
