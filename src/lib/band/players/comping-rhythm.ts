import type { Random } from '@/lib/music/random';
import type { BandSetup, Density } from '../band-setup';
import { thickened, thinned } from '../rhythm/density';
import type { Hit } from '../rhythm/pattern';
import { swung } from '../rhythm/swing';
import { chooseHits, randomFor } from '../scene';
import type { Scene } from '../scene';
import { soundOf } from '../sounds';
import { isHolding } from './seat';
import type { ChordPart } from './seat';
import { isSingleNote } from './stroke-keys';

function atDensity(scene: Scene, hits: readonly Hit[], density: Density): readonly Hit[] {
  if (density === 'normal') return hits;
  if (density === 'sparse') return thinned(hits, scene.pulses);
  // Where the tempo leaves no room for another stroke, fuller ones still make it busier.
  const isPartial = (stroke: string): boolean => isSingleNote(stroke) || 'ubcgi8ps'.includes(stroke);
  const fuller = hits.map((hit, index) => (
    isPartial(hit.stroke) && (index === 0 || hit.at % 2 === 0) ? { ...hit, stroke: 'x' } : hit
  ));
  return thickened(fuller, 'u', scene);
}

/** For each chord, the eighths that lie furthest from the strokes of the chords part. */
function answers(scene: Scene, density: Density): Hit[] {
  const { spans, swing, pulses, groove } = scene;
  const taken = chooseHits(scene, groove.chords, randomFor(scene, 'chords')).map(({ at }) => at);
  const eighths = Array.from({ length: pulses * 2 }, (_, index) => index / 2);
  const chosen = spans.flatMap(({ start, end }) => {
    const busyTimes = [...taken, start, end];
    // Of two equal places, an answer takes the one with more time before the next stroke.
    const roomAt = (at: number): number => Math.min(1, ...busyTimes.map((other) => Math.abs(other - at)))
      + 0.1 * Math.min(2, ...busyTimes.filter((other) => other > at).map((other) => other - at));
    const inChord = eighths.filter((at) => swung(at, swing) >= start && swung(at, swing) < end);
    // The last eighth of a chord would be heard as anticipating the next.
    const early = inChord.length > 1 ? inChord.slice(0, -1) : inChord;
    return early.sort((a, b) => roomAt(b) - roomAt(a) || a - b).slice(0, density === 'busy' ? 2 : 1);
  });
  return chosen.sort((a, b) => a - b).map((at) => ({ stroke: 'x', at, end: pulses }));
}

/** The strokes of a chord part that is not holding. The layer takes over the style's rhythm when the chords hold. */
export function compingRhythm(scene: Scene, part: ChordPart, { parts }: BandSetup, random: Random): readonly Hit[] {
  const { chords, layer } = scene.groove;
  const { density } = parts[part];
  const areChordsHeld = parts.chords.soundId === null || isHolding(scene, soundOf(parts.chords.soundId));
  const figures = part === 'chords' ? chords : layer ?? (areChordsHeld ? chords : null);
  return figures ? atDensity(scene, chooseHits(scene, figures, random), density) : answers(scene, density);
}
