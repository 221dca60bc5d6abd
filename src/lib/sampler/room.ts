import { SAMPLE_RATE } from './audio-format';

/** The room answers one block late, which serves as its pre-delay (17 ms). */
export const BLOCK_FRAMES = 768;

const DECAY_SECONDS = 1.05;
/** By then the tail is under the output's last bits. */
export const ROOM_TAIL_FRAMES = Math.round(1.2 * DECAY_SECONDS * SAMPLE_RATE);

/** A warm room has little above 6 kHz, so it runs at a third of the output's rate. Lengths are in those samples. */
const ROOM_RATE = SAMPLE_RATE / 3;
const DIFFUSER_LENGTHS = [41, 103, 181];
const LINE_LENGTHS = [443, 593, 769, 991];
/** Each delay ends where the next begins, so one address serves a read and a write. */
const TAPS = [...DIFFUSER_LENGTHS, ...LINE_LENGTHS].reduce((taps, length) => [...taps, taps[taps.length - 1] + length], [0]);
const DELAY_SAMPLES = TAPS[TAPS.length - 1] + 1;
/** Half of each is the mixing matrix's own scale. */
const LINE_GAINS = LINE_LENGTHS.map((length) => 0.5 * 0.001 ** (length / ROOM_RATE / DECAY_SECONDS));
/** The delays slide down through this many spare samples, which saves wrapping every address. */
const SLIDE_SAMPLES = 8 * (BLOCK_FRAMES / 3);

/** A feedback delay network of four lines behind three diffusers. */
export interface Room {
  /** What the present block sends. */
  readonly send: Float32Array;
  /** What the present block hears. */
  readonly left: Float32Array;
  readonly right: Float32Array;
  readonly delays: Float32Array;
  head: number;
  /** The last values of its filters and outputs. */
  held: readonly number[];
}

export function createRoom(): Room {
  return {
    send: new Float32Array(BLOCK_FRAMES),
    left: new Float32Array(BLOCK_FRAMES),
    right: new Float32Array(BLOCK_FRAMES),
    delays: new Float32Array(SLIDE_SAMPLES + DELAY_SAMPLES),
    head: SLIDE_SAMPLES,
    held: [0, 0, 0, 0, 0],
  };
}

export function copyRoom(room: Room): Room {
  const copy = { ...createRoom(), head: room.head, held: room.held };
  for (const name of ['send', 'left', 'right', 'delays'] as const) copy[name].set(room[name]);
  return copy;
}

/** Turns the finished block's send into the next block's reverberation. */
export function reverberate(room: Room): void {
  const { send, left, right, delays, held } = room;
  if (room.head === 0) {
    delays.set(new Float32Array(delays.buffer, 0, DELAY_SAMPLES), SLIDE_SAMPLES);
    room.head = SLIDE_SAMPLES;
  }
  const tap1 = TAPS[1], tap2 = TAPS[2], tap3 = TAPS[3], tapA = TAPS[4], tapB = TAPS[5], tapC = TAPS[6], tapD = TAPS[7];
  const gainA = LINE_GAINS[0], gainB = LINE_GAINS[1], gainC = LINE_GAINS[2], gainD = LINE_GAINS[3];
  let rumble = held[0], dampedC = held[1], dampedD = held[2], lastLeft = held[3], lastRight = held[4];
  let { head } = room;
  const frames = BLOCK_FRAMES;
  for (let i = 0; i < frames; i += 3) {
    head--;
    // Keep rumble out. The tiny constant spares the processor denormal numbers in a long silence.
    const second = i + 1, third = i + 2;
    const input = send[i] + send[second] + send[third] - rumble;
    rumble += 0.06 * input + 1e-6;

    const at1 = head + tap1, at2 = head + tap2, at3 = head + tap3;
    const echo1 = delays[at1], echo2 = delays[at2], echo3 = delays[at3];
    const diffuse1 = echo1 + 0.62 * (delays[head] = input - 0.62 * echo1);
    const diffuse2 = echo2 + 0.62 * (delays[at1] = diffuse1 - 0.62 * echo2);
    const diffuse3 = echo3 + 0.62 * (delays[at2] = diffuse2 - 0.62 * echo3);

    const atA = head + tapA, atB = head + tapB, atC = head + tapC;
    const a = delays[atA] * gainA;
    const b = delays[atB] * gainB;
    dampedC += 0.8 * (delays[atC] * gainC - dampedC);
    dampedD += 0.72 * (delays[head + tapD] * gainD - dampedD);
    const sumAB = a + b + diffuse3, gapAB = a - b, sumCD = dampedC + dampedD, gapCD = dampedC - dampedD;
    const wetLeft = (delays[at3] = gapAB + gapCD) + diffuse2 * 0.6;
    const wetRight = (delays[atA] = sumAB - sumCD) - diffuse3 * 0.4;
    delays[atB] = gapAB - gapCD;
    delays[atC] = sumAB + sumCD;

    const leftStep = (wetLeft - lastLeft) / 3, rightStep = (wetRight - lastRight) / 3;
    left[i] = lastLeft + leftStep;
    right[i] = lastRight + rightStep;
    left[second] = wetLeft - leftStep;
    right[second] = wetRight - rightStep;
    left[third] = lastLeft = wetLeft;
    right[third] = lastRight = wetRight;
  }
  room.head = head;
  room.held = [rumble, dampedC, dampedD, lastLeft, lastRight];
}
