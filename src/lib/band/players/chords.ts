import { mod12 } from '@/lib/music/pitch';
import type { Random } from '@/lib/music/random';
import type { BandSetup } from '../band-setup';
import { definingTones } from '../harmony/shapes';
import { voiceChord } from '../harmony/voicing';
import type { Seat } from '../harmony/voicing';
import type { Note } from '../note';
import { placeHits } from '../rhythm/placing';
import type { Carried, Placed } from '../rhythm/placing';
import { randomFor } from '../scene';
import type { Scene } from '../scene';
import type { Sound } from '../sounds';
import { compingRhythm } from './comping-rhythm';
import { isHolding, seatOf } from './seat';
import type { ChordPart } from './seat';
import { completed, isBassNote, isSingleNote, keysStruck } from './stroke-keys';
import { strike } from './strokes';
import { velocityOf } from './touch';

export interface ChordsState {
  /** The sound and register that the voicing was chosen for. */
  seatId: string;
  voicing: readonly number[];
  /** The voicing sounds up to the barline, so that its keys can be tied over. */
  isHeld: boolean;
  carried: Carried | null;
}

export const OPENING_CHORDS: ChordsState = { seatId: '', voicing: [], isHeld: false, carried: null };

const HELD_LEVEL = 64;
const CHANCE_OF_REVOICING = 0.5;

/**
 * Plays one chord's hits, which may ring until `liftPulse`. Where its broken strokes would miss a defining tone, the
 * first plays the whole chord.
 */
function compChord(
  scene: Scene, seat: Seat, hits: Placed[], liftPulse: number, voicing: readonly number[], random: Random, notes: Note[],
): void {
  const { harmony, span, isOpening } = hits[0];
  const hold = { seat, harmony, key: scene.bar.key, voicing };
  const struck = hits.map((hit) => keysStruck(hit.stroke === 'v' && hit.isOpening ? 'r' : hit.stroke, hold));
  const isSounded = (tone: number): boolean => (
    struck.some((keys, index) => hits[index].stroke !== 'm' && keys.some((key) => mod12(key - harmony.root) === tone))
  );
  const isIncomplete = isOpening && struck[0] !== voicing && !definingTones(harmony.quality, seat.voices).every(isSounded);
  if (isIncomplete) struck[0] = completed(hits[0].stroke, hold);

  hits.forEach(({ stroke, at, end }, index) => {
    const keys = struck[index];
    const isWhole = keys === voicing && (isSingleNote(stroke) || stroke === 'm');
    const next = hits[index + 1];
    // A chord that opens into an arpeggio rings on under it, like its single notes.
    const isRinging = isSingleNote(stroke) || (next?.at === end && isSingleNote(next.stroke) && !isBassNote(next.stroke));
    const stopOf = (key: number): number => hits.find((hit, later) => (
      later > index && (struck[later].includes(key) || (isBassNote(stroke) && isBassNote(hit.stroke)))
    ))?.at ?? Math.max(end, Math.min(span.end, liftPulse));
    const ends = keys.map((key) => (isRinging ? stopOf(key) : end));
    strike(scene, seat, { stroke: isWhole ? 'o' : stroke, keys, at, ends }, random, notes);
  });
}

function comp(scene: Scene, seat: Seat, setup: BandSetup, state: ChordsState, notes: Note[]): ChordsState {
  const part = seat.isLayer ? 'layer' : 'chords';
  const random = randomFor(scene, part);
  // However freely they comp afterwards, players give the soloist the first chord on the downbeat.
  // So does a layer with no figure of its own, whose audition would otherwise wait for a gap.
  const isFree = seat.isLayer ? !scene.groove.layer : scene.groove.isImprovised;
  const duty = scene.bar.serial === 0 && isFree ? 'on-the-change' : 'within-the-chord';
  const { placed, carried } = placeHits(scene, compingRhythm(scene, part, setup, random), duty, state.carried);
  let { voicing } = state;
  for (const span of new Set(placed.map((hit) => hit.span))) {
    const hits = placed.filter((hit) => hit.span === span);
    const isRestless = !span.isChange && scene.groove.isImprovised === true && random() < CHANCE_OF_REVOICING;
    voicing = voiceChord(seat, hits[0].harmony, scene.bar.key, voicing, isRestless);
    const liftPulse = placed[placed.indexOf(hits[hits.length - 1]) + 1]?.at ?? scene.pulses;
    compChord(scene, seat, hits, liftPulse, voicing, random, notes);
  }
  return { seatId: state.seatId, voicing, isHeld: false, carried };
}

/** Holds each chord and ties the tones that it shares with the next. A busy player strikes afresh every two beats. */
function sustain(scene: Scene, seat: Seat, isBusy: boolean, state: ChordsState, notes: Note[]): ChordsState {
  const part = seat.isLayer ? 'layer' : 'chords';
  const random = randomFor(scene, part);
  let { voicing } = state;
  let sounding: Note[] = [];
  for (const { start, end, harmony } of scene.spans) {
    const before = sounding;
    sounding = [];
    if (!harmony) continue;
    const tiedOver = start === 0 && state.isHeld && !isBusy ? voicing : [];
    voicing = voiceChord(seat, harmony, scene.bar.key, voicing);
    for (let at = start; at < end; at = isBusy ? at + 2 : end) {
      const pulses = (isBusy ? Math.min(end, at + 1.85) : end) - at;
      for (const key of voicing) {
        const common = isBusy ? undefined : before.find((note) => note.key === key);
        const velocity = velocityOf(seat.isLayer ? HELD_LEVEL * 0.85 : HELD_LEVEL, scene, random);
        const note: Note = common ?? { part, key, velocity, startPulse: at, pulses: 0 };
        if (tiedOver.includes(key)) note.isTied = true;
        note.pulses += pulses;
        sounding.push(note);
        if (!common) notes.push(note);
      }
    }
  }
  return { seatId: state.seatId, voicing, isHeld: sounding.length > 0 && !isBusy, carried: null };
}

export function playChords(
  scene: Scene, part: ChordPart, sound: Sound, setup: BandSetup, state: ChordsState, notes: Note[],
): ChordsState {
  const seat = seatOf(scene, part, sound, setup);
  const seatId = `${sound.id} ${seat.centre}`;
  const from = state.seatId === seatId ? state : { ...OPENING_CHORDS, seatId, carried: state.carried };
  const isBusy = setup.parts[part].density === 'busy';
  return isHolding(scene, sound) ? sustain(scene, seat, isBusy, from, notes) : comp(scene, seat, setup, from, notes);
}
