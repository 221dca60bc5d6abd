import { type Clip, decodeClip } from './clip';

/** One sounding note. It is plain data, so a shallow copy is a snapshot. */
export interface Voice {
  readonly soundId: string;
  readonly key: number;
  readonly clip: Clip;
  position: number;
  gain: number;
  /** What the gain loses at each frame of a fade. */
  slope: number;
  /** The frame at which it is let go. */
  releaseFrame: number;
  /** The length of its fade, whether begun or still to come. */
  fadeFrames: number;
  /** 0 until the fade begins. */
  fadeFramesLeft: number;
}

/** Fades from the present level, unless the voice would be gone sooner anyway. */
export function fadeOut(voice: Voice, frames: number): void {
  if (voice.fadeFramesLeft && voice.fadeFramesLeft <= frames) return;
  voice.slope = voice.gain / frames;
  voice.fadeFrames = voice.fadeFramesLeft = frames;
  voice.releaseFrame = Infinity;
}

/** Holds the present level until a new release. */
export function holdUntil(voice: Voice, releaseFrame: number): void {
  voice.slope = voice.fadeFramesLeft = 0;
  voice.releaseFrame = releaseFrame;
}

// An interpreter pays as much for a loop and its bus access as for a voice, so voices share loops:
// the first one to three write the bus, and the rest are added in fours.

function writeOne(bus: Float32Array, from: number, to: number, a: Voice): void {
  const pcm = a.clip.pcm, shift = a.position - from, slope = a.slope;
  let { gain } = a;
  for (let i = from; i < to; i++) bus[i] = pcm[i + shift] * (gain -= slope);
  a.gain = gain;
}

function writeTwo(bus: Float32Array, from: number, to: number, a: Voice, b: Voice): void {
  const pcmA = a.clip.pcm, shiftA = a.position - from, slopeA = a.slope;
  const pcmB = b.clip.pcm, shiftB = b.position - from, slopeB = b.slope;
  let gainA = a.gain, gainB = b.gain;
  for (let i = from; i < to; i++) bus[i] = pcmA[i + shiftA] * (gainA -= slopeA) + pcmB[i + shiftB] * (gainB -= slopeB);
  a.gain = gainA;
  b.gain = gainB;
}

function writeThree(bus: Float32Array, from: number, to: number, a: Voice, b: Voice, c: Voice): void {
  const pcmA = a.clip.pcm, shiftA = a.position - from, slopeA = a.slope;
  const pcmB = b.clip.pcm, shiftB = b.position - from, slopeB = b.slope;
  const pcmC = c.clip.pcm, shiftC = c.position - from, slopeC = c.slope;
  let gainA = a.gain, gainB = b.gain, gainC = c.gain;
  for (let i = from; i < to; i++) {
    bus[i] = pcmA[i + shiftA] * (gainA -= slopeA) + pcmB[i + shiftB] * (gainB -= slopeB) +
      pcmC[i + shiftC] * (gainC -= slopeC);
  }
  a.gain = gainA;
  b.gain = gainB;
  c.gain = gainC;
}

function addFour(bus: Float32Array, from: number, to: number, a: Voice, b: Voice, c: Voice, d: Voice): void {
  const pcmA = a.clip.pcm, shiftA = a.position - from, slopeA = a.slope;
  const pcmB = b.clip.pcm, shiftB = b.position - from, slopeB = b.slope;
  const pcmC = c.clip.pcm, shiftC = c.position - from, slopeC = c.slope;
  const pcmD = d.clip.pcm, shiftD = d.position - from, slopeD = d.slope;
  let gainA = a.gain, gainB = b.gain, gainC = c.gain, gainD = d.gain;
  for (let i = from; i < to; i++) {
    bus[i] += pcmA[i + shiftA] * (gainA -= slopeA) + pcmB[i + shiftB] * (gainB -= slopeB) +
      pcmC[i + shiftC] * (gainC -= slopeC) + pcmD[i + shiftD] * (gainD -= slopeD);
  }
  a.gain = gainA;
  b.gain = gainB;
  c.gain = gainC;
  d.gain = gainD;
}

/** Plays voices into an empty bus, over a stretch in which none of them starts, loops, is let go or ends. */
export function playVoices(bus: Float32Array, from: number, to: number, voices: Voice[]): void {
  for (let index = 0; index < voices.length; index++) {
    const { clip, position } = voices[index];
    if (clip.decodedFrames < position + to - from) decodeClip(clip, position + to - from);
  }
  const odd = voices.length % 4;
  if (odd === 1) writeOne(bus, from, to, voices[0]);
  if (odd === 2) writeTwo(bus, from, to, voices[0], voices[1]);
  if (odd === 3) writeThree(bus, from, to, voices[0], voices[1], voices[2]);
  for (let next = odd; next < voices.length; next += 4) {
    addFour(bus, from, to, voices[next], voices[next + 1], voices[next + 2], voices[next + 3]);
  }
}
