import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MeasureGrid } from '@/features/measure-grid/measure-grid';
import { sheetStop } from '@/features/player/sheet-layout';
import { useSoundingTransposition } from '@/features/player/store';
import { useHornSemitones, usePreference } from '@/features/preferences/store';
import { keyOf } from '@/lib/music/song';
import type { Song } from '@/lib/music/song';
import { transposeChart } from '@/lib/music/transpose';
import { useStore } from '@/lib/state/store';

import { playingMeasureOf } from './playing-measure';
import type { MeasureGestures } from './use-measure-gestures';

interface SongGridProps {
  song: Song;
  gestures: MeasureGestures;
  fitHeight: number;
  footer?: ReactElement;
}

/** The song as the user reads it: in the key that the band is in, written for their instrument, or in numbers. */
export function SongGrid({ song, gestures, fitHeight, footer }: SongGridProps): ReactElement {
  const { picked, loop } = gestures;
  const transposition = useSoundingTransposition(song.id);
  const hornSemitones = useHornSemitones();
  const numberKey = usePreference('numberNotation') ? keyOf(song) : undefined;
  const instrument = usePreference('diagramMode');
  const isChoosingLoopEnd = picked?.isLoopAnchor;
  const isPlayerOpen = useStore(sheetStop, (stop) => stop !== 'docked');

  const lookUp = (measure: number, place: number) => {
    const { root, quality, bass } = transposeChart(song, transposition).measures[measure].chords[place];
    router.push({ pathname: '/lookup', params: { root, quality, instrument, ...(bass && { bass }) } });
  };

  return (
    <MeasureGrid
      chart={numberKey ? song : transposeChart(song, transposition + hornSemitones)}
      numberKey={numberKey}
      fitHeight={fitHeight}
      footer={footer}
      loop={loop}
      selection={picked && !isChoosingLoopEnd ? { start: picked.measure, end: picked.measure } : null}
      playing={playingMeasureOf(song.id)}
      inView={isPlayerOpen && !picked ? loop : null}
      isHeldStill={isChoosingLoopEnd}
      onPressMeasure={gestures.tap}
      onLongPressMeasure={gestures.beginLoop}
      onSweep={gestures.sweep}
      onSweepEnd={gestures.endSweep}
      onPressSection={isChoosingLoopEnd ? undefined : gestures.toggleSectionLoop}
      onPressChord={isChoosingLoopEnd || instrument === 'off' ? undefined : lookUp}
    />
  );
}
