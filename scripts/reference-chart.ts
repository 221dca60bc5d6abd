import { plainSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';
import { styleOf } from '@/lib/band/styles';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { plainPlan } from '@/lib/music/passes';
import type { Arrangement } from '@/lib/sampler/renderer';

const BARS = `
  [A] F6 | Dm7 | Gm7 | C7 | F | F7 | Bb | Bbm6 | Am7 | D7b9 | Gm7 C7 | F |
  [B] Cm7 | F7 | Bbmaj7 | % | Dm | G7 | Gm7 | C7 |
  [A] Fmaj7 | Em7b5 A7 | Dm | G7 | Gm7 | C7 | F Dm7 | Gm7 C7`;

export type LineUp = Partial<Record<Part, string | null>>;

/** A tune of ordinary chords and pace in the given style, on which sounds are levelled and benchmarks run. */
export function referenceArrangement(styleId: string, lineUp: LineUp = {}, repeats = 1): Arrangement {
  const style = styleOf(styleId);
  const measures = measuresOf(BARS, '4/4');
  const setup = plainSetup({ ...style.defaultSounds, ...lineUp });
  const plan = plainPlan(
    { title: 'Reference', composer: '', styleId, keyRoot: 'F', keyMode: 'major', tempo: style.tempo, timeSig: '4/4', measures },
    { repeats },
  );
  return { plan, style, setup };
}
