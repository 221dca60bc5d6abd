import { finalChord } from './final-chord';
import type { ChordChange } from './harmony';
import { transposeKey } from './key';
import { beatsInBar, pulsesInBar } from './meter';
import type { Meter } from './meter';
import { layOutPass } from './pass-layout';
import type { LaidOutBar, Loop } from './pass-layout';
import { mod12, pitchClassOf } from './pitch';
import type { PlayedBar, SoundingChord } from './played-bar';
import { NO_STEPS, steppedTempo, steppedTransposition } from './practice-steps';
import type { PracticeSteps } from './practice-steps';
import { keyOf } from './song';
import type { Chart } from './song';

export interface PerformancePlan extends PracticeSteps {
  chart: Chart;
  /** Of the first pass, as is the transposition. */
  tempo: number;
  transposition: number;
  /** Passes through the form, or through the loop. */
  repeats: number;
  countIn: boolean;
  loop: Loop | null;
  /** Where the first pass begins, from 0; null is the top. */
  startMeasure: number | null;
  /** Orders the random keys. */
  seed: number;
  /** Differs each time a tempo is chosen, so that choosing the opening tempo again also undoes the steps. */
  tempoRevision?: number;
  /** Likewise for the key. */
  keyRevision?: number;
}

/** What moves on from bar to bar. */
type Progress = Pick<PlayedBar, 'serial' | 'pass' | 'barInPass' | 'tempo' | 'transposition'>;

/** One bar shorter than this leaves no time to get from the screen to the instrument. */
const SHORTEST_COUNT_IN_SECONDS = 1.3;

export function plainPlan(chart: Chart, overrides: Partial<PerformancePlan> = {}): PerformancePlan {
  return {
    chart, tempo: chart.tempo, transposition: 0, repeats: 1, countIn: false, loop: null, startMeasure: null, seed: 0,
    ...NO_STEPS, ...overrides,
  };
}

export function barSeconds({ meter, tempo }: Pick<PlayedBar, 'meter' | 'tempo'>): number {
  return (pulsesInBar(meter) * 60) / tempo;
}

export function firstBar(plan: PerformancePlan): PlayedBar {
  if (plan.chart.measures.length === 0) throw new Error('This song has no measures to play.');
  const bar = formBar(plan, { serial: 0, tempo: plan.tempo, transposition: plan.transposition, ...startingPlace(plan) });
  if (!plan.countIn) return bar;
  // Count-in bars count up to the first real bar, serial 0.
  const serial = barSeconds(bar) < SHORTEST_COUNT_IN_SECONDS ? -2 : -1;
  return { ...bar, kind: 'count-in', serial, chords: [] };
}

/**
 * The bar after `bar`, which may come from an earlier plan by way of `carryOver`.
 * Null after the ending, or after the last bar of a loop, which has no ending.
 */
export function nextBar(plan: PerformancePlan, bar: PlayedBar): PlayedBar | null {
  if (bar.kind === 'ending') return null;
  const serial = bar.serial + 1;
  if (serial < 0) return { ...bar, serial };

  const layout = passLayout(plan, bar.pass);
  const place = placeIn(layout, bar);
  if (bar.kind === 'count-in') return formBar(plan, { ...bar, serial, barInPass: place ?? 0 });
  if (place === null && plan.loop) return formBar(plan, { ...bar, serial, barInPass: 0 });
  if (place !== null && place + 1 < layout.length) return formBar(plan, { ...bar, serial, barInPass: place + 1 });

  const pass = bar.pass + 1;
  if (pass >= plan.repeats) return plan.loop ? null : endingBar(plan, { ...bar, serial, barInPass: layout.length - 1 });
  const tempo = steppedTempo(plan, bar.tempo, pass);
  return formBar(plan, { serial, pass, barInPass: 0, tempo, transposition: steppedTransposition(plan, bar.transposition, pass) });
}

export function* playedBars(plan: PerformancePlan): Iterable<PlayedBar> {
  for (let bar: PlayedBar | null = firstBar(plan); bar; bar = nextBar(plan, bar)) yield bar;
}

