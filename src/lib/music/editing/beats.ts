import { beatsInBar, isCompound } from '../meter';
import type { Meter } from '../meter';
import type { ChordSlot } from '../song';

export const MAX_TYPED_CHORDS = 4;

function wholeBeats(meter: Meter): number[] {
  return Array.from({ length: beatsInBar(meter) }, (_, index) => index + 1);
}

/** Chart links carry a change between beats only in a halved 3/4 bar, or in a bar with more chords than beats. */
function fitsBar(beats: readonly number[], meter: Meter): boolean {
  const count = beatsInBar(meter);
  if (beats.some((beat) => beat >= count + 1)) return false;
  if (beats.every(Number.isInteger)) return true;
  return beats[0] === 1 && (beats.length > count || (meter === '3/4' && beats.length === 2 && beats[1] === 2.5));
}

function ascending(beats: readonly number[]): number[] {
  return [...new Set(beats)].sort((a, b) => a - b);
}

/** Where the cursor can rest in a bar: on each beat, each symbol, and each half beat that can take a chord. */
export function beatStops(slots: readonly ChordSlot[], meter: Meter): number[] {
  const taken = slots.map(({ beat }) => beat);
  const halves = wholeBeats(meter)
    .map((beat) => beat + 0.5)
    .filter((half) => taken.length < MAX_TYPED_CHORDS && fitsBar(ascending([...taken, half]), meter));
  return ascending([...wholeBeats(meter), ...taken, ...halves]);
}

/** The closest spacing of `count` chords from beat 1: on beats where they suffice, with the last ones halved where not. */
function packedBeats(count: number, meter: Meter): number[] {
  const beats = beatsInBar(meter);
  const indices = Array.from({ length: count }, (_, index) => index);
  if (count > beats * 2) return indices.map((index) => 1 + (index * beats) / count);
  if (count > beats) return indices.map((index) => 1 + Math.min(index, beats - (count - index) / 2));
  return indices.map((index) => 1 + index * (isCompound(meter) && count * 3 <= beats ? 3 : 1));
}

function onBeats(slots: readonly ChordSlot[], beats: readonly number[]): ChordSlot[] {
  return slots.map((slot, index) => (slot.beat === beats[index] ? slot : { ...slot, beat: beats[index] }));
}

/** Moves symbols onto beats that the bar can hold, keeping them all and their order. */
export function settleBeats(slots: readonly ChordSlot[], meter: Meter): ChordSlot[] {
  const count = beatsInBar(meter);
  if (fitsBar(slots.map(({ beat }) => beat), meter)) return [...slots];
  if (slots.length > count) return onBeats(slots, packedBeats(slots.length, meter));
  let previous = 0;
  const nudge = ({ beat }: ChordSlot, index: number): number =>
    (previous = Math.min(Math.max(Math.ceil(beat), previous + 1), count - (slots.length - 1 - index)));
  return onBeats(slots, slots.map(nudge));
}

/** The same symbols at the same share of a bar in another meter. */
export function rescaleBeats(slots: readonly ChordSlot[], from: Meter, to: Meter): ChordSlot[] {
  if (slots.length > beatsInBar(to)) return onBeats(slots, packedBeats(slots.length, to));
  const scaled = slots.map(({ beat }) => 1 + Math.ceil(((beat - 1) * beatsInBar(to)) / beatsInBar(from)));
  const distinct = scaled.map((beat, index) => (beat === scaled[index - 1] ? beat - 0.25 : beat));
  return settleBeats(onBeats(slots, distinct), to);
}

/** A beat for one more chord: halfway through the last one, or else the last beat once the others close up. */
export function roomForChord(slots: readonly ChordSlot[], meter: Meter): { slots: ChordSlot[]; beat: number } {
  const count = beatsInBar(meter);
  const last = slots[slots.length - 1]?.beat ?? 1;
  const unit = isCompound(meter) && (slots.length + 1) * 3 <= count ? 3 : 1;
  const halfway = Math.ceil(last + Math.ceil((count + 1 - last) / 2 / unit) * unit);
  if (halfway <= count) return { slots: [...slots], beat: halfway };
  const beats = packedBeats(slots.length + 1, meter);
  const closedUp = beats.slice(0, -1);
  return { slots: fitsBar(closedUp, meter) ? onBeats(slots, closedUp) : [...slots], beat: beats[slots.length] };
}
