import { qualityOf } from '@/lib/music/chord-table';
import { chordTones } from '@/lib/music/fingering/chord-tones';
import { mod12 } from '@/lib/music/pitch';
import { lowestClearKey, meanKey } from './spacing';

/** A way to lay out a chord, on any root. */
export interface Shape {
  /** Semitones above a root, rising. */
  offsets: number[];
  mean: number;
  /** The lowest root on which no two voices are muddy. */
  lowestRoot: number;
  /** What a player would hold against it, weighed against semitones of movement. */
  flaw: number;
}

/** The unwritten tones that may be added. */
export interface Colours {
  hasNinth: boolean;
  hasThirteenth: boolean;
}

/** The least and most semitones from bottom to top, by number of voices. Four take two hands. */
const SPANS: Record<number, [number, number]> = { 2: [3, 11], 3: [5, 16], 4: [12, 21] };
const WIDEST_UPPER_GAP = 9;
const TENSIONS = [1, 2];

/** Tones that a voicing must have. A triad keeps its root where there is a voice for it. */
export function definingTones(qualityId: string, voices: number): number[] {
  const tones = chordTones(qualityId).defining.map(mod12);
  const { degrees, family } = qualityOf(qualityId);
  const needsRoot = degrees.length <= 2 || family === 'diminished';
  return needsRoot && tones.length < Math.min(4, voices) ? [0, ...tones] : tones;
}

/** Tones that may fill the remaining voices, each with its flaw. */
function fillers(
  qualityId: string, defining: number[], { hasNinth, hasThirteenth }: Colours,
): [tone: number, flaw: number][] {
  const { degrees } = qualityOf(qualityId);
  if (degrees.length <= 2) return defining.map((tone) => [tone, tone === 0 || tone === 7 ? 0 : 0.35]);
  const options: [number, number][] = [[0, hasNinth ? 0.7 : defining.includes(1) ? 1 : 0]];
  for (const tone of chordTones(qualityId).optional) options.push([mod12(tone), 0.1]);
  if (hasNinth) options.push([2, 0]);
  if (hasThirteenth) options.push([9, 0]);
  const others = [...new Map(options)].filter(([tone]) => !defining.includes(tone));
  return others.length > 0 ? others : defining.map((tone) => [tone, 0.5]);
}

function toneSets(qualityId: string, voices: number, colours: Colours): { tones: number[]; flaw: number }[] {
  const defining = definingTones(qualityId, voices);
  const options = fillers(qualityId, defining, colours);
  if (defining.length >= voices) return [{ tones: defining, flaw: 0 }];
  const sets = options.map(([tone, flaw]) => ({ tones: [...defining, tone], flaw }));
  if (defining.length + 1 === voices || options.length === 1) return sets;
  return sets.flatMap(({ tones, flaw }, index) => (
    options.slice(index + 1).map(([tone, more]) => ({ tones: [...tones, tone], flaw: flaw + more }))
  ));
}

/** Every order of the tones, each placed at its next pitch above the one before. */
function stack(offsets: number[], rest: number[], widest: number, found: number[][]): void {
  if (rest.length === 0) found.push(offsets);
  rest.forEach((tone, index) => {
    if (rest.indexOf(tone) < index) return;
    const top = offsets[offsets.length - 1];
    const offset = offsets.length === 0 ? tone : top + 1 + mod12(tone - top - 1);
    const isTooWide = offsets.length > 1 && (offset - top > WIDEST_UPPER_GAP || offset - offsets[0] > widest);
    if (!isTooWide) stack([...offsets, offset], rest.filter((_, other) => other !== index), widest, found);
  });
}

function layoutFlaw(offsets: number[]): number {
  const top = offsets.length - 1;
  const [narrowest] = SPANS[Math.min(4, offsets.length)];
  const hasMinorNinth = offsets.some((offset) => mod12(offset) !== 0 && offsets.includes(offset + 13));
  const hasSeventhUnderRoot = offsets.includes(11) && offsets.includes(12) && top > 2;
  // A triad is a handful of close notes over a low one. With a sixth inside it, it sounds hollow.
  const isHollowTriad = top === 3 && new Set(offsets.map(mod12)).size === 3
    && Math.max(offsets[3] - offsets[2], offsets[2] - offsets[1]) > 7;
  return (offsets[top] - offsets[0] < narrowest ? 4 : 0)
    + (hasMinorNinth ? 3 : 0)
    + (offsets[top] - offsets[top - 1] === 1 ? 2 : 0)
    + (top === 2 && offsets[1] - offsets[0] === 1 ? 1.5 : 0)
    + (top > 2 && TENSIONS.includes(offsets[0]) ? 0.5 : 0)
    + (top > 2 && offsets[1] - offsets[0] <= 2 ? 0.5 : 0)
    + (isHollowTriad ? 1.2 : 0)
    + (hasSeventhUnderRoot ? 0.5 : 0);
}

function buildShapes(qualityId: string, voices: number, colours: Colours): Shape[] {
  return toneSets(qualityId, voices, colours).flatMap(({ tones, flaw }) => {
    const layouts: number[][] = [];
    stack([], tones, SPANS[Math.min(4, tones.length)][1], layouts);
    return layouts.map((offsets) => ({
      offsets,
      mean: meanKey(offsets),
      lowestRoot: Math.max(...offsets.slice(1).map((offset, below) => lowestClearKey(offset - offsets[below]) - offsets[below])),
      flaw: flaw + layoutFlaw(offsets),
    }));
  }).sort((a, b) => a.flaw - b.flaw);
}

const known = new Map<string, Shape[]>();

/** The least flawed come first. A chord with more defining tones than `voices` gets them all. */
export function shapesOf(qualityId: string, voices: number, colours: Colours): Shape[] {
  const id = `${qualityId} ${voices} ${colours.hasNinth} ${colours.hasThirteenth}`;
  let shapes = known.get(id);
  if (!shapes) known.set(id, (shapes = buildShapes(qualityId, voices, colours)));
  return shapes;
}
