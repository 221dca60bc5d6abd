import type { BandSetup } from '@/lib/band/band-setup';
import type { Note } from '@/lib/band/note';
import type { Part } from '@/lib/band/sounds';
import { pick, seededRandom } from '@/lib/music/random';

import { CHANNELS, SAMPLE_RATE } from './audio-format';
import type { Bank } from './bank';
import { addStrike, copyLane, createLane, type Lane, playLane, type Strike } from './lane';
import { levelGain, NO_TRIMS, type Trims, velocityGain } from './levels';
import { joinSend, joinSides, mixDown } from './master';
import { BLOCK_FRAMES, copyRoom, createRoom, reverberate, type Room, ROOM_TAIL_FRAMES } from './room';
import { BUSY_SEATS, isCountIn, SEAT_PARTS, seatOf, stripsOf } from './seats';
import { blendStrips, type Strip, tilt } from './strip';
import { STROKES } from './strokes';
import { fadeOut } from './voice';

export interface Mixer {
  /** The next frame to render. */
  readonly frame: number;
  /** Plays the note with its part's present sound. Frames count from the mixer's start; a late note starts at once. */
  schedule(note: Note, startFrame: number, durationFrames: number, polarity?: 1 | -1): void;
  /** Forgets the notes that have not begun. */
  unschedule(): void;
  /** Lets go of every sounding note, cymbals too. */
  releaseAll(part?: Part): void;
  /** The controls glide to their new values. Notes already scheduled keep their sound and drum level. */
  setSetup(setup: BandSetup): void;
  /** Matches the sounds' loudness, for the notes to come. */
  setTrims(trims: Trims): void;
  /** Fills `out` with interleaved stereo. The stream is the same however it is cut into calls. */
  render(out: Int16Array): void;
  /** Nothing waits or sounds, and the room has died away. */
  isSilent(): boolean;
  snapshot(): MixerSnapshot;
  restore(snapshot: MixerSnapshot): void;
}

export interface MixerSnapshot {
  frame: number;
  setup: BandSetup;
  trims: Trims;
  /** One for each seat, as are the strips and tone states. */
  lanes: Lane[];
  strips: readonly Strip[];
  /** Where the strips are gliding to. */
  targets: readonly Strip[];
  glideFramesLeft: number;
  toneStates: number[];
  room: Room;
  limiterPeak: number;
}

const GLIDE_FRAMES = Math.round(0.012 * SAMPLE_RATE);
const STROKE_DETUNES_CENTS = [0, -7, 7];

function copyState(state: MixerSnapshot): MixerSnapshot {
  return { ...state, lanes: state.lanes.map(copyLane), toneStates: state.toneStates.slice(), room: copyRoom(state.room) };
}

