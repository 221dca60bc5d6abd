import type { PcmChunk } from '@/lib/device/audio-output-contract';
import { CHANNELS } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import { createRenderer } from '@/lib/sampler/renderer';
import type { Arrangement, BarMark, RendererSnapshot } from '@/lib/sampler/renderer';

export interface Chunk extends PcmChunk {
  endFrame: number;
  marks: BarMark[];
  arrangement: Arrangement;
  /** Rewinding to `before` with `arrangement` renders this chunk again. */
  before: RendererSnapshot;
  after: RendererSnapshot;
}

/** The renderer's stream, made a slice at a time and cut into chunks that it can go back to. */
export interface ChunkSource {
  readonly arrangement: Arrangement;
  /** The state at the start of the chunk being made. */
  readonly origin: RendererSnapshot;
  readonly isDone: boolean;
  /** Does a moment's work, and returns the chunk if that completed one. */
  renderSlice(): Chunk | null;
  rewind(to: RendererSnapshot, arrangement: Arrangement): void;
  /** Goes back to a frame inside a chunk. */
  seek(chunk: Chunk, frame: number): void;
}

/** A few milliseconds of work on a slow phone. */
const SLICE_FRAMES = 1024;

export function createChunkSource(bank: Bank, opening: Arrangement, chunkFrames: number): ChunkSource {
  let arrangement = opening;
  let marks: BarMark[] = [];
  const renderer = createRenderer(bank, opening, (mark) => marks.push(mark));
  let origin = renderer.snapshot();
  let startFrame = 0;
  let pcm = new Int16Array(chunkFrames * CHANNELS);
  let isDone = false;

  function beginChunk(at: RendererSnapshot): void {
    origin = at;
    startFrame = renderer.frame;
    marks = [];
  }

  function rewind(to: RendererSnapshot, wanted: Arrangement): void {
    renderer.restore(to);
    beginChunk(to);
    arrangement = wanted;
    isDone = false;
    renderer.change(wanted);
  }

  return {
    get arrangement() {
      return arrangement;
    },
    get origin() {
      return origin;
    },
    get isDone() {
      return isDone;
    },
    renderSlice() {
      const from = (renderer.frame - startFrame) * CHANNELS;
      const slice = pcm.subarray(from, from + SLICE_FRAMES * CHANNELS);
      isDone = renderer.render(slice) * CHANNELS < slice.length;
      const frames = renderer.frame - startFrame;
      if (frames === 0 || (frames < chunkFrames && !isDone)) return null;
      const after = renderer.snapshot();
      const chunk = {
        startFrame, endFrame: renderer.frame, pcm: pcm.subarray(0, frames * CHANNELS), marks, arrangement, before: origin, after,
      };
      pcm = new Int16Array(chunkFrames * CHANNELS);
      beginChunk(after);
      return chunk;
    },
    rewind,
    seek(chunk, frame) {
      rewind(chunk.before, chunk.arrangement);
      renderer.render(pcm.subarray(0, (frame - chunk.startFrame) * CHANNELS));
      beginChunk(renderer.snapshot());
    },
  };
}
