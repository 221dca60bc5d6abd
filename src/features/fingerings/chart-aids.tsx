import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { usePreference } from '@/features/preferences/store';
import { useWindowShape } from '@/hooks/use-window-shape';
import { transposeKey } from '@/lib/music/key';
import { chordSpansOf } from '@/lib/music/scales/chart-scales';
import type { ChordSpan } from '@/lib/music/scales/chart-scales';
import { keyOf } from '@/lib/music/song';
import type { Chart } from '@/lib/music/song';
import { transposeChord } from '@/lib/music/transpose';

import { AID_CARD_GAP, AidCard, aidCardWidth } from './aid-card';
import type { Aids } from './aid-card';

interface ChartAidsProps {
  /** At sounding pitch. */
  chart: Chart;
  hornSemitones: number;
  /** The measure whose chords are marked and kept in view. */
  measureIndex: number | null;
}

/** A strip of the song's chords in order, with their fingerings and scales; nothing while both are off. */
export function ChartAids(props: ChartAidsProps): ReactElement | null {
  const diagramMode = usePreference('diagramMode');
  const hasScale = usePreference('showScales');
  const { isShort } = useWindowShape();
  if (diagramMode === 'off' && !hasScale) return null;
  return <AidStrip {...props} aids={{ instrument: diagramMode === 'off' ? null : diagramMode, hasScale, isLow: isShort }} />;
}

function soundsIn({ measureIndex, lastMeasureIndex }: ChordSpan, index: number | null): boolean {
  return index !== null && measureIndex <= index && index <= lastMeasureIndex;
}

function AidStrip({ chart, hornSemitones, measureIndex, aids }: ChartAidsProps & { aids: Aids }): ReactElement {
  const list = useRef<FlatList<ChordSpan>>(null);
  const spans = chordSpansOf(chart);
  const step = aidCardWidth(aids) + AID_CARD_GAP;
  const current = spans.findIndex((span) => soundsIn(span, measureIndex));
  useEffect(() => {
    if (current >= 0) list.current?.scrollToOffset({ offset: current * step });
  }, [current, step]);

  const shownKey = transposeKey(keyOf(chart), hornSemitones);
  return (
    <FlatList
      ref={list}
      horizontal
      aria-label="Fingerings and scales"
      data={spans}
      getItemLayout={(_, index) => ({ index, length: step, offset: index * step })}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
      renderItem={({ item }) => (
        <AidCard
          {...aids}
          shown={transposeChord(item.chord, hornSemitones, shownKey)}
          sounding={item.chord}
          scale={item.scale}
          isCurrent={soundsIn(item, measureIndex)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cards: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
});
