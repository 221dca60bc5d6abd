/** Interleaved stereo, and where it lies in the performance. */
export interface PcmChunk {
  startFrame: number;
  pcm: Int16Array;
}

/** A speaker that plays one stream, handed to it in chunks ahead of time. */
export interface AudioOutput {
  /** Queues chunks that follow one another, in place of all that was queued from the first one on. */
  write(chunks: readonly PcmChunk[]): void;
  /** The frame that reaches the ear now. It waits at the end of the queue if that runs dry. */
  heardFrame(): number;
  /** Chunks that start before this frame can no longer be replaced. */
  committedFrame(): number;
  play(): void;
  pause(): void;
  close(): void;
}

export interface OutputEvents {
  /** Comes even while timers are stopped, as they are in Android's background. */
  onProgress(): void;
  /** The system stopped the sound: a call, another app or, on iOS, unplugged headphones. */
  onInterrupted(): void;
}

export interface AudioDevice {
  chunkFrames: number;
  /** How much must be ready before sound starts, or before queued chunks are replaced. */
  startFrames: number;
  /** With less than this queued, sound comes before a smooth screen and rendering does not yield. */
  safeFrames: number;
  /** How much is kept queued. */
  aheadFrames: number;
  open(startFrame: number, events: OutputEvents): AudioOutput;
}
