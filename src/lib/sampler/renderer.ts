import { arrangeBar, OPENING_STATE } from '@/lib/band/arrange';
import type { BandState } from '@/lib/band/arrange';
import type { BandSetup } from '@/lib/band/band-setup';
import type { Note } from '@/lib/band/note';
import type { Style } from '@/lib/band/styles';
import { pulsesInBar } from '@/lib/music/meter';
import { carryOver, firstBar, nextBar } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { PlayedBar } from '@/lib/music/played-bar';

import { CHANNELS, SAMPLE_RATE } from './audio-format';
import type { Bank } from './bank';
import { levelBar } from './levelling';
import type { Levelling } from './levelling';
import { createMixer } from './mixer';
import type { MixerSnapshot } from './mixer';
import { polarityOf } from './polarity';

export interface Arrangement {
  plan: PerformancePlan;
  style: Style;
  setup: BandSetup;
}

/** From this frame on, this bar is what sounds. A change marks the same bar again. */
export interface BarMark {
  frame: number;
  bar: PlayedBar;
}

export interface Renderer {
  /** The next frame to render. */
  readonly frame: number;
  /** Fills `out` with interleaved stereo and returns the frames written: fewer, then 0, once the end has rung out. */
  render(out: Int16Array): number;
  /** Plays on from the same place. Tempo, key, style, sounds and levels change now; loop and chords at the barline. */
  change(arrangement: Arrangement): void;
  snapshot(): RendererSnapshot;
  restore(snapshot: RendererSnapshot): void;
}

export interface RendererSnapshot {
  place: Place;
  mixer: MixerSnapshot;
}

interface BarInPlay {
  /** As it began. Arranging it again after a change then gives the notes that are already sounding. */
  bar: PlayedBar;
  bandBefore: BandState;
  /** The same bar under the changes made since. */
  progress: PlayedBar;
  /** Where its first beat falls at the present tempo. Fractional, so that rounding never adds up to drift. */
  startFrame: number;
}

interface Place {
  arrangement: Arrangement;
  current: BarInPlay | null;
  next: PlayedBar | null;
  band: BandState;
  levelling: Levelling | null;
  /** When the arrangement last changed. */
  changeFrame: number;
}

/** Silence is tested on a fixed grid, so that the length does not depend on how the stream is cut. */
const TAIL_STEP_FRAMES = 2048;
const LONGEST_TAIL_FRAMES = 6 * SAMPLE_RATE;
/** Levelling waits this long after a change, so that a dragged slider does not pay for a rehearsal at every move. */
const SETTLING_FRAMES = 2 * SAMPLE_RATE;
const PITCHED_PARTS = ['chords', 'layer', 'bass'] as const;

const framesPerPulse = ({ progress }: BarInPlay): number => (SAMPLE_RATE * 60) / progress.tempo;
const frameAt = (current: BarInPlay, pulse: number): number => current.startFrame + pulse * framesPerPulse(current);
const endOf = (current: BarInPlay | null): number => (current ? frameAt(current, pulsesInBar(current.bar.meter)) : 0);

