import type { BandSetup } from '@/lib/band/band-setup';
import { DRUM_GROUPS } from '@/lib/band/drum-keys';
import type { DrumGroup } from '@/lib/band/drum-keys';
import { soundOf } from '@/lib/band/sounds';
import type { Part } from '@/lib/band/sounds';

/** The levels that can be heard in the chosen kit. Hand percussion has no kick, snare, hi-hat or cymbals. */
export function kitGroupsOf({ parts: { drums } }: BandSetup): readonly DrumGroup[] {
  return drums.soundId !== null && soundOf(drums.soundId).technique === 'hands' ? ['percussion'] : DRUM_GROUPS;
}

/** A level that was turned off in one kit can silence the whole of the next. */
export function isKitLevelledOff(part: Part, setup: BandSetup): boolean {
  return part === 'drums' && kitGroupsOf(setup).every((group) => setup.drumLevels[group] === 0);
}
