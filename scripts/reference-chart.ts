import { plainSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';
import { styleOf } from '@/lib/band/styles';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { plainPlan } from '@/lib/music/passes';
import type { Chart } from '@/lib/music/song';
import type { Arrangement } from '@/lib/sampler/renderer';

const TUNE = `
  [A] F6 | Dm7 | Gm7 | C7 | F | F7 | Bb | Bbm6 | Am7 | D7b9 | Gm7 C7 | F |
  [B] Cm7 | F7 | Bbmaj7 | % | Dm | G7 | Gm7 | C7 |
  [A] Fmaj7 | Em7b5 A7 | Dm | G7 | Gm7 | C7 | F Dm7 | Gm7 C7`;

export type LineUp = Partial<Record<Part, string | null>>;

/** A tune of ordinary chords and pace in the given style, for benchmarks and checks. */
export function referenceArrangement(styleId: string, lineUp: LineUp = {}, repeats = 1): Arrangement {
  const style = styleOf(styleId);
  const chart: Chart = {
    title: 'Reference', composer: '', keyRoot: 'F', keyMode: 'major', timeSig: '4/4',
    styleId, tempo: style.tempo, measures: measuresOf(TUNE, '4/4'),
  };
  return { plan: plainPlan(chart, { repeats }), style, setup: plainSetup({ ...style.defaultSounds, ...lineUp }) };
}
