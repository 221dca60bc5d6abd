import { measuresOf } from '@/lib/music/exercises/shorthand';
import type { Chart, Measure } from '@/lib/music/song';

/** A chart from `[A] Dm7 G7 | C | %`, in C at 120 unless told otherwise. `signs` go on measures, counted from 1. */
export function writtenChart(bars: string, fields: Partial<Chart> = {}, signs: Record<number, Partial<Measure>> = {}): Chart {
  const measures = measuresOf(bars, fields.timeSig ?? '4/4').map((measure, index) => ({ ...measure, ...signs[index + 1] }));
  return {
    title: 'Tune', composer: '', styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig: '4/4', measures, ...fields,
  };
}
