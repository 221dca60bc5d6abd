import { addToPlaylist, createPlaylist } from '@/features/playlists/store';
import { setPractices } from '@/features/practice/store';
import type { Practice } from '@/features/practice/store';
import { addSongs, findSameSong } from '@/features/songs/store';
import type { LinkSong } from '@/lib/formats/chart-link/link-song';
import { createPacer } from '@/lib/state/pacing';

export type PlaylistTarget = { id: string } | { newName: string } | null;

function practiceOf({ transposition, repeats }: LinkSong): Partial<Practice> {
  return { ...(transposition > 0 && { transposition }), ...(repeats !== null && { repeats }) };
}

/**
 * Adds the songs that the library lacks, and puts all of them in the playlist.
 * Returns how many were new. After a failure it is safe to run again.
 */
export async function importSongs(
  songs: readonly LinkSong[],
  target: PlaylistTarget,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const pace = createPacer();
  const fresh: LinkSong[] = [];
  /** The id of a song that is there already, or else its place in `fresh`. */
  const ids: (string | number)[] = [];
  for (const song of songs) {
    ids.push(findSameSong(song.chart) ?? fresh.push(song) - 1);
    if (ids.length % 20 === 0) await pace();
  }
  const added = await addSongs(fresh.map(({ chart }) => chart), onProgress);
  const practices = fresh.map((song, index) => [added[index].id, practiceOf(song)] as const);
  setPractices(practices.filter(([, practice]) => Object.keys(practice).length > 0));
  const songIds = ids.map((id) => (typeof id === 'number' ? added[id].id : id));
  if (target) await ('id' in target ? addToPlaylist(target.id, songIds) : createPlaylist(target.newName, songIds));
  return added.length;
}
