import * as v from 'valibot';

import { getSongSummary } from '@/features/songs/store';
import { newId } from '@/lib/state/ids';
import { createRecordStore } from '@/lib/state/record-store';
import { useStore } from '@/lib/state/store';

export const MAX_PLAYLIST_NAME_LENGTH = 60;

const playlistSchema = v.object({
  id: v.string(),
  name: v.string(),
  songIds: v.array(v.string()),
  createdAt: v.number(),
  updatedAt: v.number(),
});

export type Playlist = v.InferOutput<typeof playlistSchema>;

/** In the order in which they are shown. */
export const playlistRecords = createRecordStore<Playlist[]>({
  key: 'playlists',
  label: 'playlists',
  schema: v.array(playlistSchema),
  empty: [],
});

export function usePlaylists(): Playlist[] {
  return useStore(playlistRecords);
}

export function usePlaylist(id: string): Playlist | undefined {
  return useStore(playlistRecords, (playlists) => playlists.find((playlist) => playlist.id === id));
}

function tidyName(name: string): string {
  const tidy = [...name.trim()].slice(0, MAX_PLAYLIST_NAME_LENGTH).join('').trim();
  if (tidy === '') throw new Error('A playlist needs a name.');
  return tidy;
}

/** A playlist holds a song once, and only while the song exists. */
export function keepableSongIds(songIds: readonly string[]): string[] {
  return [...new Set(songIds)].filter((id) => getSongSummary(id) !== undefined);
}

function revised(playlist: Playlist, patch: Partial<Playlist>): Playlist {
  return { ...playlist, ...patch, updatedAt: Math.max(Date.now(), playlist.updatedAt + 1) };
}

function revise(id: string, patchOf: (playlist: Playlist) => Partial<Playlist>): Promise<void> {
  return playlistRecords.save((playlists) =>
    playlists.map((playlist) => (playlist.id === id ? revised(playlist, patchOf(playlist)) : playlist)),
  );
}

function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  if (from >= 0) result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

/** A name that is too long, as a link's may be, is cut. */
export async function createPlaylist(name: string, songIds: readonly string[] = []): Promise<Playlist> {
  const now = Date.now();
  const playlist = { id: newId(), name: tidyName(name), songIds: keepableSongIds(songIds), createdAt: now, updatedAt: now };
  await playlistRecords.save((playlists) => [...playlists, playlist]);
  return playlist;
}

export function renamePlaylist(id: string, name: string): Promise<void> {
  return revise(id, () => ({ name: tidyName(name) }));
}

export function deletePlaylist(id: string): Promise<void> {
  return playlistRecords.save((playlists) => playlists.filter((playlist) => playlist.id !== id));
}

export function movePlaylist(id: string, toIndex: number): Promise<void> {
  return playlistRecords.save((playlists) => moved(playlists, playlists.findIndex((other) => other.id === id), toIndex));
}

export function addToPlaylist(id: string, songIds: readonly string[]): Promise<void> {
  return revise(id, (playlist) => ({ songIds: [...new Set([...playlist.songIds, ...keepableSongIds(songIds)])] }));
}

export function removeFromPlaylist(id: string, songId: string): Promise<void> {
  return revise(id, ({ songIds }) => ({ songIds: songIds.filter((other) => other !== songId) }));
}

export function moveInPlaylist(id: string, songId: string, toIndex: number): Promise<void> {
  return revise(id, ({ songIds }) => ({ songIds: moved(songIds, songIds.indexOf(songId), toIndex) }));
}

export function removeFromAllPlaylists(songId: string): Promise<void> {
  return playlistRecords.save((playlists) =>
    playlists.map((playlist) => {
      const songIds = playlist.songIds.filter((other) => other !== songId);
      return songIds.length < playlist.songIds.length ? revised(playlist, { songIds }) : playlist;
    }),
  );
}
