import { mod12 } from '@/lib/music/pitch';
import type { Harmony } from '@/lib/music/played-bar';
import { pick, seededRandom } from '@/lib/music/random';
import type { Random } from '@/lib/music/random';
import { scaleOf } from '../harmony/scale';
import type { Placed } from '../rhythm/placing';
import type { Scene } from '../scene';
import type { Sound } from '../sounds';
import { pulsesOf } from './touch';
import { chooseTarget, isInScale, pedalOn, scaleStep, strideTo, walkTo } from './walking';
import type { Walk } from './walking';

/** Where the line stood at the barline. */
export interface Heading {
  key: number | null;
  /** The note that it was leading to. */
  aim: number | null;
  /** 1 is up and -1 is down. */
  direction: number;
}

/** Riffs stand on roots in the octave from here, which leaves room for the octave above. */
const LOWEST_RIFF_ROOT = 30;
const HIGHEST_WALKING_KEY = 53;
const TURNING_ROOM = 6;
const WIDEST_DROP = 9;
/** A note longer than this is part of a line in two. */
const STRIDE_PULSES = 1.2;
/** Held any longer, a note from outside the scale sounds wrong and no longer like a way through. */
const LONGEST_CHROMATIC_SECONDS = 0.75;

function bassNoteOf({ root, bass }: Harmony): number {
  return bass ?? root;
}

export function riffRoot(harmony: Harmony, { range }: Sound): number {
  const lowest = Math.max(LOWEST_RIFF_ROOT, range[0]);
  return lowest + mod12(bassNoteOf(harmony) - lowest);
}

/** Semitones above the root for the strokes that name a tone. Over a slash bass, the line stays on that note. */
function riffInterval(stroke: string, { harmony }: Placed, { scale: { steps, tones } }: Walk): number {
  if (stroke === '8') return 12;
  if (bassNoteOf(harmony) !== harmony.root) return 0;
  const hasFlatSeventh = tones.includes(10);
  switch (stroke) {
    case '3': return tones.includes(steps[2]) ? steps[2] : tones.includes(5) ? 5 : steps[4];
    case '5': return steps[4];
    case 'v': case 'V': return steps[4] - 12;
    case '6': return steps[5] === 9 && steps[4] === 7 ? 9 : hasFlatSeventh ? 10 : 12;
    case '7': return hasFlatSeventh ? 10 : 12;
    default: return 0;
  }
}

function stepsTo(walk: Walk, target: number, notes: number, side: number): number[] {
  const line = [walk.isChromatic ? target + side : scaleStep(walk, target, side)];
  while (line.length < notes) line.unshift(scaleStep(walk, line[0], side));
  return line;
}

/** Steps that arrive on `target` from the nearer side, or its fifth from far above. */
function leadInto(walk: Walk, from: number, target: number, notes: number): number[] {
  if (notes === 1 && from >= target + 9 && isInScale(walk, target + 7)) return [target + 7];
  const below = stepsTo(walk, target, notes, -1);
  return below[0] < walk.lowest || from > target + 2 ? stepsTo(walk, target, notes, 1) : below;
}

/** On a chord that goes on, the way back to the root is its fifth, or its third where the line is on the fifth already. */
function turnBack(hit: Placed, walk: Walk, from: number, home: number): number {
  const fifth = home + riffInterval('5', hit, walk);
  return fifth === from ? home + riffInterval('3', hit, walk) : fifth;
}

/**
 * A figure that meets a new chord on its way down from the octave takes the nearer root. From the low one, it goes on
 * to the third and not the sixth.
 */
function strokeFor({ stroke }: Placed, isRoot: boolean, from: number, home: number): string {
  if (isRoot) return (stroke === '8' || stroke === '7') && from > home + 6 ? '8' : 'R';
  return stroke === '6' && from === home ? '3' : stroke;
}

function runLength(placed: Placed[], index: number): number {
  const { stroke, span } = placed[index];
  let end = index + 1;
  while (placed[end]?.stroke === stroke && placed[end].span === span) end++;
  return end - index;
}

/** On a chord that goes on, a walking line may start the bar from its third or fifth. */
function restingTone(harmony: Harmony, { scale, random }: Walk): number {
  const tones = scale.tones.filter((tone) => tone === scale.steps[2] || tone === scale.steps[4]);
  return harmony.bass ?? mod12(harmony.root + pick(random, [0, 0, ...tones]));
}

function turned(direction: number, key: number, { lowest, highest }: Walk): number {
  return key > highest - TURNING_ROOM ? -1 : key < lowest + TURNING_ROOM ? 1 : direction;
}

