import { showError } from '@/components/ui/toast';
import { packRecords } from '@/features/packs/store';
import { practiceRecords, setPractice, usePractice } from '@/features/practice/store';
import { getSong, songList } from '@/features/songs/store';
import { stylePrefRecords } from '@/features/style-prefs/store';
import type { BandSetup } from '@/lib/band/band-setup';
import { keepScreenAwake } from '@/lib/device/keep-awake';
import type { PlayedBar } from '@/lib/music/played-bar';
import { clampTempo } from '@/lib/music/song';
import type { Arrangement } from '@/lib/sampler/renderer';
import { createStore, useStore } from '@/lib/state/store';
import type { ReadableStore } from '@/lib/state/store';

import { arrangementOf } from './arrangement';
import { auditionOf } from './audition';
import { createPerformance } from './performance';
import type { Performance } from './performance';
import { playheadAt } from './playhead';
import type { Playhead } from './playhead';

export type PlayerStatus = 'stopped' | 'playing' | 'paused';

/** `pcm` is interleaved stereo, lent for the call. `endFrame` is where it ends: the band's position now. */
export type OutputListener = (pcm: Int16Array, endFrame: number) => void;

interface Transport {
  songId: string;
  status: 'playing' | 'paused';
}

interface Session {
  songId: string;
  choices: { seed: number; startMeasure: number | null; tempoRevision: number };
  performance: Performance;
  heard: { bar: PlayedBar; arrangement: Arrangement } | null;
}

/** An opening is rendered once the screen has been drawn, or a slider has come to rest. */
const AFTER_DRAW_MS = 50;
const AFTER_CHANGE_MS = 250;

const transportStore = createStore<Transport | null>(null);
const playheadStore = createStore<Playhead | null>(null);
const pendingStore = createStore(false);
const outputListeners = new Set<OutputListener>();

/** The song in the player; null when stopped. */
export const transport: ReadableStore<Transport | null> = transportStore;
export const playhead: ReadableStore<Playhead | null> = playheadStore;

let active: Session | null = null;
/** The chart last shown, and its opening. */
let shownSongId: string | null = null;
let prepared: Session | null = null;
let prepareTimer: ReturnType<typeof setTimeout> | undefined;
let auditioned: Performance | null = null;
let setupOverride: BandSetup | null = null;

const isPlaying = (): boolean => transportStore.get()?.status === 'playing';

function wantedBy({ songId, choices }: Pick<Session, 'songId' | 'choices'>): Arrangement {
  return arrangementOf(songId, { plan: choices, setup: setupOverride });
}

function openSession(songId: string, startMeasure: number | null): Session {
  const choices = { seed: Math.floor(Math.random() * 2 ** 31), startMeasure, tempoRevision: 0 };
  const performance = createPerformance(wantedBy({ songId, choices }), {
    onHeard: (pcm, endFrame) => outputListeners.forEach((listener) => listener(pcm, endFrame)),
    onBar(bar, arrangement) {
      session.heard = { bar, arrangement };
      showProgress();
    },
    onInterrupted: () => showStatus('paused'),
    onEnd(error) {
      // An opening that fails is tried again by Play, which can then say why.
      if (session === prepared) prepared = null;
      if (session !== active) return;
      stop();
      if (error) showError(error);
    },
  });
  const session: Session = { songId, choices, performance, heard: null };
  return session;
}

function showProgress(): void {
  if (!active?.heard) {
    playheadStore.set(null);
    return pendingStore.set(false);
  }
  const { songId, heard, performance: { arrangement } } = active;
  const now = playheadAt(songId, heard.bar, { heard: heard.arrangement.plan, wanted: arrangement.plan }, !isPlaying());
  if (!isPlaying()) active.heard = { bar: now.bar, arrangement };
  playheadStore.set(now);
  pendingStore.set(isPlaying() && heard.arrangement !== arrangement);
}

function showStatus(status: PlayerStatus): void {
  transportStore.set(active && status !== 'stopped' ? { songId: active.songId, status } : null);
  keepScreenAwake(isPlaying());
  showProgress();
}

