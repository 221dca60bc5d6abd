import { readMeasures } from '@/lib/formats/chart-link/read-measures';
import type { Chart } from '@/lib/music/song';

/** A chart typed in the plain text of links, such as `{T44C   |G7   }`. */
export function chartOf(text: string, details: Partial<Chart> = {}): Chart {
  const { timeSig, measures } = readMeasures(text);
  return {
    title: 'Paper Lantern', composer: 'Ann Nobody', styleId: 'medium-swing', keyRoot: 'C', keyMode: 'major', tempo: 120,
    timeSig, measures, ...details,
  };
}
