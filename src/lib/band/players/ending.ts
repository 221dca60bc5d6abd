import type { BandSetup } from '../band-setup';
import { voiceChord } from '../harmony/voicing';
import type { Note } from '../note';
import { randomFor } from '../scene';
import type { Scene } from '../scene';
import { soundOf } from '../sounds';
import { riffRoot } from './bass-line';
import { soundBlows } from './drums';
import type { Blow } from './kits';
import { seatOf } from './seat';
import type { ChordPart } from './seat';
import { pulsesOf, velocityOf } from './touch';

/** A bar at a fast tempo is too short for a last chord. */
const SHORTEST_HOLD_SECONDS = 2;
const ROLL_SECONDS = 0.018;
const SWELL_STROKES = 6;

/** A crash, or in a quiet style a short cymbal roll that dies away. */
function lastBlows({ groove, pulses }: Scene): Blow[] {
  if (groove.fills !== 'soft') {
    return [{ drum: 'crash', at: 0, level: groove.isLush ? 84 : 100 }, { drum: 'kick', at: 0, level: 92 }];
  }
  const roll = Array.from({ length: SWELL_STROKES }, (_, index): Blow => (
    { drum: 'ride', at: (index + 1) / 3, level: 52 - 5 * index }
  ));
  return [{ drum: 'crash', at: 0, level: 54 }, { drum: 'kick', at: 0, level: 60 }, ...roll.filter(({ at }) => at < pulses - 0.1)];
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
    voiceChord(seatOf(scene, part, sound, setup), harmony, scene.bar.key, voicings[part]).forEach((key, voice, { length }) => {
      const startPulse = sound.technique === 'sustain' ? 0 : pulsesOf((ROLL_SECONDS * voice) / length, scene);
      notes.push({ part, key, velocity: velocityOf(level, scene, random), startPulse, pulses: pulses - startPulse });
    });
  }
  return notes;
}
