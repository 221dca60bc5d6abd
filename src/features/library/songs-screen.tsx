import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { YStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Banner, EmptyState } from '@/components/ui/notices';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/metrics';
import { BackupReminder } from '@/features/backup/backup-reminder';
import { GridWarmUp } from '@/features/measure-grid/grid-warm-up';
import { setPreferences, usePreference } from '@/features/preferences/store';
import { countOf } from '@/features/songs/describe';
import { useListFromTop } from '@/features/songs/row-list';
import { searchSongs, sortSongs } from '@/features/songs/search';
import { songReadFailure } from '@/features/songs/shelves';
import { useSongList } from '@/features/songs/store';
import type { SongSummary } from '@/features/songs/store';
import { useWindowShape } from '@/hooks/use-window-shape';
import { useStore } from '@/lib/state/store';

import { LibraryHeader } from './library-header';
import { LibraryList } from './library-list';
import { SongActionsSheet } from './song-actions-sheet';
import { SongRow } from './song-row';
import { Welcome } from './welcome';

const ORDERS = [['title', 'Title'], ['composer', 'Composer'], ['date', 'Date']] as const;

/** Rows stay where they are and take new text, which is less work than moving them for each sort and search. */
const placeOf = (_song: SongSummary, index: number): string => String(index);

function SortChips(): ReactElement {
  const order = usePreference('librarySort');
  return (
    <View role="radiogroup" aria-label="Sort by" style={styles.chips}>
      {ORDERS.map(([librarySort, label]) => (
        <Chip key={label} role="radio" label={label} isOn={librarySort === order} onPress={() => setPreferences({ librarySort })} />
      ))}
    </View>
  );
}

function SongList({ songs, onMore }: { songs: readonly SongSummary[]; onMore: (song: SongSummary) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const order = usePreference('librarySort');
  const { isPhoneLandscape } = useWindowShape();
  const sorted = useMemo(() => sortSongs(songs, order), [songs, order]);
  const found = searchSongs(sorted, query);
  const list = useListFromTop<SongSummary>(`${order} ${query}`);

  return (
    <>
      <View style={[styles.tools, isPhoneLandscape && styles.inOneLine]}>
        <View style={styles.search}>
          <SearchField label="Search songs" value={query} onChangeText={setQuery} />
        </View>
        <View style={styles.sorting}>
          <SortChips />
          <Text variant="detail" tone="muted" isTabular aria-live="polite">{countOf(found.length, 'song')}</Text>
        </View>
      </View>
      <LibraryList
        ref={list}
        data={found}
        keyExtractor={placeOf}
        renderItem={({ item }) => <SongRow song={item} onMore={onMore} />}
        ListHeaderComponent={BackupReminder}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No songs found" detail="Try part of a title, a composer or a style." />
        }
      />
      <GridWarmUp />
    </>
  );
}

export function SongsScreen(): ReactElement {
  const songs = useSongList();
  const readFailure = useStore(songReadFailure);
  const [actedOn, setActedOn] = useState<SongSummary | null>(null);
  return (
    <Screen>
      <LibraryHeader title="Songs">
        <IconButton icon="add" look="accent" label="New song" onPress={() => router.push('/edit')} />
        <IconButton icon="download-outline" label="Import" onPress={() => router.push('/import')} />
      </LibraryHeader>
      {readFailure !== null && (
        <YStack paddingHorizontal={SPACE.lg} paddingBottom={SPACE.sm}>
          <Banner title="Some songs are missing from this list" detail={readFailure} />
        </YStack>
      )}
      {songs.length > 0 ? <SongList songs={songs} onMore={setActedOn} /> : readFailure === null && <Welcome />}
      <SongActionsSheet song={actedOn} onClose={() => setActedOn(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { columnGap: SPACE.md, rowGap: SPACE.xs, paddingHorizontal: SPACE.lg },
  inOneLine: { flexDirection: 'row' },
  search: { flexGrow: 1 },
  sorting: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACE.md },
  chips: { flexDirection: 'row', gap: SPACE.sm },
});