/**
 * Brings a bar into a changed plan. A newly chosen tempo or key replaces the stepped one,
 * and a new loop counts its passes afresh.
 */
export function carryOver(bar: PlayedBar, from: PerformancePlan, to: PerformancePlan): PlayedBar {
  const isSameLoop = from.loop?.start === to.loop?.start && from.loop?.end === to.loop?.end;
  const pass = isSameLoop ? bar.pass : 0;
  const isSameKey = from.transposition === to.transposition && from.keyRevision === to.keyRevision;
  const transposition = isSameKey ? bar.transposition : to.transposition;
  const move = (pitch: number): number => mod12(pitch + transposition - bar.transposition);
  return {
    ...bar,
    pass,
    passCount: Math.max(to.repeats, pass + 1),
    tempo: from.tempo === to.tempo && from.tempoRevision === to.tempoRevision ? bar.tempo : to.tempo,
    transposition,
    key: transposeKey(keyOf(to.chart), transposition),
    chords: bar.chords.map(({ harmony, ...time }) => ({
      ...time,
      harmony: harmony && { ...harmony, root: move(harmony.root), bass: harmony.bass === null ? null : move(harmony.bass) },
    })),
  };
}

function passLayout({ chart, loop, repeats }: PerformancePlan, pass: number): LaidOutBar[] {
  return layOutPass(chart, loop ? { loop } : { isFirstPass: pass === 0, isLastPass: pass >= repeats - 1 });
}

/** A coda is only in the last pass, so starting from it means starting there. */
function startingPlace(plan: PerformancePlan): Pick<Progress, 'pass' | 'barInPass'> {
  for (const pass of [0, plan.repeats - 1]) {
    const barInPass = passLayout(plan, pass).findIndex(({ measureIndex }) => measureIndex === plan.startMeasure);
    if (barInPass >= 0) return { pass, barInPass };
  }
  return { pass: 0, barInPass: 0 };
}

/** Where the bar stands in a pass that may have changed under it: the nearest visit to its measure. */
function placeIn(layout: LaidOutBar[], { measureIndex, barInPass }: PlayedBar): number | null {
  for (let distance = 0; distance <= barInPass || barInPass + distance < layout.length; distance++) {
    if (layout[barInPass - distance]?.measureIndex === measureIndex) return barInPass - distance;
    if (layout[barInPass + distance]?.measureIndex === measureIndex) return barInPass + distance;
  }
  return null;
}

function formBar(plan: PerformancePlan, { serial, pass, barInPass, tempo, transposition }: Progress): PlayedBar {
  const layout = passLayout(plan, pass);
  const { changes, ...place } = layout[barInPass];
  return {
    ...place,
    kind: 'form',
    serial,
    pass,
    passCount: Math.max(plan.repeats, pass + 1),
    barInPass,
    barsInPass: layout.length,
    tempo,
    transposition,
    key: transposeKey(keyOf(plan.chart), transposition),
    chords: soundingChords(changes, place.meter, transposition),
  };
}

function endingBar(plan: PerformancePlan, progress: Progress): PlayedBar {
  const bar = formBar(plan, progress);
  const chord = finalChord(plan.chart, passLayout(plan, progress.pass));
  return { ...bar, kind: 'ending', isBreak: false, chords: soundingChords([{ beat: 1, chord }], bar.meter, bar.transposition) };
}

function soundingChords(changes: ChordChange[], meter: Meter, semitones: number): SoundingChord[] {
  const beats = beatsInBar(meter);
  const pulseOf = (beat: number): number => ((beat - 1) * pulsesInBar(meter)) / beats;
  const inBar = changes.filter(({ beat }) => beat < beats + 1);
  return inBar.map(({ beat, chord }, index) => ({
    startPulse: pulseOf(beat),
    pulses: pulseOf(inBar[index + 1]?.beat ?? beats + 1) - pulseOf(beat),
    harmony: chord && {
      root: mod12(pitchClassOf(chord.root) + semitones),
      quality: chord.quality,
      bass: chord.bass && mod12(pitchClassOf(chord.bass) + semitones),
    },
  }));
}
