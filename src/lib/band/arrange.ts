import { pulsesInBar } from '@/lib/music/meter';
import type { PlayedBar } from '@/lib/music/played-bar';
import type { BandSetup } from './band-setup';
import { COUNT_IN_KEY } from './drum-keys';
import type { Note } from './note';
import { OPENING_BASS, playBass } from './players/bass';
import type { BassState } from './players/bass';
import { OPENING_CHORDS, playChords } from './players/chords';
import type { ChordsState } from './players/chords';
import { playDrums } from './players/drums';
import { playEnding } from './players/ending';
import type { ChordPart } from './players/seat';
import { setScene, threadAfter } from './scene';
import type { Thread } from './scene';
import { soundOf } from './sounds';
import type { Style } from './style';

/** All that the players remember from one bar to the next. Never changed in place. */
export interface BandState {
  readonly thread: Thread;
  readonly bass: BassState;
  readonly chords: ChordsState;
  readonly layer: ChordsState;
}

export const OPENING_STATE: BandState = {
  thread: { phase: null, harmony: null, meter: null },
  bass: OPENING_BASS,
  chords: OPENING_CHORDS,
  layer: OPENING_CHORDS,
};

export interface BarToArrange {
  bar: PlayedBar;
  nextBar: PlayedBar | null;
  style: Style;
  setup: BandSetup;
}

function countIn({ meter }: PlayedBar): Note[] {
  return Array.from({ length: Math.ceil(pulsesInBar(meter)) }, (_, startPulse) => (
    { part: 'drums', key: COUNT_IN_KEY, velocity: startPulse === 0 ? 112 : 88, startPulse, pulses: 0.125 }
  ));
}

/** One bar of the band, in order of time. The same bar and state always give the same notes. */
export function arrangeBar({ bar, nextBar, style, setup }: BarToArrange, state: BandState): { notes: Note[]; state: BandState } {
  if (bar.kind === 'count-in') return { notes: countIn(bar), state: OPENING_STATE };
  const scene = setScene(bar, nextBar, style, state.thread);
  const notes: Note[] = [];
  let next = OPENING_STATE;

  if (bar.kind === 'ending') {
    notes.push(...playEnding(scene, setup, { chords: state.chords.voicing, layer: state.layer.voicing }));
  } else {
    const { bass, drums } = setup.parts;
    const comp = (part: ChordPart): ChordsState => {
      const { soundId } = setup.parts[part];
      return soundId ? playChords(scene, part, soundOf(soundId), setup, state[part], notes) : OPENING_CHORDS;
    };
    if (drums.soundId) playDrums(scene, soundOf(drums.soundId), drums, notes);
    next = {
      thread: threadAfter(scene),
      bass: bass.soundId ? playBass(scene, soundOf(bass.soundId), bass, state.bass, notes) : OPENING_BASS,
      chords: comp('chords'),
      layer: comp('layer'),
    };
  }

  const speed = scene.tempo / bar.tempo;
  for (const note of notes) {
    note.startPulse /= speed;
    note.pulses /= speed;
  }
  return { notes: notes.sort((a, b) => a.startPulse - b.startPulse), state: next };
}
