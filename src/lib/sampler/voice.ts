import { type Clip, decodeClip } from './clip';

/** One sounding note. It is plain data, so a shallow copy is a snapshot. */
export interface Voice {
  readonly soundId: string;
  readonly key: number;
  readonly clip: Clip;
  position: number;
  gain: number;
  /** The frame at which it is let go. */
  releaseFrame: number;
  /** The length of its fade, whether begun or still to come. */
  fadeFrames: number;
  /** 0 until the fade begins. */
  fadeFramesLeft: number;
}

function presentGain({ gain, fadeFrames, fadeFramesLeft }: Voice): number {
  return fadeFramesLeft ? gain * (fadeFramesLeft / fadeFrames) ** 2 : gain;
}

/** Fades from the present level, unless the voice would be gone sooner anyway. */
export function fadeOut(voice: Voice, frames: number): void {
  if (voice.fadeFramesLeft && voice.fadeFramesLeft <= frames) return;
  voice.gain = presentGain(voice);
  voice.fadeFrames = voice.fadeFramesLeft = frames;
  voice.releaseFrame = Infinity;
}

/** Holds the present level until a new release. */
export function holdUntil(voice: Voice, releaseFrame: number): void {
  voice.gain = presentGain(voice);
  voice.fadeFramesLeft = 0;
  voice.releaseFrame = releaseFrame;
}

// An interpreter pays as much for a loop and its bus access as for a voice, so steady voices share loops.

function addFour(bus: Float32Array, from: number, to: number, a: Voice, b: Voice, c: Voice, d: Voice): void {
  const pcmA = a.clip.pcm, gainA = a.gain, shiftA = a.position - from;
  const pcmB = b.clip.pcm, gainB = b.gain, shiftB = b.position - from;
  const pcmC = c.clip.pcm, gainC = c.gain, shiftC = c.position - from;
  const pcmD = d.clip.pcm, gainD = d.gain, shiftD = d.position - from;
  for (let i = from; i < to; i++) {
    bus[i] += pcmA[i + shiftA] * gainA + pcmB[i + shiftB] * gainB + pcmC[i + shiftC] * gainC + pcmD[i + shiftD] * gainD;
  }
}

function addTwo(bus: Float32Array, from: number, to: number, a: Voice, b: Voice): void {
  const pcmA = a.clip.pcm, gainA = a.gain, shiftA = a.position - from;
  const pcmB = b.clip.pcm, gainB = b.gain, shiftB = b.position - from;
  for (let i = from; i < to; i++) bus[i] += pcmA[i + shiftA] * gainA + pcmB[i + shiftB] * gainB;
}

function addOne(bus: Float32Array, from: number, to: number, { clip: { pcm }, gain, position }: Voice): void {
  const shift = position - from;
  for (let i = from; i < to; i++) bus[i] += pcm[i + shift] * gain;
}

function addFading(bus: Float32Array, from: number, to: number, voice: Voice): void {
  const { pcm } = voice.clip;
  const shift = voice.position - from;
  const scale = voice.gain / voice.fadeFrames ** 2;
  let left = voice.fadeFramesLeft;
  for (let i = from; i < to; i++, left--) bus[i] += pcm[i + shift] * scale * left * left;
}

/** Adds voices to the bus over a stretch in which none of them starts, loops, is let go or ends. */
export function addVoices(bus: Float32Array, from: number, to: number, voices: Voice[]): void {
  const steady: Voice[] = [];
  for (let index = 0; index < voices.length; index++) {
    const voice = voices[index];
    const reach = voice.position + to - from;
    if (voice.clip.decodedFrames < reach) decodeClip(voice.clip, reach);
    if (voice.fadeFramesLeft) addFading(bus, from, to, voice);
    else steady.push(voice);
  }
  let next = 0;
  for (; next + 4 <= steady.length; next += 4) {
    addFour(bus, from, to, steady[next], steady[next + 1], steady[next + 2], steady[next + 3]);
  }
  if (next + 2 <= steady.length) addTwo(bus, from, to, steady[next++], steady[next++]);
  if (next < steady.length) addOne(bus, from, to, steady[next]);
}
