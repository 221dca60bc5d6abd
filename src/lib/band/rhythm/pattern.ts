/**
 * A pattern is bars of three or four beats, with `|` between bars and spaces between beats. A beat's characters
 * divide it evenly, so `x.` is eighths, `x.x` triplets and `x..x` sixteenths. `.` rests, `-` holds, and any other
 * character is a stroke, which may be followed by `>` (anticipate the next beat's chord and ring over the barline)
 * or `!` (anticipate it, short).
 */

/** Times are in pulses from the start of the bar, before swing. */
export interface Hit {
  stroke: string;
  at: number;
  end: number;
  /** Set on an anticipation: how far past the barline it rings, should it get there. */
  overhang?: number;
}

/** How a bar is felt. */
export interface BarShape {
  pulses: number;
  /** Beats in each group: 3 and 2 in five. They may add up to half a pulse more than the bar. */
  groups: readonly number[];
  /** Half-bars since the patterns began, so that two-bar figures alternate. */
  phase: number;
}

type Beat = string[];

const THREE_OF_FOUR = [0, 1, 3];

function parse(pattern: string): Beat[][] {
  return pattern.split('|').map((bar) => bar.trim().split(/\s+/).map((beat) => beat.match(/.[>!]?/g) ?? []));
}

/** Half-bars that a group uses up. */
export function phaseAfter(phase: number, beats: number): number {
  return beats > 2 ? phase + (phase % 2) + 2 : phase + 1;
}

/** Which beats of the whole pattern a bar plays, counted from the pattern's start. */
function beatsPlayed(bars: Beat[][], { groups, phase }: BarShape): number[] {
  const size = bars[0].length;
  const indices: number[] = [];
  let at = phase;
  for (const beats of groups) {
    const isTail = beats <= 2 && groups.length > 1;
    const barIndex = isTail ? at / 2 - 1 : beats > 2 ? Math.ceil(at / 2) : Math.floor(at / 2);
    const first = beats <= 2 && (isTail || at % 2 === 1) ? size - 2 : 0;
    for (let beat = 0; beat < beats; beat++) {
      const inBar = beats === 3 && size === 4 ? THREE_OF_FOUR[beat] : Math.min(size - 1, first + beat);
      indices.push((barIndex % bars.length) * size + inBar);
    }
    if (!isTail) at = phaseAfter(at, beats);
  }
  return indices;
}

/** The stroke that a beat's opening `-` holds over. */
function strokeHeldInto(beats: Beat[], index: number): string {
  const before = [...beats.slice(index), ...beats.slice(0, index)].flat().filter((step) => step !== '-');
  return before[before.length - 1][0];
}

function pulsesHeldFrom(beats: Beat[], index: number): number {
  const beat = beats[index % beats.length];
  const held = beat.findIndex((step) => step !== '-');
  return held < 0 ? 1 + pulsesHeldFrom(beats, index + 1) : held / beat.length;
}

function fit(pattern: string, shape: BarShape): Hit[] {
  const bars = parse(pattern);
  const beats = bars.flat();
  const played = beatsPlayed(bars, shape);
  const overhang = pulsesHeldFrom(beats, played[played.length - 1] + 1) || 1;
  const hits: Hit[] = [];
  let held: Hit | null = null;
  played.forEach((index, pulse) => beats[index].forEach((step, position, { length }) => {
    const at = pulse + position / length;
    const end = Math.min(shape.pulses, pulse + (position + 1) / length);
    // A note tied over the barline is struck afresh where nothing was there to tie it to.
    const written = step === '-' && at === 0 ? strokeHeldInto(beats, index) : step[0];
    // Where a figure comes round twice in a bar, its anticipation stands for the downbeat that follows.
    const isAnticipated = position === 0 && index % bars[0].length === 0 && held?.overhang !== undefined;
    const stroke = isAnticipated && written !== '.' ? (held?.overhang ? '-' : '.') : written;
    if (stroke === '.' || at >= shape.pulses) held = null;
    else if (stroke !== '-') hits.push(held = { stroke, at, end, ...(step[1] && { overhang: step[1] === '>' ? overhang : 0 }) });
    else if (held) held.end = end;
  }));
  return hits;
}

/** Patterns are at most this many half-bars long. */
export const PHASES = 8;

/** Bounded by the style book: each pattern has a few shapes and phases. */
const fitted = new Map<string, Map<number, readonly Hit[]>>();

/** A bar of the pattern, fitted to any meter. */
export function hitsOf(pattern: string, shape: BarShape): readonly Hit[] {
  let shapes = fitted.get(pattern);
  if (!shapes) fitted.set(pattern, (shapes = new Map()));
  const id = (shape.pulses * 10 + shape.groups[0]) * PHASES + shape.phase;
  let hits = shapes.get(id);
  if (!hits) shapes.set(id, (hits = fit(pattern, shape)));
  return hits;
}

/** A pattern of any length, played once so that it ends at `endPulse`. */
export function hitsEndingAt(pattern: string, endPulse: number): Hit[] {
  const [beats] = parse(pattern);
  const start = endPulse - beats.length;
  return beats
    .flatMap((beat, pulse) => beat.map((stroke, position) => {
      const at = start + pulse + position / beat.length;
      return { stroke, at, end: at + 1 / beat.length };
    }))
    .filter(({ stroke, at }) => stroke !== '.' && at >= 0);
}
