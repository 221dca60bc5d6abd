import { type Part, soundOf } from '@/lib/band/sounds';

import type { Bank } from './bank';
import { ENERGY_SECONDS, zoneIndex } from './bank-file';
import { LOUDNESS_HOP_SECONDS } from './gated-loudness';
import { MASKING_VOICES } from './lane';
import { velocityGain } from './levels';
import type { HeardNote } from './rehearsal';
import ROOM_GAINS from './room-gains.json';

/** The room's energy against the dry sound's at its default setting, and what is left of it after each hop. */
const ROOM_SHARES: Record<Part, number> = { chords: 0.05, layer: 0.08, bass: 0.002, drums: 0.02 };
const ROOM_DECAY = 0.27;
/** A note is followed until a second would add less than this share to its energy. */
const SPENT_SHARE = 0.001;
/** The mean power of a straight fade in each third of it. */
const FADE_POWERS = [19 / 27, 7 / 27, 1 / 27];
/** A silenced note dies away quickly, giving off as much as it would in this time. */
const CUT_SECONDS = 0.008;

/** Past the last age it goes on at the same rate, as an organ's tied note does. */
function energyAt(energies: number[], age: number): number {
  let point = 1;
  while (ENERGY_SECONDS[point] < age && point < energies.length - 1) point++;
  const share = (age - ENERGY_SECONDS[point - 1]) / (ENERGY_SECONDS[point] - ENERGY_SECONDS[point - 1]);
  return energies[point - 1] + (energies[point] - energies[point - 1]) * share;
}

/** Spreads what a note gives off between two times over the hops in which it sounds. */
function addStretch(powers: number[], energies: number[], start: number, from: number, to: number, power: number): void {
  let before = energyAt(energies, from - start);
  for (let hop = Math.floor(from / LOUDNESS_HOP_SECONDS), time = from; time < to; hop++) {
    const until = Math.min(to, (hop + 1) * LOUDNESS_HOP_SECONDS);
    if (until <= time) continue;
    const energy = energyAt(energies, until - start);
    while (powers.length <= hop) powers.push(0);
    powers[hop] += ((energy - before) * power) / LOUDNESS_HOP_SECONDS;
    if (until - time > 0.001 && energy - before <= SPENT_SHARE * energy * (until - time)) return;
    before = energy;
    time = until;
  }
}

/** When the mixer hurries the fade of a note under the newer ones. */
function maskedAt(notes: HeardNote[], index: number): number {
  if (notes[index].end === Infinity) return Infinity;
  let newer = index + MASKING_VOICES;
  while (newer < notes.length && notes[newer].start < notes[index].end) newer++;
  return notes[newer]?.start ?? Infinity;
}

/**
 * By key, the power of a note in the room against what `ROOM_SHARES` gives it. The room reinforces some pitches by 3 dB
 * and thins others, which does not even out in a part that stays on one chord.
 */
function resonances(part: Part, soundId: string): number[] {
  const tenthsDb = (ROOM_GAINS as Record<string, number[] | undefined>)[`${part} ${soundId}`] ?? [];
  const [lowest] = soundOf(soundId).range;
  return Array<number>(lowest).fill(1).concat(tenthsDb.map((gain) => 10 ** (gain / 100) / (1 + ROOM_SHARES[part])));
}

/** One part's loudness-weighted power in each hop, from its notes' energies, so that nothing is decoded or mixed. */
export function partPowers(bank: Bank, part: Part, soundId: string, notes: HeardNote[]): number[] {
  const { zones, releaseSeconds } = bank.sound(soundId);
  const resonanceByKey = resonances(part, soundId);
  const powers: number[] = [];
  const thirdSeconds = releaseSeconds / FADE_POWERS.length;
  notes.forEach(({ key, velocity, start, end, cut }, index) => {
    const energies = zones[zoneIndex(zones, key, velocity)]?.energies;
    if (!energies) return;
    const power = velocityGain(velocity) ** 2 * (resonanceByKey[key] ?? 1);
    const last = Math.min(cut, maskedAt(notes, index)) + CUT_SECONDS;
    addStretch(powers, energies, start, start, Math.min(end, last), power);
    for (let third = 0, from = end; third < FADE_POWERS.length && from < last; third++, from += thirdSeconds) {
      addStretch(powers, energies, start, from, Math.min(from + thirdSeconds, last), power * FADE_POWERS[third]);
    }
  });
  // The room fills short rests, which decides whether the loudness gate counts them.
  const share = ROOM_SHARES[part] * (1 - ROOM_DECAY);
  let room = 0;
  return powers.map((power) => {
    const before = room;
    room = room * ROOM_DECAY + power * share;
    return power + (before + room) / 2;
  });
}
