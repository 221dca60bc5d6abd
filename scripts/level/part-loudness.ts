import { arrangeBar, OPENING_STATE } from '@/lib/band/arrange';
import type { Note } from '@/lib/band/note';
import type { Part } from '@/lib/band/sounds';
import { pulsesInBar } from '@/lib/music/meter';
import { playedBars } from '@/lib/music/passes';
import { velocityGain } from '@/lib/sampler/levels';
import type { Arrangement } from '@/lib/sampler/renderer';
import { STROKES } from '@/lib/sampler/strokes';

import { gatedLoudness, LOUDNESS_HOP_SECONDS } from './gated-loudness';
import type { EnergyCurve } from './note-energy';

const LONGEST_STROKE_SECONDS = 3.5;
/** The room's energy against the dry sound's at its default setting, and what is left of it after each hop. */
const ROOM_SHARES: Record<Part, number> = { chords: 0.05, layer: 0.08, bass: 0.002, drums: 0.02 };
const ROOM_DECAY = 0.27;

/** The performance's notes, timed in pulses from its start, each lasting as long as the mixer would let it. */
export function heardNotes({ plan, style, setup }: Arrangement): Note[] {
  const bars = [...playedBars(plan)];
  const notes: Note[] = [];
  let state = OPENING_STATE;
  let barPulse = 0;
  for (const [index, bar] of bars.entries()) {
    const played = arrangeBar({ bar, nextBar: bars[index + 1] ?? null, style, setup }, state);
    for (const note of played.notes) notes.push({ ...note, startPulse: barPulse + note.startPulse });
    state = played.state;
    barPulse += pulsesInBar(bar.meter);
  }

  const ringing = new Map<string, Note[]>();
  const cut = (note: Note, pulse: number): void => void (note.pulses = Math.min(note.pulses, pulse - note.startPulse));
  return notes
    .sort((a, b) => a.startPulse - b.startPulse)
    .filter((note) => {
      const stroke = note.part === 'drums' ? STROKES.get(note.key) : undefined;
      const earlier = ringing.get(note.part + note.key) ?? [];
      if (note.isTied && earlier.length) {
        earlier[0].pulses = note.startPulse + note.pulses - earlier[0].startPulse;
        return false;
      }
      if (stroke && !stroke.isHeld) note.pulses = Infinity;
      for (const silenced of earlier.splice(stroke?.overlap ?? 0)) cut(silenced, note.startPulse);
      if (stroke?.chokedKey)
        for (const choked of ringing.get(note.part + stroke.chokedKey) ?? []) cut(choked, note.startPulse);
      ringing.set(note.part + note.key, [note, ...earlier]);
      return true;
    });
}

/**
 * One part's loudness in LUFS, from the sum of its notes' energies.
 * Rendering every sound in every style at every tempo would take several minutes.
 */
export function partLoudness(notes: Note[], curves: EnergyCurve[], releaseSeconds: number, tempo: number): number {
  const pulseSeconds = 60 / tempo;
  const powers: number[] = [];
  notes.forEach(({ startPulse, pulses, velocity }, index) => {
    const start = startPulse * pulseSeconds;
    // A straight fade gives off a third of the energy of a held note.
    const seconds = pulses === Infinity ? LONGEST_STROKE_SECONDS : pulses * pulseSeconds + releaseSeconds / 3;
    const scale = velocityGain(velocity) ** 2 / LOUDNESS_HOP_SECONDS;
    for (let hop = Math.floor(start / LOUDNESS_HOP_SECONDS), before = 0, elapsed = 0; elapsed < seconds; hop++) {
      elapsed = Math.min(seconds, (hop + 1) * LOUDNESS_HOP_SECONDS - start);
      const energy = curves[index](elapsed);
      while (powers.length <= hop) powers.push(0);
      powers[hop] += (energy - before) * scale;
      before = energy;
    }
  });
  // The room fills short rests, which decides whether the loudness gate counts them.
  const share = ROOM_SHARES[notes[0].part] * (1 - ROOM_DECAY);
  let room = 0;
  return gatedLoudness(
    powers.map((power) => {
      const heard = power + room;
      room = room * ROOM_DECAY + power * share;
      return heard;
    }),
  );
}
