import type { AudioDevice, AudioOutput } from '@/lib/device/audio-output-contract';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import type { Arrangement } from '@/lib/sampler/renderer';

import { createChunkSource } from './chunk-source';
import type { Chunk } from './chunk-source';

/** The audio between the renderer and the ear. It has no clock: the scheduler says when to work. */
export interface ChunkQueue {
  /** Handed to the output and not yet heard to their end. */
  readonly queued: readonly Chunk[];
  /** What new audio is rendered with. */
  readonly arrangement: Arrangement;
  /** New audio is being made for a stretch that is already queued. */
  readonly isReplacing: boolean;
  /** All of the performance has been handed over. */
  readonly isComplete: boolean;
  /** Does a moment's work. Returns false when enough is ready. With no output it only makes the opening. */
  work(output: AudioOutput | null, heardFrame: number): boolean;
  /** Renders again from the first frame that the output can give up. The old audio stays until the new is ready. */
  change(output: AudioOutput | null, arrangement: Arrangement): void;
  forgetHeard(heardFrame: number): void;
  /** For a new output that begins at this frame. */
  restartAt(frame: number): void;
}

/** A first guess at how far the sound moves on while its replacement is rendered. */
const USUAL_LEAD_FRAMES = 0.03 * SAMPLE_RATE;

export function createChunkQueue(bank: Bank, opening: Arrangement, device: AudioDevice): ChunkQueue {
  const source = createChunkSource(bank, opening, device.chunkFrames);
  const openingFrames = Math.max(device.startFrames, device.safeFrames);
  let queued: Chunk[] = [];
  /** Rendered, and waiting to be handed over together. */
  let staged: Chunk[] = [];
  let queueEnd = { frame: 0, state: source.origin };
  let stagedFromFrame = 0;

  function restage(fromFrame: number, arrangement: Arrangement): void {
    const chunk = queued.find(({ startFrame }) => startFrame >= fromFrame);
    staged = [];
    stagedFromFrame = chunk?.startFrame ?? queueEnd.frame;
    source.rewind(chunk?.before ?? queueEnd.state, arrangement);
  }

  const isReplacing = (): boolean => stagedFromFrame < queueEnd.frame && (staged.length > 0 || !source.isDone);

  function handOver(output: AudioOutput): void {
    if (isReplacing()) {
      const committed = output.committedFrame();
      const lateFrames = committed - stagedFromFrame;
      if (lateFrames > 0) return restage(committed + lateFrames + USUAL_LEAD_FRAMES, source.arrangement);
    }
    output.write(staged);
    const last = staged[staged.length - 1];
    queued = [...queued.filter(({ startFrame }) => startFrame < stagedFromFrame), ...staged];
    queueEnd = { frame: last.endFrame, state: last.after };
    staged = [];
    stagedFromFrame = last.endFrame;
  }

  return {
    get queued() {
      return queued;
    },
    get arrangement() {
      return source.arrangement;
    },
    get isReplacing() {
      return isReplacing();
    },
    get isComplete() {
      return source.isDone && staged.length === 0;
    },
    work(output, heardFrame) {
      const readyFrames = (staged[staged.length - 1]?.endFrame ?? stagedFromFrame) - heardFrame;
      const extendsSound = stagedFromFrame === queueEnd.frame && queueEnd.frame > heardFrame;
      const isEnough = source.isDone || readyFrames >= device.startFrames;
      if (output && staged.length > 0 && (extendsSound || isEnough)) {
        handOver(output);
        return true;
      }
      const isFull = output ? readyFrames >= device.aheadFrames && !isReplacing() : readyFrames >= openingFrames;
      if (source.isDone || isFull) return false;
      const chunk = source.renderSlice();
      if (chunk) staged.push(chunk);
      return true;
    },
    change(output, arrangement) {
      restage(output ? output.committedFrame() + USUAL_LEAD_FRAMES : queueEnd.frame, arrangement);
    },
    forgetHeard(heardFrame) {
      while (queued.length > 0 && queued[0].endFrame <= heardFrame) queued.shift();
    },
    restartAt(frame) {
      const chunk = queued.find(({ endFrame }) => endFrame > frame);
      if (chunk) source.seek(chunk, frame);
      else source.rewind(queueEnd.state, source.arrangement);
      queued = [];
      staged = [];
      stagedFromFrame = frame;
      queueEnd = { frame, state: source.origin };
    },
  };
}
