import { SAMPLE_RATE } from './audio-format';
import type { Room } from './room';
import type { Strip } from './strip';

/** The limiter leaves everything under its knee (-3.5 dBFS) alone, and never reaches its ceiling (-0.5 dBFS). */
const KNEE = 22_000;
const CEILING = 31_000;
const RECOVERY_PER_FRAME = Math.exp(-1 / (0.25 * SAMPLE_RATE));

/** Before `mixDown`: a bus that often rests joins the room's answer, and so stays out of that loop. */
export function joinSides(bus: Float32Array, strip: Strip, { left, right }: Room, from: number, to: number): void {
  const { left: leftGain, right: rightGain } = strip;
  for (let i = from; i < to; i++) {
    const sample = bus[i];
    left[i] += sample * leftGain;
    right[i] += sample * rightGain;
  }
}

/** After `mixDown`: the same bus joins what the room is sent. */
export function joinSend(bus: Float32Array, { send: gain }: Strip, { send }: Room, from: number, to: number): void {
  for (let i = from; i < to; i++) send[i] += bus[i] * gain;
}

/**
 * Sums the first four buses and the room into `out` from `outIndex` on, feeds the room, and limits: all in one loop,
 * since an interpreter pays mostly for loads and stores. Takes and returns the limiter's peak, which is 0 at rest.
 */
export function mixDown(
  buses: Float32Array[], strips: readonly Strip[], room: Room, from: number, to: number,
  out: Int16Array, outIndex: number, heldPeak: number,
): number {
  const busA = buses[0], { left: leftA, right: rightA, send: sendA } = strips[0];
  const busB = buses[1], { left: leftB, right: rightB, send: sendB } = strips[1];
  const busC = buses[2], { left: leftC, right: rightC, send: sendC } = strips[2];
  const busD = buses[3], { left: leftD, right: rightD, send: sendD } = strips[3];
  const { send, left: wetLeft, right: wetRight } = room;
  const knee = KNEE, lowKnee = -KNEE, headroom = CEILING - KNEE, recovery = RECOVERY_PER_FRAME;
  let peak = heldPeak;
  let at = outIndex;
  for (let i = from; i < to; i++) {
    const a = busA[i], b = busB[i], c = busC[i], d = busD[i];
    let left = a * leftA + b * leftB + c * leftC + d * leftD + wetLeft[i];
    let right = a * rightA + b * rightB + c * rightC + d * rightD + wetRight[i];
    send[i] = a * sendA + b * sendB + c * sendC + d * sendD;
    if (peak > knee || left > knee || left < lowKnee || right > knee || right < lowKnee) {
      peak *= recovery;
      if (left > peak) peak = left;
      if (-left > peak) peak = -left;
      if (right > peak) peak = right;
      if (-right > peak) peak = -right;
      const over = peak - knee;
      if (over > 0) {
        const gain = (knee + (headroom * over) / (headroom + over)) / peak;
        left *= gain;
        right *= gain;
      } else {
        peak = 0;
      }
    }
    out[at++] = left;
    out[at++] = right;
  }
  return peak;
}
