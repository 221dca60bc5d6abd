import { SAMPLE_RATE } from './audio-format';
import type { Clip } from './clip';
import { fadeOut, holdUntil, playVoices, type Voice } from './voice';

/** A note that waits for its frame. */
export interface Strike {
  readonly soundId: string;
  readonly key: number;
  readonly clip: Clip;
  readonly gain: number;
  readonly startFrame: number;
  readonly releaseFrame: number;
  readonly fadeFrames: number;
  readonly isTied: boolean;
  /** How many earlier strikes of its key may ring on under it. */
  readonly overlap: number;
  /** A key that it silences, as a closed hi-hat does an open one. */
  readonly chokedKey: number | null;
}

/** The notes that share one mono bus. */
export interface Lane {
  /** In order of their start. */
  waiting: Strike[];
  voices: Voice[];
  /** The frame after the last one that held a voice. */
  quietFrame: number;
}

const MAX_HELD_VOICES = 12;
/** Under this many newer voices nobody hears a fade, so it is hurried. */
export const MASKING_VOICES = 6;
const HURRIED_FRAMES = Math.round(0.01 * SAMPLE_RATE);
const CHOKE_FRAMES = Math.round(0.03 * SAMPLE_RATE);
const OVERLAP_FADE_FRAMES = Math.round(0.09 * SAMPLE_RATE);
/** A decaying loop is dropped once it is this far under its recording. */
const SPENT_GAIN = 0.001;

export function createLane(): Lane {
  return { waiting: [], voices: [], quietFrame: -Infinity };
}

export function copyLane({ waiting, voices, quietFrame }: Lane): Lane {
  return { waiting: waiting.slice(), voices: voices.map((voice) => ({ ...voice })), quietFrame };
}

export function addStrike({ waiting }: Lane, strike: Strike): void {
  let place = waiting.length;
  while (place > 0 && waiting[place - 1].startFrame > strike.startFrame) place--;
  waiting.splice(place, 0, strike);
}

/** A tie also catches a voice that was let go a moment ago, as rounding and loose timing can have it. */
function ties(strike: Strike, { key, soundId, fadeFrames, fadeFramesLeft }: Voice): boolean {
  const isHeld = !fadeFramesLeft || fadeFramesLeft > 0.9 * fadeFrames;
  return strike.isTied && isHeld && strike.key === key && strike.soundId === soundId;
}

function begin({ voices }: Lane, strike: Strike): void {
  const { soundId, key, clip, gain, releaseFrame, fadeFrames, overlap, chokedKey } = strike;
  let sameKey = 0;
  let ringing = 0;
  for (let index = voices.length - 1; index >= 0; index--) {
    const voice = voices[index];
    if (ties(strike, voice)) return holdUntil(voice, releaseFrame);
    if (voice.fadeFramesLeft && voices.length - index >= MASKING_VOICES) fadeOut(voice, HURRIED_FRAMES);
    else if (voice.key === chokedKey) fadeOut(voice, CHOKE_FRAMES);
    else if (voice.key === key && ++sameKey > overlap) fadeOut(voice, overlap ? OVERLAP_FADE_FRAMES : CHOKE_FRAMES);
    else if (!voice.fadeFramesLeft && ++ringing >= MAX_HELD_VOICES) fadeOut(voice, OVERLAP_FADE_FRAMES);
  }
  if (gain !== 0) voices.push({ soundId, key, clip, position: 0, gain, slope: 0, releaseFrame, fadeFrames, fadeFramesLeft: 0 });
}

/** Starts and lets go what is due, and returns for how many frames nothing more changes. */
function settle(lane: Lane, frame: number): number {
  const { waiting, voices } = lane;
  while (waiting.length && waiting[0].startFrame <= frame) begin(lane, waiting.shift()!);
  let frames = waiting.length ? waiting[0].startFrame - frame : Infinity;
  for (let index = 0; index < voices.length; index++) {
    const voice = voices[index];
    if (voice.releaseFrame <= frame) fadeOut(voice, voice.fadeFrames);
    const untilChange = voice.fadeFramesLeft || voice.releaseFrame - frame;
    frames = Math.min(frames, untilChange, voice.clip.pcm.length - voice.position);
  }
  return frames;
}

/** Returns whether the voice still sounds. */
function advance(voice: Voice, frames: number): boolean {
  if (voice.fadeFramesLeft && (voice.fadeFramesLeft -= frames) === 0) return false;
  const { pcm, loopFrames, zone } = voice.clip;
  if ((voice.position += frames) < pcm.length) return true;
  voice.position -= loopFrames;
  voice.gain *= zone.loopGain;
  voice.slope *= zone.loopGain;
  if (zone.loopGain < 1 && Math.abs(voice.gain) < SPENT_GAIN * zone.gain) fadeOut(voice, OVERLAP_FADE_FRAMES);
  return loopFrames > 0;
}

/**
 * Plays the lane into an empty `bus`, between two offsets from `busFrame`.
 * The stretch is cut wherever a voice changes, so the sums are the same however the caller cuts the stream.
 */
export function playLane(lane: Lane, bus: Float32Array, busFrame: number, from: number, to: number): void {
  const { voices } = lane;
  for (let at = from; at < to; ) {
    const end = Math.min(to, at + settle(lane, busFrame + at)) | 0;
    if (voices.length) {
      playVoices(bus, at, end, voices);
      lane.quietFrame = busFrame + end;
      let kept = 0;
      for (let index = 0; index < voices.length; index++) {
        if (advance(voices[index], end - at)) voices[kept++] = voices[index];
      }
      if (kept < voices.length) voices.length = kept;
    }
    at = end;
  }
}
