import type { AudioPlaylistOptions, AudioPlaylistStatus } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { speaker } from './speaker';

type Listener = (status: AudioPlaylistStatus) => void;
type Entry = { uri: string; pcm?: Int16Array };

const RATE = 44_100;
const WAV_HEADER_BYTES = 44;
const NATIVE_TICK_MS = 10;
const START_DELAY_MS = 40;

const isAndroid = () => Platform.OS === 'android';
const readAheadFrames = () => (isAndroid() ? 0.75 * RATE : 0);

/**
 * `AudioPlaylist` with `loop: 'none'`, after AudioPlaylist.swift and AudioPlaylist.kt. It runs on `performance.now`
 * and `setInterval`, so it follows fake timers and goes on when a test stops `setTimeout`. Events arrive late, as
 * they do from native code.
 */
class Playlist {
  private entries: Entry[];
  private index = 0;
  private frame = 0;
  private state: 'paused' | 'playing' | 'ended' | 'released' = 'paused';
  /** The clock, in frames, up to which sound has been played. In the future while the player starts up. */
  private playedUntil = 0;
  private wasInterrupted = false;
  private isRegistered = true;
  private reportDueMs = 0;
  private outbox: AudioPlaylistStatus[] = [];
  private listeners = new Set<Listener>();
  private clock = setInterval(() => this.tick(), NATIVE_TICK_MS);

  constructor(sources: Entry[], private updateInterval: number) {
    this.entries = sources.map(({ uri }) => ({ uri }));
    speaker.playlists.add(this);
    this.report();
  }

  get currentStatus(): AudioPlaylistStatus {
    this.advance();
    return this.status();
  }

  get playing(): boolean {
    return this.currentStatus.playing;
  }

  addListener(_event: 'playlistStatusUpdate', listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play(): void {
    this.advance();
    if (speaker.isTaken && !isAndroid()) throw new Error('Session activation failed');
    if (this.state !== 'paused' || speaker.isTaken) return;
    this.state = 'playing';
    this.playedUntil = this.now() + (START_DELAY_MS * RATE) / 1000;
    this.reportDueMs = performance.now() + START_DELAY_MS;
    this.report();
  }

  pause(): void {
    this.advance();
    if (this.state !== 'playing') return;
    this.state = 'paused';
    this.report();
  }

  add({ uri }: Entry): void {
    this.advance();
    this.entries.push({ uri });
    this.report();
  }

  remove(index: number): void {
    this.advance();
    if (index < 0 || index >= this.entries.length) return;
    const [removed] = this.entries.splice(index, 1);
    if (index <= this.index || removed.pcm) speaker.faults.push(`Removed ${removed.uri}, which had been read`);
    // iOS rebuilds its queue, and so starts the current entry again.
    if (index === this.index || (index < this.index && !isAndroid())) this.frame = 0;
    if (index < this.index) this.index--;
    this.report();
  }

  /** Only takes it off the module's list: it goes on playing. */
  destroy(): void {
    this.isRegistered = false;
  }

  release(): void {
    this.advance();
    if (this.isRegistered && isAndroid()) speaker.faults.push('Released a playlist that the module still lists');
    this.state = 'released';
    clearInterval(this.clock);
    speaker.playlists.delete(this);
  }

  interrupt(): void {
    this.wasInterrupted = this.isRegistered && this.playing;
    if (this.wasInterrupted) this.pause();
  }

  endInterruption(): void {
    if (this.wasInterrupted && this.isRegistered) this.play();
    this.wasInterrupted = false;
  }

  private now(): number {
    return Math.floor((performance.now() * RATE) / 1000);
  }

  private read(entry: Entry): Int16Array {
    return (entry.pcm ??= new Int16Array(new File(entry.uri).bytesSync().slice(WAV_HEADER_BYTES).buffer));
  }

  advance(): void {
    if (this.state === 'released') throw new Error('Cannot use a shared object that was already released');
    while (this.state === 'playing' && this.playedUntil < this.now()) {
      const pcm = this.read(this.entries[this.index]);
      const frames = Math.min(this.now() - this.playedUntil, pcm.length / 2 - this.frame);
      speaker.receive(pcm.subarray(this.frame * 2, (this.frame + frames) * 2));
      this.frame += frames;
      this.playedUntil += frames;
      const framesLeft = pcm.length / 2 - this.frame;
      const following = this.entries[this.index + 1];
      if (following && framesLeft < readAheadFrames()) this.read(following);
      if (framesLeft === 0) this.finishEntry();
    }
  }

  private finishEntry(): void {
    this.entries[this.index].pcm = undefined;
    if (this.index + 1 < this.entries.length) {
      this.index++;
      this.frame = 0;
      return this.report();
    }
    this.state = 'ended';
    speaker.finishes++;
    // On iOS the emptied queue is reported too, and may come first.
    if (!isAndroid()) this.report();
    this.report({ didJustFinish: true });
  }

  private status(): AudioPlaylistStatus {
    const isStarting = this.state === 'playing' && this.playedUntil > this.now();
    const hasNoItem = this.state === 'ended' && !isAndroid();
    const seconds = hasNoItem ? 0 : this.frame / RATE;
    return {
      id: 'playlist',
      currentIndex: this.index,
      trackCount: this.entries.length,
      currentTime: isAndroid() ? Math.floor(seconds * 1000) / 1000 : seconds,
      duration: (this.entries[this.index]?.pcm?.length ?? 0) / 2 / RATE,
      playing: this.state === 'playing' && !isStarting,
      isBuffering: isStarting || hasNoItem,
      isLoaded: !isStarting && !hasNoItem,
      playbackRate: 1,
      muted: false,
      volume: 1,
      loop: 'none',
      didJustFinish: false,
    };
  }

  private report(extra?: Partial<AudioPlaylistStatus>): void {
    this.outbox.push({ ...this.status(), ...extra });
  }

  private tick(): void {
    const due = this.outbox.splice(0);
    this.advance();
    if (this.state === 'playing' && performance.now() >= this.reportDueMs) {
      this.reportDueMs = performance.now() + this.updateInterval;
      this.report();
    }
    for (const status of due) this.listeners.forEach((listener) => listener(status));
  }
}

export function createAudioPlaylist({ sources = [], updateInterval = 500 }: AudioPlaylistOptions = {}): Playlist {
  return new Playlist(sources as Entry[], updateInterval);
}
