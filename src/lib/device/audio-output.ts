import { createAudioPlaylist } from 'expo-audio';
import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';
import type { File } from 'expo-file-system';

import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';

import type { AudioDevice, AudioOutput, OutputEvents } from './audio-output-contract';
import { deleteChunkFile, writeChunkFile } from './audio-output-files';
import { soundUnavailable } from './audio-unavailable';

interface Entry {
  startFrame: number;
  endFrame: number;
  file: File;
}

const STATUS_INTERVAL_MS = 100;
/** The position runs on from the last status for this long at most. */
const LONGEST_GUESS_MS = 2.5 * STATUS_INTERVAL_MS;
/** A status that trails the running position by more than this is very late, or the player has hesitated. */
const PLAUSIBLE_LAG_FRAMES = 0.03 * SAMPLE_RATE;
/** Android reads up to 750 ms ahead, and removing an entry that it has begun to read breaks the sound. */
const COMMITTED_FRAMES = SAMPLE_RATE;
/** A player that should be sounding and has not moved for this long is not going to. */
const STALL_MS = 3000;

function frameIn({ startFrame, endFrame }: Entry, seconds: number): number {
  return Math.min(endFrame, startFrame + Math.round(seconds * SAMPLE_RATE));
}

/**
 * One playlist of short WAV files. Only `add` and the removal of future entries are used, since on iOS anything else
 * restarts the current entry: played entries stay in the playlist and only their files go.
 */
function open(startFrame: number, events: OutputEvents): AudioOutput {
  let playlist: AudioPlaylist | null = null;
  let subscription: { remove(): void } | null = null;
  /** From the current one on; the first has the index `playedCount` in the playlist. */
  let entries: Entry[] = [];
  let playedCount = 0;
  let shouldPlay = false;
  let hasStarted = false;
  let seen = { frame: startFrame, atMs: 0, isMoving: false };
  let movedAtMs = 0;
  let confirmedAtMs = 0;

  function forgetPlayed(count: number): void {
    for (const { file } of entries.splice(0, count - playedCount)) deleteChunkFile(file);
    playedCount = Math.max(playedCount, count);
  }

  /** Android's getters wait for the main thread, so this is asked about once a file and not at every status. */
  function askPosition(): void {
    if (!playlist) return;
    const { currentIndex, currentTime, playing, isBuffering } = playlist.currentStatus;
    const atMs = performance.now();
    const entry = entries[currentIndex - playedCount];
    if (!entry || !Number.isFinite(currentTime)) return;
    forgetPlayed(currentIndex);
    const frame = Math.max(seen.frame, frameIn(entry, currentTime));
    if (frame > seen.frame) movedAtMs = atMs;
    seen = { frame, atMs, isMoving: shouldPlay && playing && !isBuffering };
    confirmedAtMs = atMs;
  }

  function runningFrame(): number {
    const runMs = seen.isMoving ? Math.min(performance.now(), confirmedAtMs + LONGEST_GUESS_MS) - seen.atMs : 0;
    return Math.min(seen.frame + Math.round((runMs * SAMPLE_RATE) / 1000), entries.at(-1)?.endFrame ?? seen.frame);
  }

  /** A status carries no time and arrives late by an unknown amount, so it can bear the position out but not set it. */
  function followStatus({ currentIndex, currentTime, playing }: AudioPlaylistStatus): void {
    confirmedAtMs = performance.now();
    const isSameRun = seen.isMoving && playing && currentIndex === playedCount;
    if (!isSameRun || Math.abs(runningFrame() - frameIn(entries[0], currentTime)) > PLAUSIBLE_LAG_FRAMES) askPosition();
  }

  function startPlaylist(): void {
    if (!shouldPlay || entries.length === 0) return;
    if (!playlist) {
      const sources = entries.map(({ file }) => ({ uri: file.uri }));
      playlist = createAudioPlaylist({ sources, updateInterval: STATUS_INTERVAL_MS, loop: 'none' });
      subscription = playlist.addListener('playlistStatusUpdate', onStatus);
    }
    hasStarted = false;
    movedAtMs = performance.now();
    try {
      playlist.play();
    } catch (cause) {
      // iOS refuses to activate the session during a call.
      throw soundUnavailable(cause);
    }
  }

  function releasePlaylist(): void {
    subscription?.remove();
    playlist?.pause();
    playlist?.destroy();
    playlist?.release();
    playlist = null;
    playedCount = 0;
  }

  /** The end of the stream or an underrun. A finished playlist cannot be trusted to go on, so the rest gets a new one. */
  function runDry(finishedCount: number): void {
    const frame = entries[finishedCount - playedCount - 1]?.endFrame ?? seen.frame;
    seen = { frame, atMs: performance.now(), isMoving: false };
    forgetPlayed(finishedCount);
    releasePlaylist();
    startPlaylist();
  }

  /** Statuses arrive late, so one that says "paused" is checked. Running dry looks alike, but for the position. */
  function isPausedBySystem({ playing, isBuffering, isLoaded }: AudioPlaylistStatus): boolean {
    if (!shouldPlay || !hasStarted || playing || isBuffering || !isLoaded) return false;
    return playlist?.playing === false && seen.frame < entries[entries.length - 1].endFrame;
  }

  function onStatus(status: AudioPlaylistStatus): void {
    if (status.didJustFinish) {
      runDry(status.trackCount);
    } else {
      followStatus(status);
      hasStarted ||= shouldPlay && status.playing && !status.isBuffering;
      if (isPausedBySystem(status)) return events.onInterrupted();
    }
    events.onProgress();
  }

  function hasStalled(): boolean {
    return playlist !== null && shouldPlay && performance.now() - movedAtMs > STALL_MS;
  }

  function heardFrame(): number {
    if (hasStalled()) askPosition();
    if (hasStalled()) void Promise.resolve().then(events.onInterrupted);
    return runningFrame();
  }

  return {
    write(chunks) {
      while (entries.length > 0 && entries[entries.length - 1].startFrame >= chunks[0].startFrame) {
        playlist?.remove(playedCount + entries.length - 1);
        deleteChunkFile(entries.pop()!.file);
      }
      for (const chunk of chunks) {
        const file = writeChunkFile(chunk.pcm);
        entries.push({ startFrame: chunk.startFrame, endFrame: chunk.startFrame + chunk.pcm.length / CHANNELS, file });
        playlist?.add({ uri: file.uri });
      }
      if (!playlist) startPlaylist();
    },
    heardFrame,
    committedFrame() {
      askPosition();
      return seen.frame + COMMITTED_FRAMES;
    },
    play() {
      shouldPlay = true;
      startPlaylist();
    },
    pause() {
      shouldPlay = false;
      playlist?.pause();
      askPosition();
      seen.isMoving = false;
    },
    close() {
      shouldPlay = false;
      releasePlaylist();
      entries.forEach(({ file }) => deleteChunkFile(file));
      entries = [];
    },
  };
}

export const audioDevice: AudioDevice = {
  chunkFrames: SAMPLE_RATE,
  startFrames: 2 * SAMPLE_RATE,
  safeFrames: 1.2 * SAMPLE_RATE,
  aheadFrames: 4 * SAMPLE_RATE,
  open,
};
