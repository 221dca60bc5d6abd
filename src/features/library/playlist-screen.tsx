import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/notices';
import { Header, Screen, goBack } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { Dock } from '@/features/dock/dock';
import { AddSongsSheet } from '@/features/playlists/add-songs-sheet';
import { moveInPlaylist, usePlaylist } from '@/features/playlists/store';
import type { Playlist } from '@/features/playlists/store';
import { countOf } from '@/features/songs/describe';
import { useSongSummaries } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';
import { useWindowShape } from '@/hooks/use-window-shape';

import { LibraryList } from './library-list';
import { PlaylistActionsSheet } from './playlist-actions-sheet';
import { PlaylistHeading } from './playlist-heading';
import { ReorderHint, ReorderRow } from './reorder-row';
import { SongActionsSheet } from './song-actions-sheet';
import { SongRow } from './song-row';

function PlaylistPage({ playlist }: { playlist: Playlist }): ReactElement {
  const { id, name, songIds } = playlist;
  const songs = useSongSummaries(songIds);
  const [sheet, setSheet] = useState<'add' | 'actions' | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const [actedOn, setActedOn] = useState<SongSummary | null>(null);
  const { isPhoneLandscape } = useWindowShape();
  const hasCover = !isReordering && !isPhoneLandscape;
  const count = countOf(songs.length, 'song');

  const renderRow = ({ item, index }: { item: SongSummary; index: number }): ReactElement =>
    isReordering ? (
      <ReorderRow title={item.title} index={index} count={songs.length} onMove={(to) => moveInPlaylist(id, item.id, to)} />
    ) : (
      <SongRow song={item} onMore={setActedOn} />
    );
  const addButtons = (
    <XStack gap={SPACE.sm} padding={SPACE.sm} paddingTop={SPACE.xs}>
      <Button label="Add songs" icon="add" look="primary" grows onPress={() => setSheet('add')} />
      <Button label="Import here" icon="download-outline" grows onPress={() => router.push(`/import?playlistId=${id}`)} />
    </XStack>
  );

  return (
    <Screen>
      <Header title={hasCover ? 'Playlist' : name} subtitle={hasCover ? undefined : count}>
        {isReordering ? (
          <Button label="Done" look="primary" onPress={() => setIsReordering(false)} />
        ) : (
          <>
            {songs.length > 1 && <IconButton icon="swap-vertical" label="Reorder songs" onPress={() => setIsReordering(true)} />}
            <IconButton icon="ellipsis-horizontal" label="Playlist actions" onPress={() => setSheet('actions')} />
          </>
        )}
      </Header>
      <LibraryList
        hasTabBar={false}
        data={songs}
        extraData={songIds}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {hasCover && <PlaylistHeading name={name} count={count} />}
            {isReordering ? <ReorderHint /> : addButtons}
          </>
        }
        ListEmptyComponent={
          <EmptyState icon="musical-notes-outline" title="This playlist is empty" detail="Add songs from your library, or import some." />
        }
      />
      <Dock />
      {sheet === 'add' && <AddSongsSheet playlist={playlist} onClose={() => setSheet(null)} />}
      <PlaylistActionsSheet playlist={sheet === 'actions' ? playlist : null} onDeleted={goBack} onClose={() => setSheet(null)} />
      <SongActionsSheet song={actedOn} playlist={playlist} onClose={() => setActedOn(null)} />
    </Screen>
  );
}

export function PlaylistScreen({ id }: { id: string }): ReactElement {
  const playlist = usePlaylist(id);
  if (playlist) return <PlaylistPage playlist={playlist} />;
  return (
    <Screen>
      <Header title="Playlist" />
      <EmptyState icon="albums-outline" title="This playlist is no longer here" />
    </Screen>
  );
}
