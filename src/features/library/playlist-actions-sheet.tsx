import { useState } from 'react';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import type { SheetAction } from '@/components/ui/action-sheet';
import { confirmDestructive } from '@/components/ui/dialog';
import { NameSheet } from '@/components/ui/name-sheet';
import { MAX_PLAYLIST_NAME_LENGTH, deletePlaylist, renamePlaylist } from '@/features/playlists/store';
import type { Playlist } from '@/features/playlists/store';
import { countOf } from '@/features/songs/describe';

import { shareSongs } from './song-actions';

interface PlaylistActionsSheetProps {
  /** Null is closed. */
  playlist: Playlist | null;
  onDeleted?: () => void;
  onClose: () => void;
}

export function PlaylistActionsSheet({ playlist, onDeleted, onClose }: PlaylistActionsSheetProps): ReactElement | null {
  const [renamed, setRenamed] = useState<Playlist | null>(null);
  if (renamed) {
    return (
      <NameSheet
        title="Rename playlist"
        initialName={renamed.name}
        maxLength={MAX_PLAYLIST_NAME_LENGTH}
        onSave={(name) => renamePlaylist(renamed.id, name)}
        onClose={() => setRenamed(null)}
      />
    );
  }
  if (!playlist) return null;

  const { id, name, songIds } = playlist;
  async function askToDelete(): Promise<void> {
    if (!(await confirmDestructive(`Delete “${name}”?`, 'Its songs stay in your library.', 'Delete'))) return;
    await deletePlaylist(id);
    onDeleted?.();
  }
  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'create-outline', run: () => setRenamed(playlist) },
    { label: 'Share playlist', icon: 'share-outline', run: () => shareSongs(songIds, name) },
    { label: 'Delete playlist', icon: 'trash-outline', isDestructive: true, run: askToDelete },
  ];
  return <ActionSheet isOpen title={name} subtitle={countOf(songIds.length, 'song')} actions={actions} onClose={onClose} />;
}
