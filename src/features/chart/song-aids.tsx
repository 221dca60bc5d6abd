import type { ReactElement } from 'react';

import { ChartAids } from '@/features/fingerings/chart-aids';
import { useSoundingTransposition } from '@/features/player/store';
import { useHornSemitones } from '@/features/preferences/store';
import type { Song } from '@/lib/music/song';
import { transposeChart } from '@/lib/music/transpose';
import { useStore } from '@/lib/state/store';

import { playingMeasureOf } from './playing-measure';

/** Diagrams and scales for the measure that the user tapped, or else the one being played. */
export function SongAids({ song, pickedMeasure }: { song: Song; pickedMeasure?: number }): ReactElement {
  const chart = transposeChart(song, useSoundingTransposition(song.id));
  const hornSemitones = useHornSemitones();
  const playing = useStore(playingMeasureOf(song.id));
  return <ChartAids chart={chart} hornSemitones={hornSemitones} measureIndex={pickedMeasure ?? playing} />;
}