/** A written bass is held, unless it is one of the chord's own tones on the way to another note. */
function isPedal({ harmony: { root, bass }, at, end }: Placed, goal: Harmony, { scale }: Walk): boolean {
  if (bass === null || bass === root) return false;
  return end - at > STRIDE_PULSES || bassNoteOf(goal) === bass || !scale.tones.includes(mod12(bass - root));
}

/** A riff's high note comes down an octave rather than fall further than that to the next root. Quick octaves stay. */
function beforeRoot(key: number, from: number, root: number, { stroke, at, end }: Placed): number {
  const isQuickOctave = stroke === '8' && end - at < 1;
  return key - root > 12 && from - (key - 12) <= WIDEST_DROP && !isQuickOctave ? key - 12 : key;
}

/** A key for each hit. Every chord opens on its root or written bass, whatever the figure says. */
export function bassLine(
  scene: Scene, placed: Placed[], sound: Sound, heading: Heading, random: Random,
): { keys: number[]; heading: Heading } {
  const { bar, groove, spans, coming } = scene;
  const [lowest, top] = sound.range;
  const isWalking = placed.some(({ stroke }) => stroke === 'w') || String(groove.bass).includes('w');
  const highest = isWalking ? Math.min(top, HIGHEST_WALKING_KEY) : top;
  // Low in one chorus and higher in the next, the line takes another way through the same changes.
  const middle = bar.pass % 2 === 0 ? 36 : 43;
  const keys: number[] = [];
  let { aim, direction } = heading;

  while (keys.length < placed.length) {
    const index = keys.length;
    const hit = placed[index];
    const { harmony, span } = hit;
    const scale = scaleOf(harmony, bar.key);
    const notes = runLength(placed, index);
    const leading = placed[index + notes - 1];
    const isChromatic = groove.isLush === true && leading.end - leading.at < pulsesOf(LONGEST_CHROMATIC_SECONDS, scene);
    const after = placed[index + notes]?.span ?? (span === spans[spans.length - 1] ? coming : null);
    const goal = after?.harmony ?? harmony;
    const isChanging = !!after?.harmony && after !== span && after.isChange;
    const walk: Walk = { root: harmony.root, scale, lowest, highest, middle, isChromatic, isChanging, random };
    const home = riffRoot(harmony, sound);
    const from = keys[index - 1] ?? heading.key ?? home;
    const isRoot = hit.isOpening || (index === 0 && harmony.bass !== null);
    const stroke = strokeFor(hit, isRoot, from, home);

    if (stroke === 'w' || stroke === 'a') {
      const turn = Math.floor(seededRandom(bar.barInPass, index)() * 100) + bar.pass;
      const isLeadingOut = bassNoteOf(goal) !== harmony.bass && leading.end - leading.at <= STRIDE_PULSES;
      const pedalNotes = isWalking && isPedal(hit, goal, walk) ? notes - Number(isLeadingOut) : 0;
      if (pedalNotes > 0) keys.push(...pedalOn(walk, from, pedalNotes, turn));
      else if (isWalking) {
        direction = turned(direction, from, walk);
        aim = scene.isLastBar && after === coming ? riffRoot(goal, sound)
          : chooseTarget(walk, from, isChanging ? bassNoteOf(goal) : restingTone(harmony, walk), notes + 1, direction);
        keys.push(...(hit.end - hit.at > STRIDE_PULSES ? strideTo : walkTo)(walk, from, aim, notes, turn));
        direction = Math.sign(aim - from) || direction;
      } else if (isChanging || notes > 1) keys.push(...leadInto(walk, from, riffRoot(goal, sound), notes));
      else keys.push(turnBack(hit, walk, from, home));
    } else if (stroke === 'g') keys.push(from);
    else if (isWalking && (stroke === 'R' || stroke === 'x')) {
      const isAimRight = aim !== null && aim >= lowest && aim <= highest
        && (isRoot ? mod12(aim) === bassNoteOf(harmony) : scale.tones.includes(mod12(aim - harmony.root)));
      direction = turned(direction, from, walk);
      keys.push(aim !== null && isAimRight ? aim : chooseTarget(walk, from, bassNoteOf(harmony), 1, direction));
      aim = null;
    } else {
      const key = home + riffInterval(stroke, hit, walk);
      const inRange = key < lowest ? key + 12 : key > top ? key - 12 : key;
      keys.push(isChanging && notes === 1 ? beforeRoot(inRange, from, riffRoot(goal, sound), hit) : inRange);
    }
  }
  return { keys, heading: { key: keys[keys.length - 1] ?? heading.key, aim, direction } };
}
