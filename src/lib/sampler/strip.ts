import type { PartSetup } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';

import { SAMPLE_RATE } from './audio-format';
import { levelGain } from './levels';

/** What a part's controls make of its bus: gains to each side and to the room, and gains below and above the pivot. */
export interface Strip {
  readonly left: number;
  readonly right: number;
  readonly send: number;
  readonly lows: number;
  readonly highs: number;
}

const FULL_ROOM_SEND = 0.26;

/** Each part's tone tilts about the middle of its spectrum, so that its loudness barely moves. */
const TILTS: Record<Part, { pivotHz: number; lowsDb: number; highsDb: number }> = {
  chords: { pivotHz: 1400, lowsDb: 2, highsDb: 9 },
  layer: { pivotHz: 1400, lowsDb: 2, highsDb: 9 },
  bass: { pivotHz: 500, lowsDb: 1.5, highsDb: 9 },
  drums: { pivotHz: 3000, lowsDb: 3, highsDb: 5 },
};

/** `side` (-1 to 1) sets a bus off from its part's place, less so as the part nears an edge. */
export function stripOf(part: Part, { volume, pan, tone, room }: PartSetup, side: number): Strip {
  const gain = levelGain(volume);
  const place = pan / 100 + side * (1 - Math.abs(pan) / 100);
  const angle = ((place + 1) * Math.PI) / 4;
  const { lowsDb, highsDb } = TILTS[part];
  return {
    left: gain * Math.cos(angle),
    right: gain * Math.sin(angle),
    send: (gain * FULL_ROOM_SEND * room) / 100,
    lows: 10 ** ((-lowsDb * tone) / 2000),
    highs: 10 ** ((highsDb * tone) / 2000),
  };
}

/** The strip that lies `share` (0 to 1) of the way to another. */
export function blendStrips(from: Strip, to: Strip, share: number): Strip {
  return {
    left: from.left + (to.left - from.left) * share,
    right: from.right + (to.right - from.right) * share,
    send: from.send + (to.send - from.send) * share,
    lows: from.lows + (to.lows - from.lows) * share,
    highs: from.highs + (to.highs - from.highs) * share,
  };
}

/** Applies the strip's tone in place. Takes and returns the state of its low-pass filter. */
export function tilt(bus: Float32Array, from: number, to: number, part: Part, strip: Strip, state: number): number {
  const pull = 1 - Math.exp((-2 * Math.PI * TILTS[part].pivotHz) / SAMPLE_RATE);
  const { highs } = strip;
  const extraLows = strip.lows - highs;
  let low = state;
  for (let i = from; i < to; i++) {
    const sample = bus[i];
    // The tiny constant spares the processor denormal numbers in a rest.
    low += pull * (sample - low) + 1e-9;
    bus[i] = sample * highs + low * extraLows;
  }
  return low;
}
