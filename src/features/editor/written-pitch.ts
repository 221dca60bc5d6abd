import { withMusicSigns } from '@/lib/music/pitch';
import type { Chart, Measure } from '@/lib/music/song';
import { HORN_SEMITONES, transposeChart } from '@/lib/music/transpose';
import type { Horn } from '@/lib/music/transpose';

const written = new WeakMap<Measure, { reading: string; measure: Measure }>();

/** The measures as a horn reads them. An unedited one keeps its identity, so the grid does not draw it again. */
export function writtenMeasures(chart: Chart, horn: Horn): Measure[] {
  if (horn === 'C') return chart.measures;
  const reading = `${horn} ${chart.keyRoot} ${chart.keyMode}`;
  return chart.measures.map((measure) => {
    const known = written.get(measure);
    if (known?.reading === reading) return known.measure;
    const [moved] = transposeChart({ ...chart, measures: [measure] }, HORN_SEMITONES[horn]).measures;
    written.set(measure, { reading, measure: moved });
    return moved;
  });
}

export function hornNote(horn: Horn): string | undefined {
  return horn === 'C' ? undefined : `Written for ${withMusicSigns(horn)}`;
}
