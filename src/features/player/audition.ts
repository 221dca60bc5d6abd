import { playableStyle } from '@/features/packs/store';
import { getBandSetup } from '@/features/style-prefs/store';
import type { BandSetup } from '@/lib/band/band-setup';
import type { Style } from '@/lib/band/styles';
import { resolveHarmony } from '@/lib/music/harmony';
import type { Loop } from '@/lib/music/pass-layout';
import { plainPlan } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { NoteName } from '@/lib/music/pitch';
import { metersOf } from '@/lib/music/song';
import type { Measure } from '@/lib/music/song';
import type { Arrangement } from '@/lib/sampler/renderer';

import { arrangementOf } from './arrangement';

/** Played as a loop, which has no ending bar. */
const TWO_BARS: Loop = { start: 0, end: 1 };

/** Two bars in a style: of the song where there is one. Mute and solo do not apply. */
export function auditionOf(styleId: string, songId: string | null, setup?: BandSetup | null): Arrangement {
  const { style } = playableStyle(styleId);
  const plan = songId === null ? cadence(style) : excerpt(arrangementOf(songId).plan);
  return { plan, style, setup: setup ?? getBandSetup(style.id) };
}

/** From the loop, or else the first bar that starts on a chord, with its signs left out. */
function excerpt({ chart, tempo, transposition, loop }: PerformancePlan): PerformancePlan {
  const harmony = resolveHarmony(chart.measures);
  const first = Math.max(0, harmony.findIndex(([{ chord }], index) => chord && index >= (loop?.start ?? 0)));
  const measures = [first, (first + 1) % harmony.length].map((index): Measure => ({
    chords: harmony[index].map(({ beat, chord }) => ({ beat, root: null, quality: '', bass: null, noChord: !chord, ...chord })),
  }));
  return plainPlan({ ...chart, timeSig: metersOf(chart)[first], measures }, { tempo, transposition, loop: TWO_BARS });
}

function cadence({ id, name, tempo }: Style): PerformancePlan {
  const bar = (root: NoteName, quality: string): Measure => ({ chords: [{ beat: 1, root, quality, bass: null, noChord: false }] });
  const measures = [bar('G', '7'), bar('C', '')];
  const timeSig = name.includes('Waltz') ? '3/4' : name.includes('12/8') ? '12/8' : '4/4';
  return plainPlan(
    { title: name, composer: '', styleId: id, keyRoot: 'C', keyMode: 'major', tempo, timeSig, measures },
    { loop: TWO_BARS },
  );
}
