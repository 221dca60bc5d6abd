import type { BandSetup } from '@/lib/band/band-setup';
import { COUNT_IN_KEY } from '@/lib/band/drum-keys';
import type { Note } from '@/lib/band/note';
import type { Part } from '@/lib/band/sounds';

import { type Strip, stripOf } from './strip';
import { STROKES } from './strokes';

/**
 * Each seat is a mono bus. The kit takes two, so that it has a width.
 * The first `BUSY_SEATS` nearly always play; the others cost nothing while they rest.
 */
export const SEAT_PARTS: readonly Part[] = ['chords', 'bass', 'drums', 'drums', 'layer', 'drums'];
export const BUSY_SEATS = 4;
const [CHORDS, BASS, KIT_LEFT, KIT_RIGHT, LAYER, COUNT_IN] = SEAT_PARTS.map((_, seat) => seat);

const PITCHED_SEATS = { chords: [CHORDS], bass: [BASS], layer: [LAYER] };
const KIT_SEATS = { left: [KIT_LEFT], middle: [KIT_LEFT, KIT_RIGHT], right: [KIT_RIGHT] };
const KIT_WIDTH = 0.35;
const COUNT_IN_STRIP: Strip = { left: 1, right: 1, send: 0.04, lows: 1, highs: 1 };

/** A stroke in the middle of the kit plays on both of its seats at this gain, which keeps its power. */
export const SHARED_GAIN = 0.5 / Math.cos((KIT_WIDTH * Math.PI) / 4);

export function isCountIn({ part, key }: Note): boolean {
  return part === 'drums' && key === COUNT_IN_KEY;
}

export function seatsOf(note: Note): number[] {
  if (note.part !== 'drums') return PITCHED_SEATS[note.part];
  return isCountIn(note) ? [COUNT_IN] : KIT_SEATS[STROKES.get(note.key)?.side ?? 'middle'];
}

export function stripsOf({ parts }: BandSetup): Strip[] {
  return SEAT_PARTS.map((part, seat) => {
    if (seat === COUNT_IN) return COUNT_IN_STRIP;
    return stripOf(part, parts[part], seat === KIT_LEFT ? -KIT_WIDTH : seat === KIT_RIGHT ? KIT_WIDTH : 0);
  });
}
