import { isCompound, pulsesInBar } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { mod12, pitchClassOf } from '@/lib/music/pitch';
import type { Harmony, PlayedBar, SoundingChord } from '@/lib/music/played-bar';
import { pick, seededRandom } from '@/lib/music/random';
import type { Random } from '@/lib/music/random';
import { playableAt, threeToTheBeat } from './rhythm/density';
import { hitsOf, phaseAfter, PHASES } from './rhythm/pattern';
import type { BarShape, Hit } from './rhythm/pattern';
import { jazzSwingRatio, swung, TRIPLET_SWING } from './rhythm/swing';
import type { Swing } from './rhythm/swing';
import { PARTS } from './sounds';
import type { Part } from './sounds';
import type { Figures, Groove, Style } from './style';

/** A stretch of one chord, in swung time. */
export interface Span {
  start: number;
  end: number;
  harmony: Harmony | null;
  /** Another chord, or none, came before. */
  isChange: boolean;
}

/** What every player knows about a bar. In double time, its pulses and tempo are twice the written ones. */
export interface Scene extends BarShape {
  bar: PlayedBar;
  groove: Groove;
  tempo: number;
  swing: Swing;
  spans: Span[];
  /** The first chord of the next bar, timed from the start of this one. */
  coming: Span | null;
  /** The ending comes next, which is struck together and never anticipated. */
  isLastBar: boolean;
  /** From 0 to 1, rising over the choruses. */
  energy: number;
}

/** What the band as a whole remembers from the bar before. */
export interface Thread {
  phase: number | null;
  harmony: Harmony | null;
  meter: Meter | null;
}

/** Above this share of a cut-time style's own tempo, a chart in 2/4 is counting half bars. */
const FASTEST_SHARE_IN_TWO = 0.75;
const CHORUSES_IN_BUILD = 8;
const LIFT_ENERGY = 0.8;
const GROUPS: Record<number, number[]> = { 5: [3, 2], 6: [3, 3], 7: [4, 3] };

export function isSameHarmony(a: Harmony | null, b: Harmony | null): boolean {
  return a === b || (!!a && !!b && a.root === b.root && a.quality === b.quality && a.bass === b.bass);
}

/** A long practice builds in waves, and any last chorus is the peak. */
function energyOf({ pass, passCount, barInPass, barsInPass, isBridge }: PlayedBar): number {
  const steps = Math.min(passCount, CHORUSES_IN_BUILD) - 1;
  const build = passCount === 1 ? 0.3 : pass === passCount - 1 ? 1 : (pass % CHORUSES_IN_BUILD) / steps;
  return 0.3 + 0.55 * build + 0.07 * (barInPass / barsInPass) + (isBridge ? 0.08 : 0);
}

function grooveOf({ groove, head, lift, bridge }: Style, bar: PlayedBar, energy: number): Groove {
  const hasSections = bar.barInSection + bar.barsLeftInSection + 1 < bar.barsInPass;
  if (bridge && (bar.isBridge || (!hasSections && bar.pass % 2 === 1))) return bridge;
  if (head && bar.pass === 0 && !bar.isBridge) return { ...groove, ...head };
  return lift && (bar.isBridge || energy >= LIFT_ENERGY) ? { ...groove, ...lift } : groove;
}

/** A lone bar of 2/4 is half a bar of the music round it, and keeps its pace. */
function isDoubled(style: Style, groove: Groove, bar: PlayedBar, nextBar: PlayedBar | null, thread: Thread): boolean {
  if (bar.kind !== 'form' || isCompound(bar.meter)) return false;
  if (groove.doublesUpTo) return bar.tempo <= groove.doublesUpTo;
  const isInTwo = bar.meter === '2/4' && (thread.meter === '2/4' || (nextBar?.kind === 'form' && nextBar.meter === '2/4'));
  return isInTwo && style.isCutTime === true && bar.tempo <= style.tempo * FASTEST_SHARE_IN_TWO;
}

function inMeter(groove: Groove, meter: Meter, groups: number[]): Groove {
  const counted = groups.every((beats) => beats === 3) ? { ...groove, ...groove.inThree } : groove;
  return isCompound(meter) ? { ...counted, ...groove.inCompound } : counted;
}

