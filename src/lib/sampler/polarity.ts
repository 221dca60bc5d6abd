import type { Note } from '@/lib/band/note';
import { seededRandom } from '@/lib/music/random';

/**
 * Recordings all start in step, so the overtones that two keys share would add up or cancel in the same way at every
 * stroke, and a chord would be up to 1.5 dB off the sum of its notes. On an instrument that is a matter of chance.
 * Chance evens out slowly, so a repeated stroke also turns a fifth over at every bar, and an octave at every second one.
 */
export function polarityOf({ part, key, startPulse }: Note, barSerial: number): 1 | -1 {
  if (part !== 'chords' && part !== 'layer') return 1;
  const drawn = seededRandom(barSerial >> 2, Math.round(2 * startPulse), key)() < 0.5 ? 1 : 0;
  // Keys a fifth apart differ in their lowest bit, and keys an octave apart in their third.
  const turned = (key & barSerial) ^ ((key >> 2) & (barSerial >> 1));
  return (drawn ^ turned) & 1 ? -1 : 1;
}
