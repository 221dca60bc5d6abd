import type { BandSetup } from '@/lib/band/band-setup';
import { COUNT_IN_KEY } from '@/lib/band/drum-keys';
import type { Note } from '@/lib/band/note';
import type { Part } from '@/lib/band/sounds';
import { pick, seededRandom } from '@/lib/music/random';

import { CHANNELS, SAMPLE_RATE } from './audio-format';
import type { Bank } from './bank';
import { addStrike, copyLane, createLane, type Lane, playLane, type Strike } from './lane';
import { levelGain, trimGain, velocityGain } from './levels';
import { mixDown } from './master';
import { BLOCK_FRAMES, copyRoom, createRoom, reverberate, type Room, ROOM_TAIL_FRAMES } from './room';
import { blendStrips, type Strip, stripOf, tilt } from './strip';
import { STROKES } from './strokes';
import { fadeOut } from './voice';

export interface Mixer {
  /** The next frame to render. */
  readonly frame: number;
  /** Plays the note with its part's present sound. Frames count from the mixer's start; a late note starts at once. */
  schedule(note: Note, startFrame: number, durationFrames: number): void;
  /** Forgets the notes that have not begun. */
  unschedule(): void;
  /** Lets go of every sounding note, cymbals too. */
  releaseAll(part?: Part): void;
  /** The controls glide to their new values. Notes already scheduled keep their sound and drum level. */
  setSetup(setup: BandSetup): void;
  /** Sounds are played differently in each style, so their levels are matched for the style and tempo of the notes to come. */
  setStyle(styleId: string, tempo: number): void;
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
  styleId: string;
  tempo: number;
  /** One for each seat, and then the count-in's. */
  lanes: Lane[];
  strips: readonly Strip[];
  /** Where the strips are gliding to. */
  targets: readonly Strip[];
  glideFramesLeft: number;
  toneStates: number[];
  room: Room;
  limiterPeak: number;
}

const KIT_WIDTH = 0.35;
/** Each seat is a mono bus. The kit takes two, so that it has a width. */
const SEATS: { part: Part; side: number }[] = [
  { part: 'chords', side: 0 },
  { part: 'layer', side: 0 },
  { part: 'bass', side: 0 },
  { part: 'drums', side: -KIT_WIDTH },
  { part: 'drums', side: KIT_WIDTH },
];
const LANES = { chords: 0, layer: 1, bass: 2, left: 3, right: 4, countIn: 5 };
/** A stroke in the middle of the kit plays on both of its buses at this gain. */
const MIDDLE_GAIN = 0.5 / Math.cos((KIT_WIDTH * Math.PI) / 4);
const GLIDE_FRAMES = Math.round(0.012 * SAMPLE_RATE);
const STROKE_DETUNES_CENTS = [0, -7, 7];

function stripsOf(setup: BandSetup): Strip[] {
  return SEATS.map(({ part, side }) => stripOf(part, setup.parts[part], side));
}

function copyState(state: MixerSnapshot): MixerSnapshot {
  return { ...state, lanes: state.lanes.map(copyLane), toneStates: state.toneStates.slice(), room: copyRoom(state.room) };
}

export function createMixer(bank: Bank, firstSetup: BandSetup): Mixer {
  const buses = SEATS.map(() => new Float32Array(BLOCK_FRAMES));
  const countInBus = new Float32Array(BLOCK_FRAMES);
  let state: MixerSnapshot = {
    frame: 0,
    setup: firstSetup,
    styleId: '',
    tempo: 120,
    lanes: Object.keys(LANES).map(createLane),
    strips: stripsOf(firstSetup),
    targets: stripsOf(firstSetup),
    glideFramesLeft: 0,
    toneStates: SEATS.map(() => 0),
    room: createRoom(),
    limiterPeak: 0,
  };

  function schedule({ part, key, velocity, isTied }: Note, start: number, durationFrames: number): void {
    const { soundId } = state.setup.parts[part];
    if (soundId === null) return;
    const startFrame = Math.round(start);
    const stroke = part === 'drums' ? STROKES.get(key) : undefined;
    const detuneCents = stroke?.isVaried ? pick(seededRandom(startFrame, key), STROKE_DETUNES_CENTS) : 0;
    const clip = bank.clip(soundId, key, velocity, detuneCents);
    if (!clip) return;
    const ringsOut = part === 'drums' && !stroke?.isHeld;
    const { releaseSeconds, trims } = bank.sound(soundId);
    const isCountIn = part === 'drums' && key === COUNT_IN_KEY;
    const trim = isCountIn ? 1 : trimGain(trims[state.styleId]?.[part], state.tempo);
    const level = stroke ? levelGain(state.setup.drumLevels[stroke.group]) * (stroke.side === 'middle' ? MIDDLE_GAIN : 1) : 1;
    const strike: Strike = {
      soundId,
      key,
      clip,
      gain: clip.zone.gain * velocityGain(velocity) * trim * level,
      startFrame,
      releaseFrame: ringsOut ? Infinity : Math.round(start + durationFrames),
      fadeFrames: Math.round(releaseSeconds * SAMPLE_RATE),
      isTied: isTied === true,
      overlap: part === 'drums' ? 1 : 0,
      chokedKey: stroke?.chokedKey ?? null,
    };
    const { lanes } = state;
    if (part !== 'drums') addStrike(lanes[LANES[part]], strike);
    else if (isCountIn) addStrike(lanes[LANES.countIn], strike);
    if (stroke && stroke.side !== 'right') addStrike(lanes[LANES.left], strike);
    if (stroke && stroke.side !== 'left') addStrike(lanes[LANES.right], strike);
  }

  /** The count joins the mix beside the room's answer, where no control reaches it. */
  function playCountIn(blockFrame: number, from: number, to: number): void {
    const lane = state.lanes[LANES.countIn];
    if (!lane.waiting.length && !lane.voices.length) return;
    playLane(lane, countInBus.fill(0), blockFrame, from, to);
    const { left, right } = state.room;
    for (let i = from; i < to; i++) {
      left[i] += countInBus[i];
      right[i] += countInBus[i];
    }
  }

  function finish(from: number, to: number, out: Int16Array, outIndex: number): void {
    const { strips, toneStates } = state;
    for (let seat = 0; seat < SEATS.length; seat++) {
      const strip = strips[seat];
      if (strip.highs !== 1) toneStates[seat] = tilt(buses[seat], from, to, SEATS[seat].part, strip, toneStates[seat]);
    }
    state.limiterPeak = mixDown(buses, strips, state.room, from, to, out, outIndex, state.limiterPeak);
  }

  function glideOneFrame(): void {
    const { strips, targets } = state;
    const share = 1 / state.glideFramesLeft--;
    state.strips = share === 1 ? targets : strips.map((strip, seat) => blendStrips(strip, targets[seat], share));
  }

  /** Renders a stretch that lies within one block, and wholly inside or outside a glide. */
  function renderStretch(from: number, to: number, out: Int16Array, outIndex: number): void {
    const blockFrame = state.frame - from;
    const isGliding = state.glideFramesLeft > 0;
    for (let seat = 0; seat < SEATS.length; seat++) {
      const { left, right } = state.strips[seat];
      const bus = buses[seat].fill(0);
      playLane(state.lanes[seat], isGliding || left + right > 0 ? bus : null, blockFrame, from, to);
    }
    playCountIn(blockFrame, from, to);
    if (isGliding) {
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
        if (part && SEATS[seat]?.part !== part) return;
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
    setStyle(styleId, tempo) {
      state.styleId = styleId;
      state.tempo = tempo;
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
