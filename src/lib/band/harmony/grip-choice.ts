import { familiarGrips } from '@/lib/music/fingering/familiar-shapes';
import type { Fretboard } from '@/lib/music/fingering/fretboards';
import { gripsFor } from '@/lib/music/fingering/grips';
import { mod12 } from '@/lib/music/pitch';
import type { Harmony } from '@/lib/music/played-bar';
import { definingTones, shapesOf } from './shapes';
import type { Colours } from './shapes';
import { LOW_STRINGS, smallGrips, TOP_STRINGS } from './small-grips';
import { lowestClearKey, meanKey, movement } from './spacing';
import type { Seat } from './voicing';

const PULL_TO_CENTRE = 0.12;
const FLAW_OF_MUD = 100;
const LIKING_FOR_COLOUR = 0.8;
const FEWEST_LOW_STRINGS = 3;
const WITH_NINTH: Record<string, string> = { '7': '9', '-7': '-9', '6': '69', '^7': '^9', '7sus': '9sus' };
const WITH_THIRTEENTH: Record<string, string> = { 7: '13' };

/** The lower string of the first muddy pair, or -1. */
function muddyString(keys: readonly number[]): number {
  return keys.findIndex((key, string) => string + 1 < keys.length && key < lowestClearKey(Math.abs(keys[string + 1] - key)));
}

/** Damps strings, as a player would, until the grip is clear and no fuller than the seat asks. */
function damped(grip: readonly number[], harmony: Harmony, { voices, isLayer, isLush, isOnLowStrings }: Seat): number[] {
  const keys = [...grip];
  const needed = definingTones(harmony.quality, voices).map((tone) => mod12(harmony.root + tone));
  const isDoubled = (string: number): boolean => keys.some((key, other) => other !== string && mod12(key - keys[string]) === 0);
  const isSpare = (string: number): boolean => isDoubled(string) || !needed.includes(mod12(keys[string]));
  const dampOneOf = (strings: number[]): boolean => {
    const string = (isLayer ? undefined : strings.find(isDoubled)) ?? strings.find(isSpare);
    return string !== undefined && keys.splice(string, 1).length > 0;
  };

  for (let muddy = muddyString(keys); muddy >= 0 && dampOneOf([muddy + 1, muddy]); ) muddy = muddyString(keys);
  while (keys.length > voices) {
    const [lowest, ...upper] = keys.keys();
    if (!dampOneOf(isLayer ? [lowest, ...upper] : [...(isLush ? upper : upper.reverse()), lowest])) break;
  }
  if (isOnLowStrings && keys.length > FEWEST_LOW_STRINGS) dampOneOf([keys.length - 1]);
  return keys;
}

interface Choice {
  keys: number[];
  mean: number;
  flaw: number;
}

const MOST_CHORDS_KNOWN = 2000;
const known = new Map<string, Choice[]>();

/** The grips of the diagrams, and the well-known ninth and thirteenth shapes where the chord may take those tones. */
function wholeGrips(seat: Seat, fretboard: Fretboard, harmony: Harmony, colours: Colours): Omit<Choice, 'mean'>[] {
  const plain = gripsFor(fretboard, harmony).map(({ keys }, rank) => (
    { keys: damped(keys, harmony, seat), flaw: seat.isLayer ? 0 : rank * (seat.isLush ? 0.15 : 0.5) }
  ));
  const qualities = fretboard === 'guitar' && colours.hasNinth
    ? [WITH_NINTH[harmony.quality], colours.hasThirteenth && WITH_THIRTEENTH[harmony.quality]]
    : [];
  return plain.concat(qualities.flatMap((quality) => (quality ? { ...harmony, quality } : [])).flatMap((coloured) => (
    familiarGrips(fretboard, coloured).map(({ keys }) => ({ keys: damped(keys, coloured, seat), flaw: -LIKING_FOR_COLOUR }))
  )));
}

/** The root under the chord's defining tones, as a big band's guitarist plays it. */
function shells({ root, quality }: Harmony): Omit<Choice, 'mean'>[] {
  const shapes = shapesOf(quality, FEWEST_LOW_STRINGS, { hasNinth: false, hasThirteenth: false });
  return smallGrips(root, shapes.filter(({ offsets }) => offsets[0] === 0), LOW_STRINGS);
}

function choicesFor(seat: Seat, fretboard: Fretboard, harmony: Harmony, colours: Colours): Choice[] {
  const { voices, isLayer, isLush, isOnTopStrings, isOnLowStrings } = seat;
  // Only a guitar's low strings reach far enough for a slash bass to matter.
  const bass = fretboard === 'guitar' && !isLayer && !isOnTopStrings ? harmony.bass : null;
  const { root, quality } = harmony;
  const { hasNinth, hasThirteenth } = colours;
  const id = [
    fretboard, root, quality, bass, voices, isLayer, isLush, isOnTopStrings, isOnLowStrings, hasNinth, hasThirteenth,
  ].join();
  let choices = known.get(id);
  if (!choices) {
    const small = isOnTopStrings ? smallGrips(root, shapesOf(quality, voices, colours), TOP_STRINGS) : [];
    const grips = small.length > 0 ? small : wholeGrips(seat, fretboard, { root, quality, bass }, colours);
    const hasShells = fretboard === 'guitar' && isOnLowStrings && voices >= FEWEST_LOW_STRINGS && bass === null;
    choices = grips.concat(hasShells ? shells(harmony) : []).map(({ keys, flaw }) => (
      { keys, mean: meanKey(keys), flaw: flaw + (muddyString(keys) < 0 ? 0 : FLAW_OF_MUD) }
    ));
    if (known.size >= MOST_CHORDS_KNOWN) known.clear();
    known.set(id, choices);
  }
  return choices;
}

/** The strings to strike, in the order of a down-stroke, of the grip that lies nearest the last. */
export function chooseGrip(
  seat: Seat, fretboard: Fretboard, harmony: Harmony, colours: Colours, previous: readonly number[], isRestless: boolean,
): readonly number[] {
  const costOf = ({ keys, mean, flaw }: Choice): number => {
    const moved = movement(previous, keys);
    return flaw + PULL_TO_CENTRE * (mean - seat.centre) ** 2 + (isRestless && moved === 0 ? 4 : moved);
  };
  return choicesFor(seat, fretboard, harmony, colours)
    .reduce((best, choice) => (costOf(choice) < costOf(best) ? choice : best)).keys;
}
