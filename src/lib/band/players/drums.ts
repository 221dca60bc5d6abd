/** The drummer's strokes: `x` a stroke, `X` accented, `s` soft, `o` a ghost, `?` a ghost now and then. */
import type { Random } from '@/lib/music/random';
import type { Density, PartSetup } from '../band-setup';
import { DRUMS } from '../drum-keys';
import type { Drum } from '../drum-keys';
import type { Note } from '../note';
import { thickened, thinned } from '../rhythm/density';
import type { Hit } from '../rhythm/pattern';
import { swung } from '../rhythm/swing';
import { chooseHits, randomFor } from '../scene';
import type { Scene } from '../scene';
import type { Sound } from '../sounds';
import type { Figures, Kit } from '../style';
import { chooseFill, cymbalMark, isFullSection } from './fills';
import { stirPulses, withBrushes, withHands } from './kits';
import type { Blow } from './kits';
import { looseness, velocityOf } from './touch';

const LEVELS: Record<string, number> = { 'X': 100, 'x': 80, 's': 60, 'o': 40, '?': 40 };
const TIMEKEEPERS: Drum[] = ['ride', 'closedHat', 'shaker', 'maracas', 'cabasa', 'tambourine', 'mutedTriangle', 'shortGuiro'];
/** The feet and the other percussionists play on through a fill. */
const LEFT_FOR_FILLS: Drum[] = [
  'ride', 'rideBell', 'closedHat', 'openHat', 'snare', 'highTom', 'midTom', 'lowTom', 'highBongo', 'lowBongo',
];
const BUSY_PICKUPS: Partial<Record<Drum, string>> = { kick: 's', snare: 'o' };
const RIDE_LEAN = 0.08;
const SPREAD_SECONDS = 0.004;
const STROKE_PULSES = 0.125;

function sparser(drum: Drum, hits: readonly Hit[], pulses: number): readonly Hit[] {
  const plain = hits.filter(({ stroke }) => stroke !== 'o' && stroke !== '?');
  if (!TIMEKEEPERS.includes(drum)) return plain;
  const onBeats = plain.filter(({ at }) => at % 1 === 0);
  return onBeats.length > 0 && onBeats.length < hits.length ? onBeats : thinned(plain, pulses);
}

/** Three beats have room for one backbeat, on the third. */
function withOneBackbeat(hits: readonly Hit[], { groups }: Scene): readonly Hit[] {
  if (groups[0] !== 3) return hits;
  const isBackbeat = (at: number): boolean => hits.some((hit) => hit.at === at && hit.stroke === 'X');
  return hits.filter(({ at }) => !(at % 3 === 1 && isBackbeat(at) && isBackbeat(at + 1)));
}

/** A swinging ride leans on two and four, with the hi-hat. */
function leanOf({ groove, groups }: Scene, drum: Drum, at: number): number {
  if (drum !== 'ride' || groove.swing !== 'jazz' || groups[0] !== 4 || at % 1 !== 0) return 1;
  return at % 2 === 1 ? 1 + RIDE_LEAN : 1 - RIDE_LEAN;
}

function keepTime(scene: Scene, kit: Kit, density: Density, random: Random): Blow[] {
  const ghostChance = density === 'busy' ? 0.9 : 0.7 * scene.energy;
  const blows: Blow[] = [];
  const lanes = Object.entries(density === 'busy' ? { snare: '.. .. .. ..', ...kit } : kit) as [Drum, Figures][];
  for (const [drum, figures] of lanes) {
    const chosen = chooseHits(scene, figures, random);
    const written = drum === 'snare' ? withOneBackbeat(chosen, scene) : chosen;
    const pickup = density === 'busy' ? BUSY_PICKUPS[drum] : undefined;
    const hits = density === 'sparse' ? sparser(drum, written, scene.pulses)
      : pickup ? thickened(written, pickup, scene) : written;
    for (const { stroke, at } of hits) {
      if (stroke !== '?' || random() < ghostChance) blows.push({ drum, at, level: LEVELS[stroke] * leanOf(scene, drum, at) });
    }
  }
  return blows;
}

/** A new section opens on a cymbal, in place of the timekeeper's first stroke. */
function withCrash(scene: Scene, blows: Blow[]): Blow[] {
  const rest = blows.filter(({ drum, at }) => at > 0 || (drum !== 'ride' && drum !== 'closedHat'));
  return [...cymbalMark(scene, 1), ...rest];
}

/** Sounds the blows on the kit in hand. Two that meet on one drum become the louder. */
export function soundBlows(scene: Scene, sound: Sound, written: Blow[], random: Random, notes: Note[]): void {
  const blows = sound.technique === 'hands' ? withHands(written) : written;
  const spreadSeconds = sound.id === 'electronic-kit' ? 0 : SPREAD_SECONDS;
  const struck = new Map<number, Note>();
  for (const { drum, at, level } of blows) {
    const [key] = DRUMS[drum];
    const pulse = swung(at, scene.swing);
    const id = Math.round(pulse * 8) * 128 + key;
    const velocity = velocityOf(level, scene, random);
    if (velocity <= (struck.get(id)?.velocity ?? 0)) continue;
    const startPulse = Math.max(0, pulse + looseness(0, spreadSeconds, scene, random));
    const pulses = drum === 'stir' ? Math.min(stirPulses(scene), scene.pulses - at) * 0.95 : STROKE_PULSES;
    struck.set(id, { part: 'drums', key, velocity, startPulse, pulses });
  }
  struck.forEach((note) => notes.push(note));
}

export function playDrums(scene: Scene, sound: Sound, { density }: PartSetup, notes: Note[]): void {
  const { bar, groove } = scene;
  if (bar.isBreak) return;
  const random = randomFor(scene, 'drums');
  const fill = chooseFill(scene, density, random);
  let blows = keepTime(scene, (sound.technique === 'hands' && groove.hands) || groove.drums, density, random);
  if (fill) blows = [...blows.filter(({ drum, at }) => at < fill.from || !LEFT_FOR_FILLS.includes(drum)), ...fill.blows];
  if (bar.barInSection === 0 && bar.serial > 0 && isFullSection(scene)) blows = withCrash(scene, blows);
  soundBlows(scene, sound, sound.technique === 'brushes' ? withBrushes(blows, scene) : blows, random, notes);
}
