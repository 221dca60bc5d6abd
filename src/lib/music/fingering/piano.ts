import { qualityOf } from '../chord-table';
import { mod12 } from '../pitch';
import type { Harmony } from '../played-bar';
import { chordTones } from './chord-tones';

export interface PianoNote {
  /** A MIDI note. */
  key: number;
  hand: 'left' | 'right';
  /** 1 (thumb) to 5. */
  finger: number;
}

/** From the lowest note up. */
export type PianoVoicing = PianoNote[];

const MIDDLE_C = 60;
const RIGHT_HAND_NOTES = 4;

/**
 * The chord in each close position of the right hand, root position first. The left hand takes a
 * slash bass, and the root of a chord too large for one hand.
 */
export function pianoVoicingsFor({ root, quality, bass }: Harmony): PianoVoicing[] {
  const { intervals } = qualityOf(quality);
  const isRootless = intervals.length >= RIGHT_HAND_NOTES;
  const tones = isRootless ? upperTones(quality) : [0, ...intervals];
  const pitches = tones.map(mod12).sort((a, b) => a - b);
  const slashBass = bass === root ? null : bass;
  const leftPitches = [...(slashBass === null ? [] : [slashBass]), ...(isRootless ? [root] : [])];

  // Without its root, the usual first voicing is built on the third.
  const first = isRootless ? pitches.indexOf(mod12(tones[0])) : 0;
  return pitches.map((_, turn) => {
    const lowest = pitches[(first + turn) % pitches.length];
    const bottomKey = MIDDLE_C + mod12(root + lowest);
    const keys = pitches.map((pitch) => bottomKey + mod12(pitch - lowest)).sort((a, b) => a - b);
    const fingers = rightHandFingers(keys);
    const right = keys.map((key, index): PianoNote => ({ key, hand: 'right', finger: fingers[index] }));
    return [...leftHand(leftPitches, bottomKey), ...right];
  });
}

/** The tones above the root; where there are too many, the plain fifth goes first. */
function upperTones(quality: string): number[] {
  const { intervals } = qualityOf(quality);
  const dropped = chordTones(quality).optional.slice(0, intervals.length - RIGHT_HAND_NOTES);
  return intervals.filter((interval) => !dropped.includes(interval));
}

function leftHand(pitches: number[], belowKey: number): PianoNote[] {
  const below = (pitch: number, key: number): number => key - 1 - mod12(key - 1 - pitch);
  if (pitches.length === 0) return [];
  const top = below(pitches[pitches.length - 1], belowKey - 2);
  if (pitches.length === 1) return [{ key: top, hand: 'left', finger: 5 }];
  const bottom = below(pitches[0], top);
  return [{ key: bottom, hand: 'left', finger: 5 }, { key: top, hand: 'left', finger: top - bottom > 4 ? 1 : 3 }];
}

function rightHandFingers(keys: number[]): number[] {
  const topGap = keys[keys.length - 1] - keys[keys.length - 2];
  const bottomGap = keys[1] - keys[0];
  if (keys.length === 2) return [1, topGap > 5 ? 5 : 4];
  if (keys.length === 3) {
    if (topGap > 4 && topGap > bottomGap) return [1, 2, 5];
    return [1, topGap < 3 ? 4 : 3, 5];
  }
  return [1, 2, topGap < 3 ? 4 : 3, 5];
}
