import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetAction } from '@/components/ui/action-sheet';
import { showError } from '@/components/ui/toast';
import { PlaylistPickerSheet } from '@/features/playlists/playlist-picker-sheet';
import type { Playlist } from '@/features/playlists/store';
import { isExerciseId } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';

import { addSongTo, askToDeleteSong, copyExercise, removeSongFrom, shareSongs } from './song-actions';

interface SongActionsSheetProps {
  /** Null is closed. */
  song: SongSummary | null;
  /** The playlist in which the song is shown. There it can be removed, but not deleted by mistake. */
  playlist?: Playlist;
  onClose: () => void;
}

function actionsFor(song: SongSummary, playlist: Playlist | undefined, pickPlaylist: () => void): SheetAction[] {
  const { id } = song;
  const isExercise = isExerciseId(id);
  const actions: SheetAction[] = [
    isExercise
      ? { label: 'Copy to my songs', icon: 'copy-outline', run: () => copyExercise(id) }
      : { label: 'Edit', icon: 'create-outline', run: () => router.push(`/edit?id=${id}`) },
    { label: 'Add to playlist', icon: 'albums-outline', run: pickPlaylist },
    { label: 'Share', icon: 'share-outline', run: () => shareSongs([id]) },
    { label: 'Recordings', icon: 'mic-outline', run: () => router.push(`/recordings?songId=${id}`) },
  ];
  if (playlist) {
    const run = (): Promise<void> => removeSongFrom(playlist, id);
    actions.push({ label: 'Remove from playlist', icon: 'remove-circle-outline', isDestructive: true, run });
  } else if (!isExercise) {
    actions.push({ label: 'Delete song', icon: 'trash-outline', isDestructive: true, run: () => askToDeleteSong(song) });
  }
  return actions;
}

export function SongActionsSheet({ song, playlist, onClose }: SongActionsSheetProps): ReactElement | null {
  const [idToAdd, setIdToAdd] = useState<string>();
  if (idToAdd !== undefined) {
    return (
      <PlaylistPickerSheet
        isOpen
        songId={idToAdd}
        onPick={(playlistId) => addSongTo(playlistId, idToAdd).catch(showError)}
        onClose={() => setIdToAdd(undefined)}
      />
    );
  }
  if (!song) return null;
  const actions = actionsFor(song, playlist, () => setIdToAdd(song.id));
  return <ActionSheet isOpen title={song.title} subtitle={song.composer} actions={actions} onClose={onClose} />;
}
