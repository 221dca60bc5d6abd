/**
 * The bassist's strokes: `R` the root, `3` `5` `6` `7` `8` those tones above it, `v` the fifth below and `V` the same
 * with weight, `w` a walking note, `a` a step into the next chord, `g` a ghost note.
 */
import { seededRandom } from '@/lib/music/random';
import type { Random } from '@/lib/music/random';
import type { Density, PartSetup } from '../band-setup';
import type { Note } from '../note';
import { thickened, thinned } from '../rhythm/density';
import type { Hit } from '../rhythm/pattern';
import { placeHits } from '../rhythm/placing';
import type { Carried, Placed } from '../rhythm/placing';
import { swung } from '../rhythm/swing';
import { chooseHits, randomFor } from '../scene';
import type { Scene } from '../scene';
import type { Sound } from '../sounds';
import type { Figures } from '../style';
import { bassLine } from './bass-line';
import type { Heading } from './bass-line';
import { looseness, pulsesOf, velocityOf } from './touch';

export interface BassState extends Heading {
  carried: Carried | null;
}

export const OPENING_BASS: BassState = { key: null, aim: null, direction: 1, carried: null };

/** The share of its written length that a note sounds for, and the gap that a long one leaves at most. */
const LENGTHS: Record<string, [share: number, gapSeconds: number]> = {
  'upright-bass': [0.96, 0.03],
  'fretless-bass': [0.99, 0.01],
  'pick-bass': [0.84, 0.08],
  'slap-bass': [0.72, 0.12],
  'synth-bass': [0.78, 0.1],
  'organ-bass': [0.88, 0.06],
  'tuba': [0.66, 0.3],
};
const USUAL_LENGTH = [0.92, 0.05];

const LAG_SECONDS = 0.005;
const SPREAD_SECONDS = 0.005;
const GHOST_SECONDS = 0.07;
const FASTEST_SKIP_TEMPO = 210;

/** A walking bassist now and then skips into a beat with a ghost note. */
function skipsFor(scene: Scene, placed: Placed[], density: Density, random: Random): number[] {
  const chance = density === 'busy' ? 0.35 : scene.tempo > FASTEST_SKIP_TEMPO ? 0 : 0.09 * scene.energy;
  return placed.map(({ at, end, stroke }, index) => {
    const isWalked = (stroke === 'w' || placed[index + 1]?.stroke === 'w') && at % 1 === 0 && end - at === 1;
    return isWalked && density !== 'sparse' && random() < chance ? swung(at + 0.5, scene.swing) : 0;
  });
}

/** An improvising bassist takes the figures in turn, so that no bar has the one that it had a chorus before. */
function inTurn({ bar, groove }: Scene, figures: Figures): Figures {
  if (typeof figures === 'string' || !groove.isImprovised) return figures;
  const random = seededRandom(bar.barInPass);
  const first = Math.floor(random() * figures.length);
  const step = 1 + Math.floor(random() * (figures.length - 1));
  return figures[(first + step * bar.pass) % figures.length];
}

function figureFor(scene: Scene, density: Density, random: Random): readonly Hit[] {
  const { bass, sparseBass, busyBass } = scene.groove;
  const written = density === 'sparse' ? sparseBass : density === 'busy' ? busyBass : bass;
  const hits = chooseHits(scene, inTurn(scene, written ?? bass), random);
  if (written) return hits;
  if (density === 'sparse') return thinned(hits, scene.pulses);
  return hits.filter(({ stroke }) => stroke === 'w').length > 1 ? hits : thickened(hits, 'a', scene);
}

export function playBass(scene: Scene, sound: Sound, { density }: PartSetup, state: BassState, notes: Note[]): BassState {
  const random = randomFor(scene, 'bass');
  const { placed, carried } = placeHits(scene, figureFor(scene, density, random), 'on-the-change', state.carried);
  const { keys, heading } = bassLine(scene, placed, sound, state, random);
  const skips = skipsFor(scene, placed, density, random);
  const [share, gapSeconds] = LENGTHS[sound.id] ?? USUAL_LENGTH;

  const pluck = (key: number, at: number, end: number, level: number): void => {
    const startPulse = at + looseness(LAG_SECONDS, SPREAD_SECONDS, scene, random);
    const written = end - startPulse;
    const pulses = Math.max(written * share, written - pulsesOf(gapSeconds, scene));
    notes.push({ part: 'bass', key, velocity: velocityOf(level, scene, random), startPulse, pulses });
  };
  placed.forEach(({ stroke, at, end, isOpening }, index) => {
    const isGhost = stroke === 'g' && !isOpening;
    if (isGhost) pluck(keys[index], at, Math.min(end, at + pulsesOf(GHOST_SECONDS, scene)), 58);
    else pluck(keys[index], at, skips[index] || end, stroke === 'V' ? 106 : isOpening ? 96 : at % 1 === 0 ? 90 : 84);
    if (skips[index]) pluck(keys[index], skips[index], end, 62);
  });
  return { ...heading, carried };
}
