import { findSameSong } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';
import { readChartLinksInSteps } from '@/lib/formats/chart-link/read';
import type { ChartLinks, ReadSong } from '@/lib/formats/chart-link/read';
import { encodeMeasures } from '@/lib/formats/stored-song-measures';
import type { Chart } from '@/lib/music/song';
import { newId } from '@/lib/state/ids';
import { createPacer } from '@/lib/state/pacing';

export interface FoundSong extends ReadSong {
  /** What the library's search and rows read. */
  summary: SongSummary;
  isInLibrary: boolean;
}

export interface Preview extends ChartLinks {
  id: string;
  songs: FoundSong[];
}

const SONGS_PER_STEP = 20;

function identityOf({ title, composer, keyRoot, keyMode, timeSig, measures }: Chart): string {
  return JSON.stringify([title, composer, keyRoot, keyMode, timeSig, encodeMeasures(measures)]);
}

/** Without the later copies of a song that a page holds more than once. */
function distinct(songs: readonly ReadSong[]): ReadSong[] {
  const titleCounts = new Map<string, number>();
  for (const { chart } of songs) titleCounts.set(chart.title, (titleCounts.get(chart.title) ?? 0) + 1);
  const seen = new Set<string>();
  return songs.filter(({ chart }) => titleCounts.get(chart.title) === 1 || seen.size < seen.add(identityOf(chart)).size);
}

/** Reads the text's songs while the screen stays responsive. Progress runs from 0 to 1. */
export async function previewOf(text: string, onProgress: (fraction: number) => void): Promise<Preview> {
  const pace = createPacer();
  const steps = readChartLinksInSteps(text);
  let step = steps.next();
  for (let count = 1; !step.done; step = steps.next(), count++) {
    if (count % SONGS_PER_STEP > 0) continue;
    onProgress(step.value);
    await pace();
  }
  const songs: FoundSong[] = [];
  for (const song of distinct(step.value.songs)) {
    const summary = { ...song.chart, id: String(song.index), createdAt: 0, updatedAt: 0 };
    songs.push({ ...song, summary, isInLibrary: findSameSong(song.chart) !== undefined });
    if (songs.length % SONGS_PER_STEP === 0) await pace();
  }
  return { ...step.value, id: newId(), songs };
}