export function createRenderer(bank: Bank, arrangement: Arrangement, onBar?: (mark: BarMark) => void): Renderer {
  const mixer = createMixer(bank, arrangement.setup);
  let place: Place = {
    arrangement, current: null, next: firstBar(arrangement.plan), band: OPENING_STATE, levelling: null, changeFrame: -Infinity,
  };

  /** Makes `current` the bar in play and returns all its notes. */
  function arrange(current: BarInPlay, wanted: Arrangement): Note[] {
    const { bar, bandBefore, progress } = current;
    const next = nextBar(wanted.plan, progress);
    const inKey = { ...bar, key: progress.key, transposition: progress.transposition, chords: progress.chords };
    const { notes, state } = arrangeBar({ bar: inKey, nextBar: next, style: wanted.style, setup: wanted.setup }, bandBefore);
    const changeFrame = wanted === place.arrangement ? place.changeFrame : mixer.frame;
    const levelling = levelBar(bank, wanted, progress, place.levelling, mixer.frame >= changeFrame + SETTLING_FRAMES);
    place = { arrangement: wanted, current, next, band: state, levelling, changeFrame };
    mixer.setTrims(levelling.trims);
    onBar?.({ frame: mixer.frame, bar: progress });
    return notes;
  }

  function schedule(note: Note, current: BarInPlay): void {
    const startFrame = Math.round(frameAt(current, note.startPulse));
    const endFrame = Math.round(frameAt(current, note.startPulse + note.pulses));
    mixer.schedule(note, startFrame, endFrame - startFrame, polarityOf(note, current.bar.serial));
  }

  function beginBar(bar: PlayedBar): void {
    const current = { bar, bandBefore: place.band, progress: bar, startFrame: endOf(place.current) };
    for (const note of arrange(current, place.arrangement)) schedule(note, current);
  }

  /** How many frames can be rendered before the next barline or test for silence; 0 at the end. */
  function framesToNextStep(): number {
    if (place.next && mixer.frame >= Math.round(endOf(place.current))) beginBar(place.next);
    const tailFrames = mixer.frame - Math.round(endOf(place.current));
    if (tailFrames < 0) return -tailFrames;
    const intoStep = tailFrames % TAIL_STEP_FRAMES;
    return intoStep === 0 && (mixer.isSilent() || tailFrames >= LONGEST_TAIL_FRAMES) ? 0 : TAIL_STEP_FRAMES - intoStep;
  }

  function changeWithinBar(before: BarInPlay, wanted: Arrangement): void {
    const { plan, setup } = place.arrangement;
    const pulse = (mixer.frame - before.startFrame) / framesPerPulse(before);
    const current = { ...before, progress: carryOver(before.progress, plan, wanted.plan) };
    if (current.progress.tempo !== before.progress.tempo) current.startFrame = mixer.frame - pulse * framesPerPulse(current);

    // A held note would hide a new sound or clash with a new key, so it is let go and struck anew on the next beat.
    const isNewKey = current.progress.transposition !== before.progress.transposition;
    const swapped = PITCHED_PARTS.filter((part) => isNewKey || setup.parts[part].soundId !== wanted.setup.parts[part].soundId);
    const nextBeat = Math.ceil(pulse);
    swapped.forEach((part) => mixer.releaseAll(part));
    mixer.unschedule();
    for (const note of arrange(current, wanted)) {
      const pulses = note.startPulse + note.pulses - nextBeat;
      const hasBegun = Math.round(frameAt(before, note.startPulse)) < mixer.frame;
      const isTakenOver = swapped.some((part) => part === note.part) && pulses >= 0.5 && nextBeat < pulsesInBar(before.bar.meter);
      if (!hasBegun) schedule(note, current);
      else if (isTakenOver) schedule({ ...note, startPulse: nextBeat, pulses, isTied: undefined }, current);
    }
  }

  return {
    get frame() {
      return mixer.frame;
    },
    render(out) {
      const wanted = Math.floor(out.length / CHANNELS);
      let written = 0;
      while (written < wanted) {
        const frames = Math.min(wanted - written, framesToNextStep());
        if (frames === 0) break;
        mixer.render(out.subarray(written * CHANNELS, (written + frames) * CHANNELS));
        written += frames;
      }
      return written;
    },
    change(wanted) {
      if (wanted === place.arrangement) return;
      mixer.setSetup(wanted.setup);
      const { current, next } = place;
      if (!current) place = { ...place, arrangement: wanted, next: firstBar(wanted.plan) };
      else if (next || mixer.frame <= endOf(current)) changeWithinBar(current, wanted);
      else place = { ...place, arrangement: wanted };
    },
    snapshot: () => ({ place, mixer: mixer.snapshot() }),
    restore(snapshot) {
      place = snapshot.place;
      mixer.restore(snapshot.mixer);
    },
  };
}
