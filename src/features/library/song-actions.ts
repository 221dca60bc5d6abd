import { router } from 'expo-router';

import { confirmDestructive } from '@/components/ui/dialog';
import { showError, showToast } from '@/components/ui/toast';
import { addToPlaylist, moveInPlaylist, playlistRecords, removeFromPlaylist } from '@/features/playlists/store';
import type { Playlist } from '@/features/playlists/store';
import { recordingRecords } from '@/features/recordings/store';
import { shareCharts } from '@/features/share/share-charts';
import { countOf } from '@/features/songs/describe';
import { getSong, getSongSummary, saveSong } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';
import type { Song } from '@/lib/music/song';

import { deleteSong } from './delete-song';

function openSong(id: string): Song {
  const song = getSong(id);
  if (!song) throw new Error(`“${getSongSummary(id)?.title}” is damaged and cannot be opened. Delete it, then restore it from a backup.`);
  return song;
}

export async function showSong(id: string): Promise<void> {
  router.push(`/song/${openSong(id).id}`);
}

export async function shareSongs(ids: readonly string[], playlistName?: string): Promise<void> {
  await shareCharts(ids.filter(getSongSummary).map(openSong), playlistName);
}

export async function copyExercise(id: string): Promise<void> {
  const copy = await saveSong(openSong(id));
  showToast('Copied to your songs', { label: 'Open', run: () => router.push(`/song/${copy.id}`) });
}

export async function addSongTo(playlistId: string, songId: string): Promise<void> {
  await addToPlaylist(playlistId, [songId]);
  showToast(`Added to ${playlistRecords.get().find(({ id }) => id === playlistId)?.name}`);
}

export async function removeSongFrom({ id, name, songIds }: Playlist, songId: string): Promise<void> {
  await removeFromPlaylist(id, songId);
  const putBack = (): Promise<void> => addToPlaylist(id, [songId]).then(() => moveInPlaylist(id, songId, songIds.indexOf(songId)));
  showToast(`Removed from ${name}`, { label: 'Undo', run: () => void putBack().catch(showError) });
}

export async function askToDeleteSong({ id, title }: SongSummary): Promise<void> {
  const playlistCount = playlistRecords.get().filter(({ songIds }) => songIds.includes(id)).length;
  const takeCount = recordingRecords.get().filter(({ songId }) => songId === id).length;
  const consequences = [
    playlistCount > 0 && `It leaves ${countOf(playlistCount, 'playlist')}.`,
    takeCount > 0 && `Its ${countOf(takeCount, 'recording')} will be deleted too.`,
    'This cannot be undone.',
  ];
  if (!(await confirmDestructive(`Delete “${title}”?`, consequences.filter(Boolean).join(' '), 'Delete'))) return;
  await deleteSong(id);
  showToast('Song deleted');
}
