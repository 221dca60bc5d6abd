import type { Part } from '@/lib/band/sounds';

import { type BakedSound, ENERGY_SECONDS, zoneIndex } from './bank-file';
import { gatedLoudness, LOUDNESS_HOP_SECONDS } from './gated-loudness';
import { velocityGain } from './levels';
import type { HeardNote } from './rehearsal';

/** The room's energy against the dry sound's at its default setting, and what is left of it after each hop. */
const ROOM_SHARES: Record<Part, number> = { chords: 0.05, layer: 0.08, bass: 0.002, drums: 0.02 };
const ROOM_DECAY = 0.27;
/** A note is followed until this share of its energy is spent. */
const SPENT_SHARE = 0.995;

/** Spreads a note's energy over the hops in which it sounds. */
function addNote(powers: number[], energies: number[], { start, velocity }: HeardNote, seconds: number): void {
  const scale = velocityGain(velocity) ** 2 / LOUDNESS_HOP_SECONDS;
  const spent = SPENT_SHARE * energies[energies.length - 1];
  const end = Math.min(seconds, ENERGY_SECONDS[ENERGY_SECONDS.length - 1]);
  let point = 1;
  for (let hop = Math.floor(start / LOUDNESS_HOP_SECONDS), before = 0, age = 0; age < end && before < spent; hop++) {
    age = Math.min(end, (hop + 1) * LOUDNESS_HOP_SECONDS - start);
    while (ENERGY_SECONDS[point] < age) point++;
    const share = (age - ENERGY_SECONDS[point - 1]) / (ENERGY_SECONDS[point] - ENERGY_SECONDS[point - 1]);
    const energy = energies[point - 1] + (energies[point] - energies[point - 1]) * share;
    while (powers.length <= hop) powers.push(0);
    powers[hop] += (energy - before) * scale;
    before = energy;
  }
}

/** One part's loudness in LUFS, from the sum of its notes' energies, so that nothing has to be decoded or mixed. */
export function partLoudness(part: Part, { zones, releaseSeconds }: BakedSound, notes: HeardNote[]): number {
  const powers: number[] = [];
  for (const note of notes) {
    const zone = zones[zoneIndex(zones, note.key, note.velocity)];
    // A straight fade gives off a third of the energy of a held note.
    if (zone) addNote(powers, zone.energies, note, note.end - note.start + releaseSeconds / 3);
  }
  // The room fills short rests, which decides whether the loudness gate counts them.
  const share = ROOM_SHARES[part] * (1 - ROOM_DECAY);
  let room = 0;
  return gatedLoudness(
    powers.map((power) => {
      const heard = power + room;
      room = room * ROOM_DECAY + power * share;
      return heard;
    }),
  );
}