export function createMixer(bank: Bank, firstSetup: BandSetup): Mixer {
  const buses = SEAT_PARTS.map(() => new Float32Array(BLOCK_FRAMES));
  let state: MixerSnapshot = {
    frame: 0,
    setup: firstSetup,
    trims: NO_TRIMS,
    lanes: SEAT_PARTS.map(createLane),
    strips: stripsOf(firstSetup),
    targets: stripsOf(firstSetup),
    glideFramesLeft: 0,
    toneStates: SEAT_PARTS.map(() => 0),
    room: createRoom(),
    limiterPeak: 0,
  };

  function schedule(note: Note, start: number, durationFrames: number, polarity = 1): void {
    const { part, key, velocity } = note;
    const { soundId } = state.setup.parts[part];
    if (soundId === null) return;
    const startFrame = Math.round(start);
    const stroke = part === 'drums' ? STROKES.get(key) : undefined;
    const detuneCents = stroke?.isVaried ? pick(seededRandom(startFrame, key), STROKE_DETUNES_CENTS) : 0;
    const clip = bank.clip(soundId, key, velocity, detuneCents);
    if (!clip) return;
    const { releaseSeconds } = bank.sound(soundId);
    const trim = isCountIn(note) ? 1 : state.trims[part];
    const level = stroke ? levelGain(state.setup.drumLevels[stroke.group]) : 1;
    const strike: Strike = {
      soundId,
      key,
      clip,
      gain: clip.zone.gain * velocityGain(velocity) * trim * level * polarity,
      startFrame,
      releaseFrame: part === 'drums' && !stroke?.isHeld ? Infinity : Math.round(start + durationFrames),
      fadeFrames: Math.round(releaseSeconds * SAMPLE_RATE),
      isTied: note.isTied === true,
      overlap: stroke?.overlap ?? 0,
      chokedKey: stroke?.chokedKey ?? null,
    };
    addStrike(state.lanes[seatOf(note)], strike);
  }

  /** Takes the buses through their strips and into `out`. */
  function finish(from: number, to: number, out: Int16Array, outIndex: number): void {
    const { frame, lanes, strips, toneStates, room } = state;
    const joining: number[] = [];
    for (let seat = 0; seat < SEAT_PARTS.length; seat++) {
      const isTilted = strips[seat].highs !== 1;
      if (isTilted) toneStates[seat] = tilt(buses[seat], from, to, SEAT_PARTS[seat], strips[seat], toneStates[seat]);
      if (seat >= BUSY_SEATS && (isTilted || lanes[seat].quietFrame > frame)) joining.push(seat);
    }
    for (const seat of joining) joinSides(buses[seat], strips[seat], room, from, to);
    state.limiterPeak = mixDown(buses, strips, room, from, to, out, outIndex, state.limiterPeak);
    for (const seat of joining) joinSend(buses[seat], strips[seat], room, from, to);
  }

  function glideOneFrame(): void {
    const { strips, targets } = state;
    const share = 1 / state.glideFramesLeft--;
    state.strips = share === 1 ? targets : strips.map((strip, seat) => blendStrips(strip, targets[seat], share));
  }

  /** Renders a stretch that lies within one block, and wholly inside or outside a glide. */
  function renderStretch(from: number, to: number, out: Int16Array, outIndex: number): void {
    for (let seat = 0; seat < SEAT_PARTS.length; seat++) {
      const lane = state.lanes[seat];
      const bus = buses[seat].fill(0);
      if (lane.voices.length || lane.waiting.length) playLane(lane, bus, state.frame - from, from, to);
    }
    if (state.glideFramesLeft > 0) {
      for (let at = from; at < to; at++) {
        glideOneFrame();
        finish(at, at + 1, out, outIndex + (at - from) * CHANNELS);
      }
    } else {
      finish(from, to, out, outIndex);
    }
    if (to === BLOCK_FRAMES) reverberate(state.room);
    state.frame += to - from;
  }

  return {
    get frame() {
      return state.frame;
    },
    schedule,
    unschedule() {
      for (const lane of state.lanes) lane.waiting = [];
    },
    releaseAll(part) {
      state.lanes.forEach(({ voices }, seat) => {
        if (part && SEAT_PARTS[seat] !== part) return;
        for (const voice of voices) fadeOut(voice, voice.fadeFrames);
      });
    },
    setSetup(setup) {
      const targets = stripsOf(setup);
      state.setup = setup;
      if (JSON.stringify(targets) === JSON.stringify(state.targets)) return;
      state.targets = targets;
      if (state.frame === 0) state.strips = targets;
      else state.glideFramesLeft = GLIDE_FRAMES;
    },
    setTrims(trims) {
      state.trims = trims;
    },
    render(out) {
      const frames = Math.floor(out.length / CHANNELS);
      for (let done = 0; done < frames; ) {
        const from = state.frame % BLOCK_FRAMES;
        const length = Math.min(frames - done, BLOCK_FRAMES - from, state.glideFramesLeft || Infinity) | 0;
        renderStretch(from, from + length, out, done * CHANNELS);
        done += length;
      }
    },
    isSilent: () => state.lanes.every(
      ({ waiting, voices, quietFrame }) => !waiting.length && !voices.length && state.frame >= quietFrame + ROOM_TAIL_FRAMES,
    ),
    snapshot: () => copyState(state),
    restore(snapshot) {
      state = copyState(snapshot);
    },
  };
}
