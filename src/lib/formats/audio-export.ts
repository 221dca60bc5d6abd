import { barSeconds, playedBars } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import { createRenderer } from '@/lib/sampler/renderer';
import type { Arrangement } from '@/lib/sampler/renderer';

import { AAC_BITS_PER_SECOND, AAC_BLOCK_FRAMES, createAacEncoder } from './aac/encoder';
import { pcmBytes, wavHeader } from './wav';

export type AudioFormat = 'wav' | 'aac';

export interface AudioPiece {
  /** The caller's to keep. */
  bytes: Uint8Array;
  /** How much of the file is now made, from 0 to 1. */
  progress: number;
}

const LONGEST_EXPORT_MINUTES = 60;
/** A fixed time for the last chord to ring, so that a WAV header can give the length before any sound is made. */
const TAIL_SECONDS = 2;
const FADE_FRAMES = SAMPLE_RATE / 2;
const WAV_PIECE_FRAMES = 4096;

const BYTES_PER_SECOND: Record<AudioFormat, number> = {
  wav: SAMPLE_RATE * CHANNELS * Int16Array.BYTES_PER_ELEMENT,
  aac: AAC_BITS_PER_SECOND / 8,
};

/** Throws as soon as the count passes the limit, however long the performance is. */
export function exportSeconds(plan: PerformancePlan): number {
  let seconds = 0;
  for (const bar of playedBars(plan)) {
    seconds += barSeconds(bar);
    if (Math.round(seconds * SAMPLE_RATE) > LONGEST_EXPORT_MINUTES * 60 * SAMPLE_RATE) {
      throw new Error(`An export can last ${LONGEST_EXPORT_MINUTES} minutes at most. Lower the repeats or raise the tempo.`);
    }
  }
  return seconds + TAIL_SECONDS;
}

export function estimateAudioBytes(plan: PerformancePlan, format: AudioFormat): number {
  return Math.ceil(exportSeconds(plan) * BYTES_PER_SECOND[format]);
}

/** The file in order, rendered as it is read. A performance that is too long is refused before the first piece. */
export function encodeAudio(bank: Bank, arrangement: Arrangement, format: AudioFormat): Iterable<AudioPiece> {
  const frames = Math.round(exportSeconds(arrangement.plan) * SAMPLE_RATE);
  const renderer = createRenderer(bank, arrangement);
  const renderAt = (frame: number, out: Int16Array): void => {
    const audible = out.subarray(0, Math.max(0, frames - frame) * CHANNELS);
    out.fill(0, renderer.render(audible) * CHANNELS);
    fadeOut(audible, frames - frame);
  };
  return format === 'wav' ? wavPieces(frames, renderAt) : aacPieces(frames, renderAt);
}

type RenderAt = (frame: number, out: Int16Array) => void;

function fadeOut(pcm: Int16Array, framesLeft: number): void {
  for (let index = Math.max(0, framesLeft - FADE_FRAMES) * CHANNELS; index < pcm.length; index++) {
    pcm[index] *= (framesLeft - index / CHANNELS) / FADE_FRAMES;
  }
}

function* wavPieces(frames: number, renderAt: RenderAt): Iterable<AudioPiece> {
  yield { bytes: wavHeader(frames), progress: 0 };
  for (let frame = 0; frame < frames; frame += WAV_PIECE_FRAMES) {
    const end = Math.min(frames, frame + WAV_PIECE_FRAMES);
    const pcm = new Int16Array((end - frame) * CHANNELS);
    renderAt(frame, pcm);
    yield { bytes: pcmBytes(pcm), progress: end / frames };
  }
}

function* aacPieces(frames: number, renderAt: RenderAt): Iterable<AudioPiece> {
  const encode = createAacEncoder();
  const block = new Int16Array(AAC_BLOCK_FRAMES * CHANNELS);
  const blocks = Math.ceil(frames / AAC_BLOCK_FRAMES) + 1;
  for (let index = 0; index < blocks; index++) {
    renderAt(index * AAC_BLOCK_FRAMES, block);
    yield { bytes: encode(block), progress: (index + 1) / blocks };
  }
}
