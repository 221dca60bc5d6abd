import type { ReadSong, SkippedSong } from '@/lib/formats/chart-link/read';

export function describeSkipped(skipped: readonly SkippedSong[]): string[] {
  return skipped.map(({ title, reason }) => `“${title}”: ${reason}.`);
}

export function describeWarnings(songs: readonly ReadSong[]): string[] {
  return songs.flatMap(({ chart, warnings }) => warnings.map((warning) => `“${chart.title}”: ${warning.replace(/\.?$/, '.')}`));
}
