import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '@/constants/metrics';
import { useWindowShape } from '@/hooks/use-window-shape';
import { rangeOf, slotAtCursor } from '@/lib/music/editing/desk';
import type { Desk } from '@/lib/music/editing/desk';
import { meterAt } from '@/lib/music/editing/measures';
import { signIn } from '@/lib/music/editing/signs';
import type { Horn } from '@/lib/music/transpose';

import { BarsPage } from './bars-page';
import { ChordRows, NoteRows } from './chords-page';
import { CountPage, MeterPage } from './choice-pages';
import { Key, KeyRow } from './key';
import type { KeypadPage, PageProps } from './pages';
import { QualitiesPage } from './qualities-page';
import { SignsPage } from './signs-page';

const ROW_COUNT = 6;
const TALLEST_ROW = 56;

const TABS: { label: string; pages: KeypadPage[] }[] = [
  { label: 'Chords', pages: ['chords', 'qualities'] },
  { label: 'Signs', pages: ['signs', 'meter', 'count'] },
  { label: 'Bars', pages: ['bars'] },
];

interface KeypadProps extends PageProps {
  desk: Desk;
  horn: Horn;
  page: KeypadPage;
}

function TopRow({ page, setPage, send }: PageProps & { page: KeypadPage }): ReactElement {
  return (
    <KeyRow>
      {TABS.map(({ label, pages }) => (
        <Key key={label} label={label} text={label} look="tool" span={4 / 3} isOn={pages.includes(page)} onPress={() => setPage(pages[0])} />
      ))}
      <Key label="Previous beat" icon="chevron-back" look="tool" onPress={() => send({ type: 'step', direction: -1 })} />
      <Key label="Next beat" icon="chevron-forward" look="tool" onPress={() => send({ type: 'step', direction: 1 })} />
      <Key label="Erase" icon="backspace-outline" look="tool" onPress={() => send({ type: 'erase' })} />
    </KeyRow>
  );
}

/** Pages take plain values rather than the desk, so that typing redraws only the keys that change. */
function Page({ desk, page, send, setPage }: KeypadProps): ReactElement | null {
  const { chart, selection, clipboard } = desk;
  const range = rangeOf(desk);
  const actions = { send, setPage };
  switch (page) {
    case 'chords':
      return null;
    case 'qualities':
      return <QualitiesPage {...actions} />;
    case 'signs':
      return <SignsPage chart={chart} range={range} {...actions} />;
    case 'meter':
      return <MeterPage current={meterAt(chart, range.start)} {...actions} />;
    case 'count':
      return <CountPage current={signIn(chart, range, 'repeatCount')} {...actions} />;
    case 'bars':
      return <BarsPage isSelecting={selection !== null} copiedCount={clipboard.length} send={send} />;
  }
}

/** Every page has the same height, so the grid holds still. The chords stay mounted, to come back at once. */
export function Keypad(props: KeypadProps): ReactElement {
  const { desk, horn, page, setPage, send } = props;
  const { keyRoot, keyMode } = desk.chart;
  const { width, height } = useWindowShape();
  const rowHeight = Math.min(TALLEST_ROW, Math.max(TOUCH_SIZE + 2, Math.floor(height / (width > height ? 7 : 17))));
  return (
    <View role="toolbar" aria-label="Keypad" style={{ height: ROW_COUNT * rowHeight }}>
      <TopRow page={page} setPage={setPage} send={send} />
      <View style={page === 'chords' ? styles.chords : styles.hidden}>
        <NoteRows keyRoot={keyRoot} keyMode={keyMode} horn={horn} root={slotAtCursor(desk)?.root ?? null} send={send} />
        <ChordRows isBass={desk.noteRole === 'bass'} isAlternate={desk.line === 'alternates'} send={send} setPage={setPage} />
      </View>
      <Page {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ chords: { flex: ROW_COUNT - 1 }, hidden: { display: 'none' } });
