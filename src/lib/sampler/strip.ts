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

/** The room is dark, so cymbals must send more for the same effect. */
const FULL_ROOM_SENDS: Record<Part, number> = { chords: 0.17, layer: 0.17, bass: 0.17, drums: 0.25 };

/** Each part's tone tilts about the middle of its spectrum, and gives back the loudness that either extreme adds. */
const TILTS: Record<Part, { pivotHz: number; lowsDb: number; highsDb: number; excessDb: number }> = {
  chords: { pivotHz: 1400, lowsDb: 2, highsDb: 9, excessDb: 1.5 },
  layer: { pivotHz: 1400, lowsDb: 2, highsDb: 9, excessDb: 1.5 },
  bass: { pivotHz: 500, lowsDb: 1.5, highsDb: 9, excessDb: 1.2 },
  drums: { pivotHz: 3000, lowsDb: 3.5, highsDb: 4.5, excessDb: 1.2 },
};

/** `side` (-1 to 1) sets a bus off from its part's place, less so as the part nears an edge. */
export function stripOf(part: Part, { volume, pan, tone, room }: PartSetup, side: number): Strip {
  const gain = levelGain(volume);
  const place = pan / 100 + side * (1 - Math.abs(pan) / 100);
  const angle = ((place + 1) * Math.PI) / 4;
  const { lowsDb, highsDb, excessDb } = TILTS[part];
  const lean = tone / 100;
  return {
    left: gain * Math.cos(angle),
    right: gain * Math.sin(angle),
    send: (gain * FULL_ROOM_SENDS[part] * room) / 100,
    lows: 10 ** ((-lowsDb * lean - excessDb * lean ** 2) / 20),
    highs: 10 ** ((highsDb * lean - excessDb * lean ** 2) / 20),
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
    low += pull * (sample - low) + 1e-25;
    bus[i] = sample * highs + low * extraLows;
  }
  return low;
}
