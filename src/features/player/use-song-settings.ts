import { usePlayableStyle } from '@/features/packs/store';
import type { PlayableStyle } from '@/features/packs/store';
import { loopOf, usePractice } from '@/features/practice/store';
import type { Practice } from '@/features/practice/store';
import type { Loop } from '@/lib/music/pass-layout';
import type { Song } from '@/lib/music/song';
import { useStore } from '@/lib/state/store';

import { playhead } from './store';

interface SongSettings extends PlayableStyle {
  practice: Practice;
  loop: Loop | null;
}

export function useSongSettings(song: Song): SongSettings {
  const practice = usePractice(song.id);
  return { ...usePlayableStyle(practice.styleId ?? song.styleId), practice, loop: loopOf(practice, song.measures.length) };
}

/** The tempo that the band has stepped to, or else the one that it starts at. */
export function useTempo(song: Song): number {
  const chosen = usePractice(song.id).tempo ?? song.tempo;
  return useStore(playhead, (now) => (now?.songId === song.id ? now.tempo : chosen));
}

/** The same for the key. Unlike the chart, it does not wait for a change to be heard. */
export function useTransposition(songId: string): number {
  const chosen = usePractice(songId).transposition;
  return useStore(playhead, (now) => (now?.songId === songId ? now.transposition : chosen));
}
