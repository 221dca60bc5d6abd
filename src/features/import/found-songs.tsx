import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/notices';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/metrics';
import { useHornSemitones } from '@/features/preferences/store';
import { feelOf } from '@/features/songs/describe';
import { RowList } from '@/features/songs/row-list';
import { searchSongs } from '@/features/songs/search';
import { keyLabel, transposeKey } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';

import type { FoundSong } from './preview';

const FEWEST_TO_SEARCH = 10;

interface FoundSongsProps {
  songs: FoundSong[];
  picked: ReadonlySet<FoundSong>;
  onToggle: (song: FoundSong) => void;
  /** Scrolls away above the songs. */
  children: ReactNode;
}

/** Each key is the one in which the chart will open, as in the Library. */
export function FoundSongs({ songs, picked, onToggle, children }: FoundSongsProps): ReactElement {
  const [query, setQuery] = useState('');
  const hornSemitones = useHornSemitones();
  const matches = new Set(searchSongs(songs.map(({ summary }) => summary), query));
  return (
    <RowList
      data={songs.filter(({ summary }) => matches.has(summary))}
      extraData={picked}
      keyExtractor={({ summary }) => summary.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <YStack gap={SPACE.sm} paddingHorizontal={SPACE.sm} paddingBottom={SPACE.xs}>
          {children}
          {songs.length >= FEWEST_TO_SEARCH && <SearchField label="Search these songs" value={query} onChangeText={setQuery} />}
        </YStack>
      }
      ListEmptyComponent={<EmptyState icon="search" title="No song matches" detail="Try fewer or other words." />}
      renderItem={({ item: song }) => (
        <ListRow
          title={song.chart.title}
          details={[song.isInLibrary && 'In your library', song.chart.composer, feelOf(song.summary)]}
          isChecked={picked.has(song)}
          onPress={() => onToggle(song)}
          trailing={
            <>
              {song.warnings.length > 0 && <Icon name="warning" tone="gold" size="small" />}
              <Text variant="button" tone="muted" paddingHorizontal={SPACE.sm}>
                {keyLabel(transposeKey(keyOf(song.chart), song.transposition + hornSemitones))}
              </Text>
            </>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.sm },
});
