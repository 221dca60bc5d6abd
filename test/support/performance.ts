import { arrangeBar, OPENING_STATE } from '@/lib/band/arrange';
import { plainSetup } from '@/lib/band/band-setup';
import type { BandSetup, PartSetup } from '@/lib/band/band-setup';
import type { Note } from '@/lib/band/note';
import type { Part } from '@/lib/band/sounds';
import type { Style } from '@/lib/band/styles';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { pulsesInBar } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { plainPlan, playedBars } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { Harmony, PlayedBar } from '@/lib/music/played-bar';
import type { Chart } from '@/lib/music/song';

/** Times are in pulses from the start of the performance. */
export interface HeardNote extends Note {
  start: number;
  end: number;
  bar: PlayedBar;
}

/** A chord for as long as it lasts, across barlines. */
export interface Stretch {
  start: number;
  end: number;
  harmony: Harmony | null;
  bar: PlayedBar;
}

export interface Performance {
  bars: { bar: PlayedBar; start: number; notes: HeardNote[] }[];
  stretches: Stretch[];
  notes: Record<Part, HeardNote[]>;
}

export function chartOf(shorthand: string, timeSig: Meter = '4/4', details: Partial<Chart> = {}): Chart {
  const measures = measuresOf(shorthand, timeSig);
  return { title: 'Test', composer: '', styleId: '', keyRoot: 'C', keyMode: 'major', tempo: 120, timeSig, measures, ...details };
}

export const STANDARD = chartOf(`[A] Cmaj7 | Am7 | Dm7 | G7 | Em7 A7 | Dm7 G7 | C6 | Dm7 G7
  | [A] Cmaj7 | C#dim7 | Dm7 | G7 | Em7b5 A7b9 | Dm7 G7 | C6 | %
  | [B] Gm7 | C7 | Fmaj7 | Bb7#11 | Am7 | D7 | Dm7 | G7alt
  | [A] Cmaj7 | C7/E | Fmaj7 | Fm6 | C/G Am7 | Dm7 G7sus | C6 | Dm7 G7`);

export const POP_SONG = chartOf(`[A] C | G/B | Am | F | C | G | F | %
  | [B] Dm | Em | F G | Am | Bb | F/A | Gsus G | C`);

export const BLUES = chartOf('C7 | F7 | C7 | % | F7 | % | C7 | % | G7 | F7 | C7 | G7');

export function setupOf(style: Style, changes: Partial<Record<Part, Partial<PartSetup>>> = {}): BandSetup {
  const setup = plainSetup(style.defaultSounds);
  for (const [part, change] of Object.entries(changes)) Object.assign(setup.parts[part as Part], change);
  return setup;
}

/** Arranges a whole performance, at the style's own tempo unless told otherwise. */
export function perform(chart: Chart, style: Style, plan: Partial<PerformancePlan> = {}, setup = setupOf(style)): Performance {
  const played = [...playedBars(plainPlan(chart, { tempo: style.tempo, ...plan }))];
  const performance: Performance = { bars: [], stretches: [], notes: { chords: [], layer: [], bass: [], drums: [] } };
  let state = OPENING_STATE;
  let start = 0;
  played.forEach((bar, index) => {
    const arranged = arrangeBar({ bar, nextBar: played[index + 1] ?? null, style, setup }, state);
    const notes = arranged.notes.map((note) => (
      Object.assign(note, { bar, start: start + note.startPulse, end: start + note.startPulse + note.pulses })
    ));
    performance.bars.push({ bar, start, notes });
    for (const note of notes) performance.notes[note.part].push(note);
    for (const { startPulse, pulses, harmony } of bar.chords) {
      const last = performance.stretches.at(-1);
      const end = start + startPulse + pulses;
      if (last && bar.kind === 'form' && JSON.stringify(last.harmony) === JSON.stringify(harmony)) last.end = end;
      else performance.stretches.push({ start: start + startPulse, end, harmony, bar });
    }
    state = arranged.state;
    start += pulsesInBar(bar.meter);
  });
  return performance;
}

/** The notes grouped into strokes: those that begin within 25 ms of the first. */
export function strokesOf(notes: HeardNote[]): HeardNote[][] {
  const strokes: HeardNote[][] = [];
  for (const note of notes) {
    const last = strokes.at(-1);
    if (last && ((note.start - last[0].start) * 60) / note.bar.tempo < 0.025) last.push(note);
    else strokes.push([note]);
  }
  return strokes;
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