function prepareAfter(delayMs: number): void {
  const songId = shownSongId;
  if (songId === null) return;
  clearTimeout(prepareTimer);
  prepareTimer = setTimeout(() => {
    const isWanted = getSong(songId) !== undefined && active?.songId !== songId;
    if (isWanted && prepared?.songId === songId) return prepared.performance.change(wantedBy(prepared));
    prepared?.performance.close();
    prepared = isWanted ? openSession(songId, null) : null;
  }, delayMs);
}

function prepare(songId: string): void {
  shownSongId = songId;
  clearTimeout(prepareTimer);
  requestAnimationFrame(() => prepareAfter(AFTER_DRAW_MS));
}

function endAudition(): void {
  auditioned?.close();
  auditioned = null;
}

/** Resumes the song if it is paused, unless told where to start. */
function play(songId: string, { fromMeasure }: { fromMeasure?: number } = {}): void {
  if (!getSong(songId)) return;
  endAudition();
  if (active?.songId !== songId || fromMeasure !== undefined) {
    active?.performance.close();
    active = prepared?.songId === songId && fromMeasure === undefined ? prepared : openSession(songId, fromMeasure ?? null);
    if (active === prepared) prepared = null;
  }
  const { performance } = active;
  performance.change(wantedBy(active));
  performance.play();
  showStatus('playing');
}

function pause(): void {
  active?.performance.pause();
  showStatus('paused');
}

function stop(): void {
  endAudition();
  if (!active) return;
  const { performance } = active;
  // Pausing first hands the listeners the last of what was heard.
  performance.pause();
  performance.close();
  active = null;
  showStatus('stopped');
  if (shownSongId) prepare(shownSongId);
}

/** Plays two bars, unless the band is already playing this style and so lets the change be heard. */
function audition(styleId: string, songId: string | null, setup?: BandSetup | null): void {
  const arrangement = auditionOf(styleId, songId, setup);
  if (isPlaying() && active?.performance.arrangement.style === arrangement.style) return;
  pause();
  endAudition();
  auditioned = createPerformance(arrangement, { onInterrupted: endAudition, onEnd: (error) => error && showError(error) });
  auditioned.play();
}

/** Automatic steps go on from here, and Stop comes back to it. */
function setTempo(songId: string, wanted: number): void {
  const tempo = clampTempo(wanted);
  if (active?.songId === songId) active.choices.tempoRevision++;
  setPractice(songId, { tempo: tempo === getSong(songId)?.tempo ? null : tempo });
}

function followSettings(): void {
  if (prepared) prepareAfter(AFTER_CHANGE_MS);
  if (!active) return;
  if (!getSong(active.songId)) return stop();
  active.performance.change(wantedBy(active));
  showProgress();
}

for (const store of [songList, practiceRecords, stylePrefRecords, packRecords]) store.subscribe(followSettings);

export const playerActions = { prepare, play, pause, stop, audition, endAudition, setTempo };

/** Plays with this band in place of the user's, until it is set back to null. */
export function setSetupOverride(setup: BandSetup | null): void {
  setupOverride = setup;
  followSettings();
}

/** Gives every frame of the song once, as it is heard; auditions are left out. Frames count from each Play after a Stop. */
export function listenToOutput(listener: OutputListener): () => void {
  outputListeners.add(listener);
  return () => void outputListeners.delete(listener);
}

/** With a song id, the player counts as stopped unless it holds that song. */
export function usePlayerStatus(songId?: string): PlayerStatus {
  return useStore(transport, (now) => (now && (songId === undefined || now.songId === songId) ? now.status : 'stopped'));
}

/** The song's own transposition, or the one that the band has stepped to. */
export function useSoundingTransposition(songId: string): number {
  const { transposition } = usePractice(songId);
  return useStore(playhead, (now) => (now?.songId === songId ? now.bar.transposition : transposition));
}

/** A change has been made and has not reached the ear yet. */
export function useIsChangePending(): boolean {
  return useStore(pendingStore);
}