function groupsOf(bar: PlayedBar, speed: number): number[] {
  const beats = Math.ceil(pulsesInBar(bar.meter) * speed);
  if (speed === 1 && bar.meter !== '3/2') return GROUPS[beats] ?? [beats];
  return Array.from({ length: Math.ceil(beats / 4) }, (_, index) => Math.min(4, beats - index * 4));
}

function swingOf({ swing = 1, sixteenthSwing }: Groove, bar: PlayedBar, tempo: number, pulses: number): Swing {
  if (isCompound(bar.meter)) return { ratio: TRIPLET_SWING, pairPulses: 1 };
  if (sixteenthSwing) return { ratio: sixteenthSwing, pairPulses: 0.5 };
  // Bars such as 7/8 are counted in even eighths.
  return { ratio: pulses % 1 ? 1 : swing === 'jazz' ? jazzSwingRatio(tempo) : swing, pairPulses: 1 };
}

function spansOf(chords: SoundingChord[], before: Harmony | null, timeOf: (pulse: number) => number): Span[] {
  const spans: Span[] = [];
  for (const { startPulse, pulses, harmony } of chords) {
    const last = spans[spans.length - 1];
    const isChange = !isSameHarmony(harmony, last ? last.harmony : before);
    if (last && !isChange) last.end = timeOf(startPulse + pulses);
    else spans.push({ start: timeOf(startPulse), end: timeOf(startPulse + pulses), harmony, isChange });
  }
  return spans;
}

/** A pickup bar takes the second half of a two-bar figure, so that the tune begins on the first. */
function openingPhase({ barInSection, barsLeftInSection, barsInPass }: PlayedBar): number {
  const isPickup = barInSection + barsLeftInSection === 0 && barsInPass > 1;
  return isPickup ? PHASES - 2 : (barInSection * 2) % PHASES;
}

export function setScene(bar: PlayedBar, nextBar: PlayedBar | null, style: Style, thread: Thread): Scene {
  const energy = energyOf(bar);
  const inFour = grooveOf(style, bar, energy);
  const speed = isDoubled(style, inFour, bar, nextBar, thread) ? 2 : 1;
  const groups = groupsOf(bar, speed);
  const groove = inMeter(inFour, bar.meter, groups);
  const pulses = pulsesInBar(bar.meter) * speed;
  const tempo = bar.tempo * speed;
  const swing = swingOf(groove, bar, tempo, pulses);

  const timeOf = (pulse: number): number => (isCompound(bar.meter) ? pulse : swung(pulse * speed, swing));
  const spans = spansOf(bar.chords, bar.kind === 'ending' ? null : thread.harmony, timeOf);
  const [coming = null] = spansOf(nextBar?.chords ?? [], spans[spans.length - 1].harmony, (pulse) => pulses + timeOf(pulse));
  const phase = thread.phase ?? openingPhase(bar);
  return { bar, groove, pulses, groups, phase, tempo, swing, spans, coming, isLastBar: nextBar?.kind === 'ending', energy };
}

export function threadAfter({ bar, phase, groups, spans }: Scene): Thread {
  const counted = groups.length > 1 ? groups.filter((beats) => beats > 2) : groups;
  return { phase: counted.reduce(phaseAfter, phase) % PHASES, harmony: spans[spans.length - 1].harmony, meter: bar.meter };
}

/**
 * Each part draws from its own stream, so that changing one leaves the others as they were. The chord's place in the
 * key goes into it, or every song would be comped to the same rhythms.
 */
export function randomFor({ bar, spans: [{ harmony }] }: Scene, part: Part): Random {
  const rootInKey = harmony ? mod12(harmony.root - pitchClassOf(bar.key.root)) : 0;
  return seededRandom(bar.serial, bar.measureIndex, rootInKey, PARTS.indexOf(part));
}

/** A steady groove saves its variations mostly for the last bar of a four-bar phrase. */
export function chooseHits(scene: Scene, figures: Figures, random: Random): readonly Hit[] {
  const chance = scene.bar.barInSection % 4 === 3 ? 0.7 : 0.15 * scene.energy;
  const pattern = typeof figures === 'string' ? figures
    : scene.groove.isImprovised ? pick(random, figures)
      : random() < chance ? pick(random, figures.slice(1)) : figures[0];
  const hits = playableAt(scene.tempo, hitsOf(pattern, scene));
  return isCompound(scene.bar.meter) ? threeToTheBeat(hits) : hits;
}
