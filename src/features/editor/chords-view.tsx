import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, SPACE } from '@/constants/metrics';
import { MeasureGrid } from '@/features/measure-grid/measure-grid';
import { usePreference } from '@/features/preferences/store';
import { useWindowShape } from '@/hooks/use-window-shape';
import { rangeOf } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import type { Problem } from '@/lib/music/validate';

import { Keypad } from './keypad/keypad';
import type { KeypadPage } from './keypad/pages';
import { StatusLine } from './status-line';
import type { Send } from './use-editor';
import { writtenMeasures } from './written-pitch';

/** Seven keys of 44 points at the least. */
const SIDE_KEYPAD = { minWidth: 316, width: '42%', maxWidth: 440 } as const;

interface ChordsViewProps {
  /** The header, which a keypad at the side runs past. */
  top: ReactNode;
  desk: Desk;
  refusal: string | null;
  problems: Problem[];
  send: Send;
}

/** The grid with the keypad below it or beside it, never over it. */
export function ChordsView({ top, desk, refusal, problems, send }: ChordsViewProps): ReactElement {
  const horn = usePreference('globalTransposition');
  const { width, height } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const [page, setPage] = useState<KeypadPage>('chords');
  const { chart, cursor, selection, line } = desk;
  const isBeside = width > height;
  const workedOn = selection?.head ?? cursor.measure;

  function startSelection(measure: number): void {
    send({ type: 'select', measure });
    setPage('bars');
  }

  return (
    <View style={[styles.fill, isBeside && styles.beside, { paddingBottom: bottom + SPACE.xs }]}>
      <View style={styles.fill}>
        {top}
        <View style={styles.grid}>
          <MeasureGrid
            chart={{ timeSig: chart.timeSig, measures: writtenMeasures(chart, horn) }}
            hasSpareMeasure
            cursor={selection ? null : { ...cursor, isAlternate: line === 'alternates' }}
            selection={selection && rangeOf(desk)}
            errors={Object.fromEntries(problems.map(({ place, message }) => [place, message]))}
            inView={{ start: workedOn, end: workedOn }}
            onPressBeat={(measure, beat) => send({ type: 'touch', cursor: { measure, beat } })}
            onLongPressMeasure={startSelection}
          />
        </View>
        <StatusLine desk={desk} horn={horn} refusal={refusal} problems={problems} />
      </View>
      <View style={[styles.keypad, isBeside ? SIDE_KEYPAD : styles.below]}>
        <Keypad desk={desk} horn={horn} page={page} setPage={setPage} send={send} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  grid: { flex: 1, paddingHorizontal: SPACE.sm },
  keypad: { justifyContent: 'flex-end', paddingHorizontal: SPACE.xs },
  below: { width: '100%', maxWidth: MAX_WIDTH.sheet, alignSelf: 'center' },
});
