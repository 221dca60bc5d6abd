import { resolveHarmony } from '../harmony';
import { keyOf } from '../song';
import type { Chart, Chord } from '../song';
import { isModal, suggestScale } from './scale-rules';
import type { ScaleName } from './scales';

/** One chord, for as long as it lasts. */
export interface ChordSpan {
  chord: Chord;
  scale: ScaleName;
  /** The measure in which it is struck, and the last one in which it sounds. */
  measureIndex: number;
  lastMeasureIndex: number;
}

const isSameHarmony = (a: Chord, b: Chord): boolean => a.root === b.root && a.quality === b.quality;

/** The chart's chord changes in written order, each with its scale. The last chord leads back to the first. */
export function chordSpansOf(chart: Chart): ChordSpan[] {
  const changes: Omit<ChordSpan, 'scale'>[] = [];
  let sounding: Chord | null = null;
  resolveHarmony(chart.measures).forEach((bar, measureIndex) => {
    for (const { chord } of bar) {
      const isHeld = chord && sounding && isSameHarmony(chord, sounding) && chord.bass === sounding.bass;
      if (isHeld) changes[changes.length - 1].lastMeasureIndex = measureIndex;
      else if (chord) changes.push({ chord, measureIndex, lastMeasureIndex: measureIndex });
      sounding = chord;
    }
  });

  // A moving bass under one chord must not hide where the chord comes from and goes to.
  const harmonies: Chord[] = [];
  const places = changes.map(({ chord }) => {
    if (harmonies.length === 0 || !isSameHarmony(chord, harmonies[harmonies.length - 1])) harmonies.push(chord);
    return harmonies.length - 1;
  });
  const key = keyOf(chart);
  const isInModalTune = isModal(harmonies, key);
  const scales = harmonies.map((chord, place) => (
    suggestScale(chord, { key, isInModalTune, previous: harmonies[place - 1] ?? null, next: harmonies[place + 1] ?? harmonies[0] })
  ));
  return changes.map((change, index) => ({ ...change, scale: scales[places[index]] }));
}
