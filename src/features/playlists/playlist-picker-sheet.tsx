import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, Thumbnail } from '@/components/ui/list-row';
import { NameSheet } from '@/components/ui/name-sheet';
import { Sheet } from '@/components/ui/sheet';
import { countOf } from '@/features/songs/describe';

import { MAX_PLAYLIST_NAME_LENGTH, createPlaylist, usePlaylists } from './store';
import type { Playlist } from './store';

interface PlaylistPickerSheetProps {
  isOpen: boolean;
  /** Offered as the name of a new playlist. */
  suggestedName?: string;
  /** Playlists that hold this song say so. */
  songId?: string;
  onPick: (playlistId: string) => void;
  onClose: () => void;
}

/** Chooses a playlist or makes one, then closes. */
export function PlaylistPickerSheet({ isOpen, ...props }: PlaylistPickerSheetProps): ReactElement | null {
  return isOpen ? <Picker {...props} /> : null;
}

function Picker({ suggestedName, songId, onPick, onClose }: Omit<PlaylistPickerSheetProps, 'isOpen'>): ReactElement {
  const playlists = usePlaylists();
  const [isNaming, setIsNaming] = useState(playlists.length === 0);
  const holdsSong = ({ songIds }: Playlist): boolean => songId !== undefined && songIds.includes(songId);

  if (isNaming) {
    return (
      <NameSheet
        title="New playlist"
        initialName={suggestedName}
        maxLength={MAX_PLAYLIST_NAME_LENGTH}
        onSave={async (name) => onPick((await createPlaylist(name)).id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title="Add to playlist" onClose={onClose}>
      <View>
        <ListRow title="New playlist" leading={<Thumbnail icon="add" />} onPress={() => setIsNaming(true)} />
        {playlists.map((playlist) => (
          <ListRow
            key={playlist.id}
            title={playlist.name}
            details={[countOf(playlist.songIds.length, 'song'), holdsSong(playlist) && 'Already added']}
            leading={<Thumbnail icon={holdsSong(playlist) ? 'checkmark' : 'list'} />}
            onPress={() => {
              onPick(playlist.id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
