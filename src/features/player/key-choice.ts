import { setPractice } from '@/features/practice/store';
import { mod12 } from '@/lib/music/pitch';

const choiceCounts = new Map<string, number>();

/** Replaces the key that the band has stepped to, even with the one that it started in. Stop comes back to it. */
export function chooseKey(songId: string, semitones: number): void {
  choiceCounts.set(songId, keyRevisionOf(songId) + 1);
  setPractice(songId, { transposition: mod12(semitones + 5) - 5 });
}

export function keyRevisionOf(songId: string): number {
  return choiceCounts.get(songId) ?? 0;
}
