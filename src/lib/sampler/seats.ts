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
const [CHORDS, BASS, KIT_MIDDLE, KIT_SIDE, LAYER, COUNT_IN] = SEAT_PARTS.map((_, seat) => seat);

const PITCHED_SEATS = { chords: CHORDS, bass: BASS, layer: LAYER };
const SIDES = { [KIT_MIDDLE]: -0.15, [KIT_SIDE]: 0.25 };
const COUNT_IN_STRIP: Strip = { left: 1, right: 1, send: 0.03, lows: 1, highs: 1 };

export function isCountIn({ part, key }: Note): boolean {
  return part === 'drums' && key === COUNT_IN_KEY;
}

export function seatOf(note: Note): number {
  if (note.part !== 'drums') return PITCHED_SEATS[note.part];
  if (isCountIn(note)) return COUNT_IN;
  return STROKES.get(note.key)?.isAside ? KIT_SIDE : KIT_MIDDLE;
}

export function stripsOf({ parts }: BandSetup): Strip[] {
  return SEAT_PARTS.map((part, seat) => {
    if (seat === COUNT_IN) return COUNT_IN_STRIP;
    return stripOf(part, parts[part], SIDES[seat] ?? 0);
  });
}
