import type { AudioDevice, AudioOutput } from '@/lib/device/audio-output-contract';
import type { PlayedBar } from '@/lib/music/played-bar';
import { CHANNELS } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import type { Arrangement } from '@/lib/sampler/renderer';

import { createChunkQueue } from './chunk-queue';

/** Keeps one performance sounding. Until `play` it only renders the opening, so that Play has nothing left to do. */
export interface Scheduler {
  play(): void;
  pause(): void;
  /** The bank must hold the arrangement's sounds. */
  change(arrangement: Arrangement): void;
  close(): void;
}

export interface SchedulerEvents {
  /** Audio that has just been heard: every frame once, in order. `endFrame` is the band's position now. */
  onHeard?(pcm: Int16Array, endFrame: number): void;
  /** A bar has begun, or a change to it has reached the ear. */
  onBar?(bar: PlayedBar, arrangement: Arrangement): void;
  /** The system stopped the sound, and the scheduler has paused. */
  onInterrupted(): void;
  /** The last note has rung out, or playing failed. Either way the scheduler has closed. */
  onEnd(error?: unknown): void;
}

const TICK_MS = 20;
/** How long one turn may keep the thread. */
const SLICE_MS = 8;
const CHANGE_SLICE_MS = 40;
/** With timers stopped, turns come only with the output's reports, and nobody is looking at the screen. */
const BACKGROUND_SLICE_MS = 80;
const TIMERS_STOPPED_MS = 500;
/** A dragged slider must not restart the rendering at every move. */
const CHANGE_INTERVAL_MS = 100;

export function createScheduler(bank: Bank, opening: Arrangement, device: AudioDevice, events: SchedulerEvents): Scheduler {
  const queue = createChunkQueue(bank, opening, device);
  let wanted = opening;
  let output: AudioOutput | null = null;
  let state: 'waiting' | 'playing' | 'closed' = 'waiting';
  let heardFrame = 0;
  let timer = setTimeout(onTimer, 0);
  let timerFiredAtMs = performance.now();
  let changedAtMs = -Infinity;

  function close(): void {
    state = 'closed';
    clearTimeout(timer);
    output?.close();
    output = null;
  }

  /** Reports what has been heard since the last look. */
  function follow(): void {
    const from = heardFrame;
    heardFrame = Math.max(from, output?.heardFrame() ?? 0);
    const to = heardFrame;
    const chunks = queue.queued.filter(({ startFrame, endFrame }) => startFrame < to && endFrame > from && from < to);
    queue.forgetHeard(to);
    for (const { startFrame, endFrame, pcm, marks, arrangement } of chunks) {
      const end = Math.min(endFrame, to);
      const heard = pcm.subarray(Math.max(0, from - startFrame) * CHANNELS, (end - startFrame) * CHANNELS);
      if (state !== 'closed') events.onHeard?.(heard, end);
      const mark = marks.filter(({ frame }) => frame >= from && frame < to).pop();
      if (mark && state !== 'closed') events.onBar?.(mark.bar, arrangement);
    }
  }

  /** A paused output would play its committed second or two of old audio, and an interrupted one may resume by itself. */
  function dropOutput(): void {
    output?.close();
    output = null;
    queue.restartAt(heardFrame);
  }

  function takeUpChange(): void {
    if (state === 'waiting' && output && (queue.queued[0] ?? queue).arrangement !== wanted) dropOutput();
    if (wanted === queue.arrangement) return;
    if (state === 'playing' && output && (queue.isReplacing || performance.now() - changedAtMs < CHANGE_INTERVAL_MS)) return;
    changedAtMs = performance.now();
    queue.change(output, wanted);
  }

  function isUrgent(): boolean {
    const queuedFrames = (queue.queued[queue.queued.length - 1]?.endFrame ?? heardFrame) - heardFrame;
    return state === 'playing' && queuedFrames < device.safeFrames;
  }

  /** Returns whether work is left. */
  function fill(): boolean {
    const beganAtMs = performance.now();
    const isInBackground = state === 'playing' && beganAtMs - timerFiredAtMs > TIMERS_STOPPED_MS;
    const sliceMs = isInBackground ? BACKGROUND_SLICE_MS : queue.isReplacing ? CHANGE_SLICE_MS : SLICE_MS;
    while (queue.work(output, heardFrame)) {
      if (performance.now() - beganAtMs >= sliceMs && !isUrgent()) return true;
    }
    return false;
  }

  function turn(): void {
    follow();
    if (state === 'closed') return;
    takeUpChange();
    const isBusy = fill();
    if (state === 'playing' && queue.isComplete && queue.queued.length === 0) {
      close();
      return events.onEnd();
    }
    clearTimeout(timer);
    if (isBusy || state === 'playing') timer = setTimeout(onTimer, isBusy ? 0 : TICK_MS);
  }

  function guarded(action: () => void): void {
    if (state === 'closed') return;
    try {
      action();
    } catch (error) {
      close();
      events.onEnd(error);
    }
  }

  function onTimer(): void {
    timerFiredAtMs = performance.now();
    guarded(turn);
  }

  function pause(): void {
    state = 'waiting';
    output?.pause();
    follow();
  }

  function onInterrupted(): void {
    if (state !== 'playing') return;
    guarded(pause);
    guarded(() => {
      dropOutput();
      events.onInterrupted();
    });
  }

  function play(): void {
    takeUpChange();
    state = 'playing';
    timerFiredAtMs = performance.now();
    output ??= device.open(heardFrame, { onProgress: () => guarded(turn), onInterrupted });
    output.play();
    turn();
  }

  return {
    play() {
      if (state === 'waiting') guarded(play);
    },
    pause: () => guarded(pause),
    change(arrangement) {
      wanted = arrangement;
      guarded(turn);
    },
    close,
  };
}
