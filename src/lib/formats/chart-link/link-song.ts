import type { Key } from '@/lib/music/key';
import { mod12, pitchClassOf } from '@/lib/music/pitch';
import type { Chart } from '@/lib/music/song';

/** A chart with the rest of what a link says about it. */
export interface LinkSong {
  chart: Chart;
  /** The title in the link's sorting form: `Quiet Road, The`. */
  storedTitle: string;
  /** Semitones up from the written key, 0 to 11. */
  transposition: number;
  /** Passes to play; null leaves it to the player. */
  repeats: number | null;
}

export function keyField({ root, mode }: Key): string {
  return mode === 'minor' ? `${root}-` : root;
}

/** Links number keys from C, and a minor key as its relative major. */
export function keyNumber({ root, mode }: Key): number {
  return mod12(pitchClassOf(root) + (mode === 'minor' ? 3 : 0));
}
