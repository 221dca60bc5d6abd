import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { audioContext, holdAudioContext } from './audio-output-context';
import type { AudioDevice, AudioOutput, OutputEvents, PcmChunk } from './audio-output-contract';

interface Entry {
  startFrame: number;
  endFrame: number;
  buffer: AudioBuffer;
  source: AudioBufferSourceNode | null;
}

/** A stretch of unbroken playing. */
interface Run {
  fromFrame: number;
  /** Added to a frame of the stream, gives the context's frame. Whole, so that chunks join to the sample. */
  offsetFrames: number;
  gain: GainNode;
  releaseContext: () => void;
}

/** Stopping or resuming in mid-wave clicks. */
const FADE_SECONDS = 0.015;
/** The audio thread runs on while sources are being scheduled. */
const MARGIN_SECONDS = 0.02;

function toBuffer({ pcm }: PcmChunk): AudioBuffer {
  const frames = pcm.length / CHANNELS;
  const buffer = audioContext().createBuffer(CHANNELS, frames, SAMPLE_RATE);
  for (let channel = 0; channel < CHANNELS; channel++) {
    const samples = buffer.getChannelData(channel);
    for (let frame = 0; frame < frames; frame++) samples[frame] = pcm[frame * CHANNELS + channel] / 32768;
  }
  return buffer;
}

function cancel({ source }: Entry): void {
  if (!source) return;
  source.onended = null;
  source.stop();
  source.disconnect();
}

function open(startFrame: number, events: OutputEvents): AudioOutput {
  const context = audioContext();
  let entries: Entry[] = [];
  let endFrame = startFrame;
  let restFrame = startFrame;
  let shouldPlay = false;
  let run: Run | null = null;

  const contextFrame = (secondsFromNow: number): number => Math.round((context.currentTime + secondsFromNow) * SAMPLE_RATE);
  const earliestFrame = (): number => contextFrame(context.baseLatency + MARGIN_SECONDS);
  const streamFrame = (secondsFromNow: number): number => (
    run ? Math.min(endFrame, Math.max(run.fromFrame, contextFrame(secondsFromNow) - run.offsetFrames)) : restFrame
  );

  function schedule(entry: Entry, { fromFrame, offsetFrames, gain }: Run): void {
    const skipped = Math.max(0, fromFrame - entry.startFrame);
    const source = new AudioBufferSourceNode(context, { buffer: entry.buffer });
    source.connect(gain);
    source.onended = () => {
      source.disconnect();
      events.onProgress();
    };
    source.start((entry.startFrame + skipped + offsetFrames) / SAMPLE_RATE, skipped / SAMPLE_RATE);
    entry.source = source;
  }

  function beginRun(): void {
    entries = entries.filter((entry) => entry.endFrame > restFrame);
    if (run || !shouldPlay || entries.length === 0) return;
    const gain = new GainNode(context);
    gain.connect(context.destination);
    run = { releaseContext: holdAudioContext(), fromFrame: restFrame, offsetFrames: earliestFrame() - restFrame, gain };
    if (restFrame > 0) {
      const startsAt = (restFrame + run.offsetFrames) / SAMPLE_RATE;
      gain.gain.setValueAtTime(0, startsAt).linearRampToValueAtTime(1, startsAt + FADE_SECONDS);
    }
    for (const entry of entries) schedule(entry, run);
  }

  function endRun(): void {
    if (!run) return;
    const { gain, releaseContext } = run;
    const silentAt = context.currentTime + FADE_SECONDS;
    gain.gain.cancelScheduledValues(0).setValueAtTime(1, context.currentTime).linearRampToValueAtTime(0, silentAt);
    for (const { source } of entries) source?.stop(silentAt);
    setTimeout(() => gain.disconnect(), 1000);
    releaseContext();
    restFrame = streamFrame(0);
    run = null;
  }

  function append(chunk: PcmChunk): void {
    const buffer = toBuffer(chunk);
    endFrame = chunk.startFrame + buffer.length;
    const entry = { startFrame: chunk.startFrame, endFrame, buffer, source: null };
    entries.push(entry);
    if (run) schedule(entry, run);
    else beginRun();
  }

  function onStateChange(): void {
    if (run && context.state !== 'running') events.onInterrupted();
  }
  context.addEventListener('statechange', onStateChange);

  return {
    write(chunks) {
      // After an underrun the stream goes on from where it ran dry, in a new run.
      if (streamFrame(0) >= endFrame) endRun();
      const from = chunks[0].startFrame;
      const heard = streamFrame(0);
      const replaced = entries.filter((entry) => entry.startFrame >= from);
      entries = entries.filter((entry) => entry.startFrame < from && entry.endFrame > heard);
      // The first chunk is due soonest, so it waits neither for the others nor for the old ones to be cleared away.
      replaced.slice(0, 1).forEach(cancel);
      append(chunks[0]);
      replaced.slice(1).forEach(cancel);
      chunks.slice(1).forEach(append);
    },
    // Safari before 18.4 has no `outputLatency`.
    heardFrame: () => streamFrame(-(context.baseLatency + (context.outputLatency ?? 0))),
    committedFrame: () => streamFrame(context.baseLatency + 2 * MARGIN_SECONDS),
    play() {
      shouldPlay = true;
      beginRun();
    },
    pause() {
      shouldPlay = false;
      endRun();
    },
    close() {
      shouldPlay = false;
      endRun();
      context.removeEventListener('statechange', onStateChange);
    },
  };
}

export const audioDevice: AudioDevice = {
  chunkFrames: 2048,
  startFrames: 0.2 * SAMPLE_RATE,
  safeFrames: 0.6 * SAMPLE_RATE,
  aheadFrames: 3 * SAMPLE_RATE,
  open,
};
