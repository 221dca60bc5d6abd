import { defaultSetup } from '@/features/style-prefs/style-pref';
import { styleOf } from '@/lib/band/styles';
import { plainPlan } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { Chart } from '@/lib/music/song';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { createRenderer } from '@/lib/sampler/renderer';
import type { Arrangement } from '@/lib/sampler/renderer';

import { nodeBank } from '../../scripts/node-bank';

const LONGEST_SECONDS = 60;
const bank = nodeBank();

/** The chart with its style's own band: one pass and no count-in, unless the plan says otherwise. */
export function defaultArrangement(chart: Chart, plan?: Partial<PerformancePlan>): Arrangement {
  const style = styleOf(chart.styleId);
  return { plan: plainPlan(chart, plan), style, setup: defaultSetup(style) };
}

/** The first minute of a performance, made with no scheduler or output. Each change applies from its frame. */
export function renderOffline(opening: Arrangement, changes: [frame: number, Arrangement][] = []): Int16Array {
  const pcm = new Int16Array(LONGEST_SECONDS * SAMPLE_RATE * CHANNELS);
  const renderer = createRenderer(bank, opening);
  for (const [frame, arrangement] of changes) {
    renderer.render(pcm.subarray(renderer.frame * CHANNELS, frame * CHANNELS));
    renderer.change(arrangement);
  }
  renderer.render(pcm.subarray(renderer.frame * CHANNELS));
  return pcm.slice(0, renderer.frame * CHANNELS);
}

/** For how many seconds the two are the same, sample for sample. */
export function secondsAlike(a: Int16Array, b: Int16Array): number {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index++;
  return index / CHANNELS / SAMPLE_RATE;
}

export function secondsOf(pcm: Int16Array): number {
  return pcm.length / CHANNELS / SAMPLE_RATE;
}
