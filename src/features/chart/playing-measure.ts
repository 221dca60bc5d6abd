import type { PlayingMeasure } from '@/features/measure-grid/grid-types';
import { playhead } from '@/features/player/store';

export function playingMeasureOf(songId: string): PlayingMeasure {
  return {
    subscribe: playhead.subscribe,
    get() {
      const now = playhead.get();
      return now?.songId === songId ? now.bar.measureIndex : null;
    },
  };
}
