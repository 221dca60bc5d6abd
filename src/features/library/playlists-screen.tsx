import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, Thumbnail } from '@/components/ui/list-row';
import { NameSheet } from '@/components/ui/name-sheet';
import { Banner, EmptyState } from '@/components/ui/notices';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import {
  MAX_PLAYLIST_NAME_LENGTH, createPlaylist, movePlaylist, playlistRecords, usePlaylists,
} from '@/features/playlists/store';
import type { Playlist } from '@/features/playlists/store';
import { countOf } from '@/features/songs/describe';
import { useStore } from '@/lib/state/store';

import { LibraryHeader } from './library-header';
import { LibraryList } from './library-list';
import { PlaylistActionsSheet } from './playlist-actions-sheet';
import { ReorderHint, ReorderRow } from './reorder-row';

const openPlaylist = ({ id }: Playlist): void => router.push(`/playlist/${id}`);

function NoPlaylists({ onCreate }: { onCreate: () => void }): ReactElement {
  const readFailure = useStore(playlistRecords.readFailure);
  if (readFailure !== null) return <YStack padding={SPACE.sm}><Banner title={readFailure} /></YStack>;
  return (
    <EmptyState icon="albums-outline" title="No playlists yet" detail="Gather songs for a gig, a lesson or this week’s practice.">
      <Button label="Create a playlist" icon="add" look="primary" onPress={onCreate} />
    </EmptyState>
  );
}

export function PlaylistsScreen(): ReactElement {
  const playlists = usePlaylists();
  const [isNaming, setIsNaming] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const [actedOn, setActedOn] = useState<Playlist | null>(null);

  const renderRow = ({ item, index }: { item: Playlist; index: number }): ReactElement =>
    isReordering ? (
      <ReorderRow title={item.name} index={index} count={playlists.length} onMove={(to) => movePlaylist(item.id, to)} />
    ) : (
      <ListRow
        title={item.name}
        details={[countOf(item.songIds.length, 'song')]}
        leading={<Thumbnail icon="list" />}
        onPress={() => openPlaylist(item)}
        onMore={() => setActedOn(item)}
      />
    );

  return (
    <Screen>
      <LibraryHeader title="Playlists">
        {isReordering ? (
          <Button label="Done" look="primary" onPress={() => setIsReordering(false)} />
        ) : (
          <>
            <IconButton icon="add" look="accent" label="New playlist" onPress={() => setIsNaming(true)} />
            {playlists.length > 1 && <IconButton icon="swap-vertical" label="Reorder playlists" onPress={() => setIsReordering(true)} />}
          </>
        )}
      </LibraryHeader>
      <LibraryList
        data={playlists}
        extraData={playlists}
        renderItem={renderRow}
        ListEmptyComponent={<NoPlaylists onCreate={() => setIsNaming(true)} />}
        ListFooterComponent={isReordering ? <ReorderHint /> : null}
      />
      {isNaming && (
        <NameSheet
          title="New playlist"
          maxLength={MAX_PLAYLIST_NAME_LENGTH}
          onSave={(name) => createPlaylist(name).then(openPlaylist)}
          onClose={() => setIsNaming(false)}
        />
      )}
      <PlaylistActionsSheet playlist={actedOn} onClose={() => setActedOn(null)} />
    </Screen>
  );
}
