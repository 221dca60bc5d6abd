import { getPractice, setPractice } from '@/features/practice/store';
import type { Practice } from '@/features/practice/store';
import { saveSong } from '@/features/songs/store';
import type { Chart, Song } from '@/lib/music/song';

/** The Player's own tempo, style, key and loop would hide an edit of the song's, so each gives way to one. */
function dropStalePractice(before: Song, after: Song): void {
  const fresh: Partial<Practice> = {
    ...(after.tempo !== before.tempo && { tempo: null }),
    ...(after.styleId !== before.styleId && { styleId: null }),
    ...(after.keyRoot !== before.keyRoot && { transposition: 0 }),
    ...(after.measures.length !== before.measures.length && { loopStart: null, loopEnd: null }),
  };
  const practice = getPractice(after.id);
  if (Object.entries(fresh).some(([name, value]) => practice[name as keyof Practice] !== value)) setPractice(after.id, fresh);
}

export async function saveChart(chart: Chart, opened: Song | undefined): Promise<Song> {
  const song = await saveSong({ ...chart, title: chart.title.trim(), composer: chart.composer.trim() }, opened?.id);
  if (opened) dropStalePractice(opened, song);
  return song;
}
