import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/notices';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import { showError } from '@/components/ui/toast';
import { SPACE } from '@/constants/metrics';
import { countOf, feelOf } from '@/features/songs/describe';
import { RowList, useListFromTop } from '@/features/songs/row-list';
import { searchSongs, sortSongs } from '@/features/songs/search';
import { useSongList } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';
import { EXERCISES } from '@/lib/music/exercises/exercises';

import { addToPlaylist } from './store';
import type { Playlist } from './store';

/** Mount it to open it. Songs join the playlist in the order in which they are ticked. */
export function AddSongsSheet({ playlist, onClose }: { playlist: Playlist; onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const songs = useSongList();
  const offered = useMemo(() => {
    const held = new Set(playlist.songIds);
    return [...sortSongs(songs, 'title'), ...EXERCISES].filter(({ id }) => !held.has(id));
  }, [songs, playlist]);
  const list = useListFromTop<SongSummary>(query);
  const toggle = (id: string): void => setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const footer = (
    <Button
      label={chosen.length === 0 ? 'Add' : `Add ${countOf(chosen.length, 'song')}`}
      look="primary"
      grows
      isDisabled={chosen.length === 0}
      onPress={() => addToPlaylist(playlist.id, chosen).then(onClose, showError)}
    />
  );
  return (
    <Sheet isOpen isFull title={`Add to ${playlist.name}`} footer={footer} onClose={onClose}>
      <YStack paddingHorizontal={SPACE.lg} paddingBottom={SPACE.xs}>
        <SearchField label="Search songs to add" value={query} onChangeText={setQuery} />
      </YStack>
      <RowList
        ref={list}
        data={searchSongs(offered, query)}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: SPACE.md }}
        ListEmptyComponent={<EmptyState icon="search-outline" title="No other songs found" />}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            details={['level' in item ? 'Exercise' : item.composer, feelOf(item)]}
            isChecked={chosen.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
      />
    </Sheet>
  );
}
