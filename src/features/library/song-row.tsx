import type { ReactElement } from 'react';

import { ListRow, Thumbnail } from '@/components/ui/list-row';
import { showError } from '@/components/ui/toast';
import { usePlayerStatus } from '@/features/player/store';
import { usePractice } from '@/features/practice/store';
import { useHornSemitones } from '@/features/preferences/store';
import { feelOf } from '@/features/songs/describe';
import type { SongSummary } from '@/features/songs/store';
import { keyLabel, transposeKey } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';

import { showSong } from './song-actions';

interface SongRowProps {
  song: SongSummary;
  /** Its place in a numbered list, shown instead of its key. */
  number?: number;
  onMore: (song: SongSummary) => void;
}

/** The key is the one in which the chart will open. */
export function SongRow({ song, number, onMore }: SongRowProps): ReactElement {
  const semitones = usePractice(song.id).transposition + useHornSemitones();
  const key = keyLabel(transposeKey(keyOf(song), semitones));
  return (
    <ListRow
      title={song.title}
      details={[number !== undefined && key, song.composer, feelOf(song)]}
      leading={<Thumbnail text={number === undefined ? key : String(number)} />}
      isCurrent={usePlayerStatus(song.id) !== 'stopped'}
      onPress={() => showSong(song.id).catch(showError)}
      onMore={() => onMore(song)}
    />
  );
}
