import { arrangeBar, OPENING_STATE } from '@/lib/band/arrange';
import type { Part } from '@/lib/band/sounds';
import { barSeconds, playedBars, type PerformancePlan } from '@/lib/music/passes';
import type { PlayedBar } from '@/lib/music/played-bar';

import type { Arrangement } from './renderer';
import { STROKES } from './strokes';

/** Times are in seconds. */
export interface HeardNote {
  key: number;
  velocity: number;
  start: number;
  /** When it is let go, which for most drums is never. */
  end: number;
  /** When another stroke silences it. */
  cut: number;
}

const MAX_REHEARSED_BARS = 36;
/** The rehearsed bars are spread over this many, so that the longest song costs no more than a usual one. */
const MAX_SURVEYED_BARS = 160;
/** Bars are taken in runs, which keep most ties and anticipations. An odd length favours no bar of a phrase. */
const RUN_BARS = 3;

function surveyedBars(plan: PerformancePlan): PlayedBar[] {
  const bars: PlayedBar[] = [];
  for (const bar of playedBars(plan)) if (bars.push(bar) === MAX_SURVEYED_BARS) break;
  return bars;
}

function isRehearsed(index: number, count: number): boolean {
  const strideBars = (count * RUN_BARS) / MAX_REHEARSED_BARS;
  return index % strideBars < RUN_BARS;
}

/** What each part plays in bars from all over the performance. */
export function rehearse({ plan, style, setup }: Arrangement): Record<Part, HeardNote[]> {
  const heard: Record<Part, HeardNote[]> = { chords: [], layer: [], bass: [], drums: [] };
  /** By key, the latest first. */
  const ringing: Record<Part, HeardNote[][]> = { chords: [], layer: [], bass: [], drums: [] };
  const bars = surveyedBars(plan);
  let state = OPENING_STATE;
  let barStart = 0;
  bars.forEach((bar, index) => {
    if (!isRehearsed(index, bars.length)) return;
    const played = arrangeBar({ bar, nextBar: bars[index + 1] ?? null, style, setup }, state);
    const pulseSeconds = 60 / bar.tempo;
    for (const { part, key, velocity, startPulse, pulses, isTied } of played.notes) {
      const stroke = part === 'drums' ? STROKES.get(key) : undefined;
      const start = barStart + startPulse * pulseSeconds;
      const end = stroke && !stroke.isHeld ? Infinity : start + pulses * pulseSeconds;
      const note = { key, velocity, start, end, cut: Infinity };
      const earlier = (ringing[part][key] ??= []);
      if (isTied && earlier.length) {
        earlier[0].end = end;
        continue;
      }
      const silenced = earlier[stroke?.overlap ?? 0];
      const choked = stroke?.chokedKey ? ringing[part][stroke.chokedKey]?.[0] : undefined;
      if (silenced) silenced.cut = Math.min(silenced.cut, start);
      if (choked) choked.cut = Math.min(choked.cut, start);
      earlier.unshift(note);
      heard[part].push(note);
    }
    state = played.state;
    barStart += barSeconds(bar);
  });
  return heard;
}
