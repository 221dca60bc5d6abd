import type { BandSetup } from '../band-setup';
import { voiceChord } from '../harmony/voicing';
import type { Note } from '../note';
import { randomFor } from '../scene';
import type { Scene } from '../scene';
import { soundOf } from '../sounds';
import type { Sound } from '../sounds';
import { riffRoot } from './bass-line';
import { soundBlows } from './drums';
import { cymbalMark } from './fills';
import type { Blow } from './kits';
import { seatOf } from './seat';
import type { ChordPart } from './seat';
import { keysStruck } from './stroke-keys';
import type { Hold } from './stroke-keys';
import { pulsesOf, velocityOf } from './touch';

/** A bar at a fast tempo is too short for a last chord. */
const SHORTEST_HOLD_SECONDS = 3;
const ROLL_SECONDS = 0.018;
const SWELL_STROKES = 6;
const LAST_WEIGHT = 1.2;
const CLEAR_OF_ROOT = 7;
const FASTEST_SPREAD_TEMPO = 100;
const SPREAD_PULSES = 1 / 6;

/** In a quiet style, a short cymbal roll dies away after the stroke. */
function lastBlows(scene: Scene): Blow[] {
  const roll = Array.from({ length: scene.groove.fills === 'soft' ? SWELL_STROKES : 0 }, (_, index): Blow => (
    { drum: 'ride', at: (index + 1) / 3, level: 52 - 5 * index }
  ));
  return [...cymbalMark(scene, LAST_WEIGHT), ...roll.filter(({ at }) => at < scene.pulses - 0.1)];
}

/** A pianist's left hand adds the root below. */
function lastKeys(hold: Hold): readonly number[] {
  const { seat, voicing } = hold;
  if (seat.sound.technique !== 'keys' || seat.isLayer) return voicing;
  const [root] = keysStruck('r', hold);
  return voicing[0] - root >= CLEAR_OF_ROOT ? [root, ...voicing] : voicing;
}

/** How long after the downbeat a voice enters. A ballad spreads its last chord out note by note. */
function entryPulse(scene: Scene, { technique }: Sound, voice: number, voices: number): number {
  if (technique === 'sustain') return 0;
  const isSpread = scene.groove.fills === 'soft' && scene.tempo <= FASTEST_SPREAD_TEMPO;
  return isSpread ? voice * SPREAD_PULSES : pulsesOf((ROLL_SECONDS * voice) / voices, scene);
}

/** Everybody strikes the final chord together and lets it ring. */
export function playEnding(scene: Scene, setup: BandSetup, voicings: Record<ChordPart, readonly number[]>): Note[] {
  const notes: Note[] = [];
  const { drums, bass } = setup.parts;
  if (drums.soundId) soundBlows(scene, soundOf(drums.soundId), lastBlows(scene), randomFor(scene, 'drums'), notes);
  const { harmony } = scene.spans[0];
  if (!harmony) return notes;

  const pulses = Math.max(scene.pulses, pulsesOf(SHORTEST_HOLD_SECONDS, scene));
  if (bass.soundId) {
    const velocity = velocityOf(96, scene, randomFor(scene, 'bass'));
    notes.push({ part: 'bass', key: riffRoot(harmony, soundOf(bass.soundId)), velocity, startPulse: 0, pulses });
  }
  for (const part of ['chords', 'layer'] as const) {
    const { soundId } = setup.parts[part];
    if (!soundId) continue;
    const sound = soundOf(soundId);
    const random = randomFor(scene, part);
    const level = (sound.technique === 'sustain' ? 64 : 78) * (part === 'layer' ? 0.85 : 1);
    const seat = seatOf(scene, part, sound, setup);
    const voicing = voiceChord(seat, harmony, scene.bar.key, voicings[part]);
    lastKeys({ seat, harmony, key: scene.bar.key, voicing }).forEach((key, voice, { length }) => {
      const startPulse = entryPulse(scene, sound, voice, length);
      notes.push({ part, key, velocity: velocityOf(level, scene, random), startPulse, pulses: pulses - startPulse });
    });
  }
  return notes;
}
