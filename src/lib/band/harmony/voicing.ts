import { qualityOf } from '@/lib/music/chord-table';
import type { Key } from '@/lib/music/key';
import type { Harmony } from '@/lib/music/played-bar';
import type { Sound } from '../sounds';
import { chooseGrip } from './grip-choice';
import { scaleOf } from './scale';
import { shapesOf } from './shapes';
import type { Colours } from './shapes';
import { movement } from './spacing';

/** How one chord player voices. */
export interface Seat {
  sound: Sound;
  voices: number;
  /** The key round which the voicings stay. */
  centre: number;
  isLush: boolean;
  isLayer: boolean;
  /** A guitar keeps to small grips on its top four strings. */
  isOnTopStrings: boolean;
  /** There is no neck below the open position, so a fretted instrument gets lower by leaving its top string out. */
  isOnLowStrings: boolean;
}

/** Below this the bass plays. */
const LOWEST_CHORD_KEY = 45;
/** Below this, any tone but the root or the fifth sounds like another bass note. */
const LOWEST_COLOUR_KEY = 49;
const FLAW_OF_LOW_COLOUR = 1.2;
const PULL_TO_CENTRE = 0.025;
const PLAIN: Colours = { hasNinth: false, hasThirteenth: false };
/** Any other chord either names its ninth or would be changed by one. */
const TAKES_NINTH = ['^7', '^', '6', '-7', '-6', '-^7', '7', '7#11', '^7#11', '7sus'];
const TAKES_THIRTEENTH = ['7', '9', '7sus', '9sus'];

function coloursOf(harmony: Harmony, key: Key): Colours {
  if (harmony.bass !== null) return PLAIN;
  const { id } = qualityOf(harmony.quality);
  const { steps } = scaleOf(harmony, key);
  return { hasNinth: TAKES_NINTH.includes(id) && steps[1] === 2, hasThirteenth: TAKES_THIRTEENTH.includes(id) && steps[5] === 9 };
}

/**
 * The voicing that moves least from `previous` while staying near the seat's register; for a fretted
 * instrument, in string order. `isRestless` asks for another voicing than the one that is held.
 */
export function voiceChord(
  seat: Seat, harmony: Harmony, key: Key, previous: readonly number[], isRestless = false,
): readonly number[] {
  const { sound, centre } = seat;
  const colours = seat.isLush ? coloursOf(harmony, key) : PLAIN;
  if (sound.fretboard) return chooseGrip(seat, sound.fretboard, harmony, colours, previous, isRestless);

  const lowest = Math.max(LOWEST_CHORD_KEY, sound.range[0]);
  const shapes = shapesOf(harmony.quality, seat.voices, colours);
  let best = { offsets: shapes[0].offsets, root: 0, cost: Infinity };
  for (let index = 0; index < shapes.length && shapes[index].flaw < best.cost; index++) {
    const { offsets, mean, lowestRoot, flaw } = shapes[index];
    const floor = Math.max(lowestRoot, lowest - offsets[0], centre - mean - 12);
    const first = harmony.root + 12 * Math.ceil((floor - harmony.root) / 12);
    for (let root = first; root <= first + 12 && root + offsets[offsets.length - 1] <= sound.range[1]; root += 12) {
      const stray = root + mean - centre;
      const isColourLow = root + offsets[0] < LOWEST_COLOUR_KEY && offsets[0] !== 0 && offsets[0] !== 7;
      const standing = flaw + PULL_TO_CENTRE * stray * stray + (isColourLow ? FLAW_OF_LOW_COLOUR : 0);
      if (standing >= best.cost) continue;
      const moved = movement(previous, offsets, root);
      const cost = standing + (isRestless && moved === 0 ? 2 : moved);
      if (cost < best.cost) best = { offsets, root, cost };
    }
  }
  return best.offsets.map((offset) => best.root + offset);
}
